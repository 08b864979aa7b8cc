import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, getAuth, signInWithEmailAndPassword } from 'firebase/auth';
import { connectFirestoreEmulator, getFirestore } from 'firebase/firestore';
import { getFunctions, httpsCallableFromURL } from 'firebase/functions';
import type * as v from 'valibot';
import { PROJECT_ID } from '../../dev/addresses';
import { local } from '../../dev/stack/local';
import type { Agent } from '../../domain/agent';
import type { Callable } from '../../domain/callables';
import { auth as accounts } from '../../functions/src/shared/firebase';
import { PASSWORD } from './workspace';

/** The client SDK, signed in as an agent and so subject to the rules. */
export async function signInClient(agent: Agent, firestorePort = local.port('firestore')) {
  const { workspaceId, id: agentId, role } = agent;
  await accounts.setCustomUserClaims(agent.authSubject, { workspaceId, agentId, role });

  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'local' }, randomUUID());
  const auth = getAuth(app);
  const db = getFirestore(app);
  const functions = getFunctions(app);
  connectAuthEmulator(auth, local.authUrl, { disableWarnings: true });
  connectFirestoreEmulator(db, local.host, firestorePort);
  const { user } = await signInWithEmailAndPassword(auth, agent.email, PASSWORD);

  /** Goes through the Functions emulator, which backend tests don't run. */
  async function call<Input extends v.GenericSchema, Output>(
    { name }: Callable<Input, Output>,
    input: v.InferInput<Input>,
  ): Promise<Output> {
    const url = `${local.functionsUrl}/${name}`;
    return (await httpsCallableFromURL<unknown, Output>(functions, url)(input)).data;
  }

  return {
    auth,
    db,
    functions,
    functionsUrl: local.functionsUrl,
    call,
    idToken: () => user.getIdToken(),
    close: () => deleteApp(app),
  };
}
