import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import type { Agent } from '../../domain/agent';
import { DEFAULT_WEB_SETTINGS } from '../../domain/channels';
import { paths } from '../../domain/paths';
import { Invitation } from '../../domain/team';
import { storeChannel } from '../../functions/src/channels/storeChannel';
import { addEntries } from '../../functions/src/library/addEntries';
import { auth, db } from '../../functions/src/shared/firebase';
import { addAgent } from '../../functions/src/team/addAgent';
import { createWorkspace } from '../../functions/src/team/createWorkspace';
import demo from '../demo.json';
import { connectStandIns } from '../standins/connect';
import { PERSONAL_KNOWLEDGE, PERSONAL_PHRASES, PUBLIC_KNOWLEDGE, PUBLIC_PHRASES } from './library';
import { play } from './play';
import { demoScenes } from './scenes';
import { TAGS } from './story';

async function fillLibrary(workspaceId: string, team: Agent[]): Promise<void> {
  for (const ownerAgentId of [null, ...team.map(({ id }) => id)]) {
    const owner = { workspaceId, ownerAgentId };
    await Promise.all([
      addEntries({ ...owner, kind: 'phrases' }, ownerAgentId ? PERSONAL_PHRASES : PUBLIC_PHRASES),
      addEntries(
        { ...owner, kind: 'knowledge' },
        ownerAgentId ? PERSONAL_KNOWLEDGE : PUBLIC_KNOWLEDGE,
      ),
    ]);
  }
}

/** Makes the demo workspace. Its web chat may be embedded on `allowedOrigins`. */
export async function loadDemo(allowedOrigins: string[]): Promise<void> {
  const [first, ...others] = demo.logins;
  const created = await createWorkspace({
    code: demo.workspaceCode,
    name: 'Teahouse',
    supervisor: v.parse(Invitation, first),
    autoAssign: false,
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
  });
  const tags = TAGS.map((name) => ({ id: randomUUID(), name }));
  const workspace = { ...created.workspace, tags };
  await db.doc(paths.workspace(workspace.id)).update({ tags });

  const invited = others.map((login) => addAgent(workspace.id, v.parse(Invitation, login)));
  const team = [created.supervisor, ...(await Promise.all(invited))];
  for (const [index, { id, authSubject }] of team.entries()) {
    await auth.updateUser(authSubject, { password: demo.logins[index]?.password });
    await db.doc(paths.agent(workspace.id, id)).update({ status: 'online' });
    await db.doc(paths.presence(workspace.id, id)).set({ seenAt: new Date() });
  }

  await fillLibrary(workspace.id, team);
  for (const scene of demoScenes(team, workspace.timeZone)) await play(workspace, scene);

  const settings = {
    ...DEFAULT_WEB_SETTINGS,
    allowedOrigins,
    title: workspace.name,
    color: '#2f5d46',
  };
  await storeChannel(workspace.id, { channel: 'web', enabled: true, settings });
  // Last, so that the stand-ins learn of the customers above and accept replies to them.
  await connectStandIns({ workspace, credentials: demo.channels });
}
