import * as v from 'valibot';
import type { Agent } from '../../../domain/agent';
import { DEFAULT_WEB_SETTINGS } from '../../../domain/channels';
import { LIMITS } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import { Invitation } from '../../../domain/team';
import { normalizeWorkspaceCode, Workspace } from '../../../domain/workspace';
import { WorkspaceSettings } from '../../../domain/workspaceSettings';
import { storeChannel } from '../channels/storeChannel';
import { db } from '../shared/firebase';
import { workspaceIdOf } from '../shared/ids';
import { findRecord } from '../shared/records';
import { enrolAgent } from './addAgent';

const settings = WorkspaceSettings.entries;

export const NewWorkspace = v.object({
  // The code is typed at sign-in and is part of every channel's address.
  code: v.pipe(
    v.string(),
    v.transform(normalizeWorkspaceCode),
    v.regex(/^[a-z0-9][a-z0-9-]{1,62}$/, 'use 2 to 63 letters, digits and hyphens'),
  ),
  name: settings.name,
  supervisor: v.omit(Invitation, ['role']),
  maxConcurrentPerAgent: v.optional(
    settings.maxConcurrentPerAgent,
    LIMITS.defaultConcurrentPerAgent,
  ),
  autoAssign: v.optional(settings.autoAssign, true),
  handoverMinutes: v.optional(settings.handoverMinutes, LIMITS.defaultHandoverMinutes),
  timeZone: v.optional(settings.timeZone, 'Asia/Shanghai'),
  businessHours: v.optional(settings.businessHours, null),
  awayMessage: v.optional(settings.awayMessage, null),
});

/** Makes a workspace together with its first supervisor, who has yet to set a password. */
export async function createWorkspace(
  details: v.InferInput<typeof NewWorkspace>,
): Promise<{ workspace: Workspace; supervisor: Agent }> {
  const { supervisor: invited, ...fields } = v.parse(NewWorkspace, details);
  const id = workspaceIdOf(fields.code);
  if (await findRecord(Workspace, paths.workspace(id))) {
    throw new Error(`A workspace with the code "${fields.code}" already exists`);
  }

  const workspace: Workspace = { id, ...fields, tags: [], createdAt: new Date() };
  const batch = db.batch().create(db.doc(paths.workspace(id)), workspace);
  const supervisor = await enrolAgent(batch, id, { ...invited, role: 'supervisor' }, null);
  await storeChannel(id, { channel: 'web', enabled: true, settings: DEFAULT_WEB_SETTINGS });
  await batch.commit();
  return { workspace, supervisor };
}
