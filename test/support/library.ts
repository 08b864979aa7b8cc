import type { Agent } from '../../domain/agent';
import { chunked } from '../../domain/chunked';
import { kindOf, type Draft, type Scope } from '../../domain/library';
import { IMPORT_BATCH } from '../../domain/libraryImport';
import { addEntries } from '../../functions/src/library/addEntries';

/** Stores `drafts`, which must all be of one kind, in the agent's or the workspace's library. */
export async function seedLibrary({ workspaceId, id }: Agent, scope: Scope, drafts: Draft[]) {
  const ownerAgentId = scope === 'public' ? null : id;
  const target = { workspaceId, ownerAgentId, kind: kindOf(drafts[0]) };
  for (const batch of chunked(drafts, IMPORT_BATCH)) await addEntries(target, batch);
}
