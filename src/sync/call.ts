import { httpsCallableFromURL } from 'firebase/functions';
import pTimeout from 'p-timeout';
import * as v from 'valibot';
import type { Callable } from '../../domain/callables';
import { Refusal, REFUSALS, type RefusalReason } from '../../domain/refusals';
import { firebase } from './services';
import { Unreachable } from './unreachable';

const CALL_TIMEOUT_MS = 30_000;

const Refused = v.object({
  details: v.object({ reason: v.picklist(Object.keys(REFUSALS) as RefusalReason[]) }),
});

/** Throws a `Refusal` when the server turns the request down, and `Unreachable` when it fails. */
export async function call<Input extends v.GenericSchema, Output>(
  { name }: Callable<Input, Output>,
  input: v.InferInput<Input>,
  { timeoutMs = CALL_TIMEOUT_MS }: { timeoutMs?: number } = {},
): Promise<Output> {
  const url = `${functionsUrl()}/${name}`;
  const request = httpsCallableFromURL<unknown, Output>(firebase().functions, url, {
    timeout: timeoutMs,
  });
  try {
    // The SDK's own timeout leaves out the wait for a fresh token.
    return (await pTimeout(request(input), { milliseconds: timeoutMs })).data;
  } catch (cause) {
    throw v.is(Refused, cause) ? new Refusal(cause.details.reason) : new Unreachable({ cause });
  }
}

export function functionsUrl(): string {
  return firebase().functionsUrl;
}

/** The proof that a plain HTTPS function asks for. */
export async function idToken(): Promise<string> {
  const { auth } = firebase();
  await auth.authStateReady();
  if (!auth.currentUser) throw new Refusal('notActive');
  return auth.currentUser.getIdToken();
}
