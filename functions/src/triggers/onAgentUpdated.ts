import { onDocumentUpdated } from 'firebase-functions/firestore';
import { Agent } from '../../../domain/agent';
import { FUNCTIONS_REGION } from '../../../domain/callables';
import { paths } from '../../../domain/paths';
import { Workspace } from '../../../domain/workspace';
import { drainQueue } from '../routing/drainQueue';
import { findRecord, toStored } from '../shared/records';

export const onAgentUpdated = onDocumentUpdated(
  { document: 'workspaces/{workspaceId}/agents/{agentId}', region: FUNCTIONS_REGION },
  async ({ params, data }) => {
    const before = toStored(Agent, data?.before)?.data;
    const after = toStored(Agent, data?.after);
    if (!before || !after) return;
    const { status, activeCount, autoBusyAt } = after.data;

    if (autoBusyAt && status !== 'busy') await after.ref.update({ autoBusyAt: null });

    if (status === 'online' && (before.status !== 'online' || activeCount < before.activeCount)) {
      const workspace = await findRecord(Workspace, paths.workspace(params.workspaceId));
      if (workspace) await drainQueue(workspace.data);
    }
  },
);
