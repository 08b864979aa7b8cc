import type { Request } from 'express';
import type { DocumentReference, DocumentSnapshot } from 'firebase-admin/firestore';
import * as v from 'valibot';
import {
  CHANNEL_SECRETS,
  CHANNEL_SETTINGS,
  ChannelHealth,
  type ChannelSecrets,
  type ChannelSettings,
} from '../../../domain/channels';
import type { Channel } from '../../../domain/fields';
import { paths } from '../../../domain/paths';
import { Workspace } from '../../../domain/workspace';
import { db } from '../shared/firebase';
import { HttpRefusal } from '../shared/http';
import { workspaceIdOf } from '../shared/ids';
import { toStored, type Stored } from '../shared/records';

export interface ChannelAccount<C extends Channel> {
  workspaceId: string;
  channel: C;
  enabled: boolean;
  settings: ChannelSettings<C>;
  secrets: ChannelSecrets<C>;
  health: Stored<ChannelHealth>;
}

export interface ChannelContext<C extends Channel> extends ChannelAccount<C> {
  workspace: Workspace;
}

/** The documents of an account, for a caller that reads them along with others. */
export function accountRefs(workspaceId: string, channel: Channel): DocumentReference[] {
  const record = db.doc(paths.channel(workspaceId, channel));
  const hasSecrets = Object.keys(CHANNEL_SECRETS[channel].entries).length > 0;
  return hasSecrets ? [record, db.doc(paths.secret(workspaceId, channel))] : [record];
}

export function toAccount<C extends Channel>(
  workspaceId: string,
  channel: C,
  [record, secrets]: DocumentSnapshot[],
): ChannelAccount<C> | null {
  const health = toStored(ChannelHealth, record);
  if (!record || !health) return null;
  return {
    workspaceId,
    channel,
    enabled: record.get('enabled') === true,
    settings: v.parse(CHANNEL_SETTINGS[channel], record.get('settings')),
    secrets: v.parse(CHANNEL_SECRETS[channel], secrets?.data() ?? {}),
    health,
  };
}

export async function findAccount<C extends Channel>(
  workspaceId: string,
  channel: C,
): Promise<ChannelAccount<C> | null> {
  return toAccount(workspaceId, channel, await db.getAll(...accountRefs(workspaceId, channel)));
}

/** All that a channel's route needs, in one round trip. */
export async function channelContext<C extends Channel>(
  request: Request,
  channel: C,
): Promise<ChannelContext<C>> {
  const workspaceId = workspaceIdOf(String(request.params.workspaceCode));
  const [workspaceSnapshot, ...accountSnapshots] = await db.getAll(
    db.doc(paths.workspace(workspaceId)),
    ...accountRefs(workspaceId, channel),
  );
  const workspace = toStored(Workspace, workspaceSnapshot)?.data;
  if (!workspace) throw new HttpRefusal(404, 'unknown_workspace', 'No such workspace');
  const account = toAccount(workspaceId, channel, accountSnapshots);
  if (!account?.enabled) throw new HttpRefusal(403, 'channel_off', 'This channel is switched off');
  return { ...account, workspace };
}
