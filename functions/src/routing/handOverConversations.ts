import * as declared from '../../../domain/callables';
import { paths } from '../../../domain/paths';
import { agentCallable } from '../shared/callable';
import { db } from '../shared/firebase';
import { releaseConversations } from './releaseConversations';

export const handOverConversations = agentCallable(
  declared.handOverConversations,
  async (_input, { agent, workspace }) => {
    const record = db.doc(paths.agent(workspace.id, agent.id));
    await record.update({ status: 'offline', updatedAt: new Date() });
    await releaseConversations(workspace, agent.id, agent);
    return null;
  },
);
