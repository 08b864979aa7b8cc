import { Agent, type Claims } from '../../../domain/agent';
import * as declared from '../../../domain/callables';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusals';
import { accountCallable } from '../shared/callable';
import { auth, db } from '../shared/firebase';
import { workspaceIdOf } from '../shared/ids';
import { queryRecords } from '../shared/records';

export const enterWorkspace = accountCallable(
  declared.enterWorkspace,
  async ({ code }, { uid }) => {
    const agents = db.collection(paths.agents(workspaceIdOf(code)));
    const [agent] = await queryRecords(Agent, agents.where('authSubject', '==', uid).limit(1));
    if (!agent?.data.active) throw new Refusal('notActive');

    const { workspaceId, id: agentId, role } = agent.data;
    const claims: Claims = { workspaceId, agentId, role };
    await auth.setCustomUserClaims(uid, claims);
    return claims;
  },
);
