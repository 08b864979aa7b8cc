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
import { getCustomerRefs } from '../ingest/customerRecords';
import { db } from '../shared/firebase';
import { HttpRefusal } from '../shared/http';
import { customerIdOf, workspaceIdOf } from '../shared/ids';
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
  customerSnapshots: DocumentSnapshot[];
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

/**
 * Reads all that a route needs in one round trip. `unverifiedUserId` only selects documents to
 * prefetch: ingest uses them if the verified message is from the same customer.
 */
export async function loadChannelContext<C extends Channel>(
  request: Request,
  channel: C,
  unverifiedUserId?: unknown,
): Promise<ChannelContext<C>> {
  const workspaceId = workspaceIdOf(String(request.params.workspaceCode));
  const customerRefs =
    typeof unverifiedUserId === 'string'
      ? getCustomerRefs(workspaceId, customerIdOf(workspaceId, channel, unverifiedUserId))
      : [];
  const [workspaceSnapshot, ...snapshots] = await db.getAll(
    db.doc(paths.workspace(workspaceId)),
    ...customerRefs,
    ...accountRefs(workspaceId, channel),
  );
  const workspace = toStored(Workspace, workspaceSnapshot)?.data;
  if (!workspace) throw new HttpRefusal(404, 'unknown_workspace', 'No such workspace');
  const account = toAccount(workspaceId, channel, snapshots.slice(customerRefs.length));
  if (!account?.enabled) throw new HttpRefusal(403, 'channel_off', 'This channel is switched off');
  return { ...account, workspace, customerSnapshots: snapshots.slice(0, customerRefs.length) };
}
