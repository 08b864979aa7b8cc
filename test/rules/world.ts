import { initializeTestEnvironment, type RulesTestContext } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { afterAll } from 'vitest';
import { PROJECT_ID } from '../../dev/addresses';
import { paths } from '../../domain/paths';
import { db as server } from '../../functions/src/shared/firebase';

export const SHOP = 'shop';
export const THREAD = 'thread';

export type Db = ReturnType<RulesTestContext['firestore']>;
type Attempt = (db: Db, agentId: string) => Promise<unknown>;
/** Fields by document path, laid over the usual records. */
export type Records = Record<string, object>;

setLogLevel('silent');
const environment = await initializeTestEnvironment({ projectId: PROJECT_ID });
afterAll(() => environment.cleanup());

function agent(id: string, role: string) {
  return {
    id,
    authSubject: `uid-${id}`,
    role,
    active: true,
    status: 'online',
    activeCount: 1,
    pushClientId: null,
    updatedAt: new Date(0),
  };
}

const USUAL: Records = {
  [paths.workspace(SHOP)]: { code: SHOP, maxConcurrentPerAgent: 8 },
  [paths.agent(SHOP, 'owner')]: agent('owner', 'agent'),
  [paths.agent(SHOP, 'colleague')]: agent('colleague', 'agent'),
  [paths.agent(SHOP, 'supervisor')]: agent('supervisor', 'supervisor'),
  [paths.agent('other', 'outsider')]: agent('outsider', 'supervisor'),
  [paths.conversation(SHOP, THREAD)]: {
    state: 'active',
    agentId: 'owner',
    version: 1,
    unreadForAgent: 2,
    unreadSince: new Date(0),
    lastReadMessageId: null,
    lastCustomerMessageId: 'latest',
  },
};

export function signedIn(agentId: string, claims: object = {}, uid = `uid-${agentId}`) {
  const token = { workspaceId: SHOP, agentId, role: 'agent', ...claims };
  return { agentId, db: environment.authenticatedContext(uid, token).firestore() };
}

export const owner = signedIn('owner');
export const supervisor = signedIn('supervisor', { role: 'supervisor' });

const CALLERS = {
  owner,
  colleague: signedIn('colleague'),
  supervisor,
  // The owner again, once dismissed, so that nothing but the dismissal can stop them.
  deactivated: owner,
  outsider: signedIn('outsider', { workspaceId: 'other', role: 'supervisor' }),
  signedOut: { agentId: 'owner', db: environment.unauthenticatedContext().firestore() },
};

export const TEAM = ['owner', 'colleague', 'supervisor'];

export function threadWith(fields: object): Records {
  return { [paths.conversation(SHOP, THREAD)]: fields };
}

export const WAITING = threadWith({ state: 'waiting', agentId: null });
export const CLOSED = threadWith({ state: 'closed' });

/** Puts the records in place, and tells whether the rules let this caller's attempt through. */
export async function isAllowed(caller: typeof owner, attempt: Attempt, records: Records = {}) {
  const batch = server.batch();
  for (const path of Object.keys({ ...USUAL, ...records })) {
    batch.set(server.doc(path), { ...USUAL[path], ...records[path] });
  }
  await batch.commit();
  return attempt(caller.db, caller.agentId).then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );
}

/** Makes the attempt as all six kinds of caller, and names those who get through. */
export async function whoMay(attempt: Attempt, records: Records = {}) {
  const allowed: string[] = [];
  for (const [name, caller] of Object.entries(CALLERS)) {
    const dismissal = name === 'deactivated' && { [paths.agent(SHOP, 'owner')]: { active: false } };
    if (await isAllowed(caller, attempt, { ...records, ...dismissal })) allowed.push(name);
  }
  return allowed;
}

export const get = (path: string) => (db: Db) => db.doc(path).get({ source: 'server' });
export const list = (path: string) => (db: Db) => db.collection(path).get({ source: 'server' });
export const set = (path: string, data: object) => (db: Db) => db.doc(path).set(data);
export const update = (path: string, data: object) => (db: Db) => db.doc(path).update(data);
export const remove = (path: string) => (db: Db) => db.doc(path).delete();
