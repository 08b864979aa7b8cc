import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import * as v from 'valibot';
import { FUNCTIONS_REGION, type Callable } from '../../../domain/callables';
import { Refusal, type RefusalReason } from '../../../domain/refusals';
import { identifyCaller, type Caller } from './caller';
import { wholeCharacters } from './wholeCharacters';

const CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  notActive: 'permission-denied',
  supervisorsOnly: 'permission-denied',
  notYours: 'permission-denied',
  notFound: 'not-found',
  invalidInput: 'invalid-argument',
  busy: 'aborted',
};

type Serve<Who> = <Input extends v.GenericSchema, Output>(
  declaration: Callable<Input, Output>,
  handle: (input: v.InferOutput<Input>, who: Who) => Promise<NoInfer<Output>>,
  options?: CallableOptions,
) => CallableFunction<unknown, Promise<Output>>;

function callableFor<Who>(identify: (request: CallableRequest) => Promise<Who> | Who): Serve<Who> {
  return (declaration, handle, options) =>
    onCall({ region: FUNCTIONS_REGION, ...options }, async (request) => {
      try {
        const who = await identify(request);
        const data: unknown = JSON.parse(JSON.stringify(request.data ?? null, wholeCharacters));
        const input = v.safeParse(declaration.input, data);
        if (!input.success) throw new Refusal('invalidInput');
        return await handle(input.output, who);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        const { reason, message } = error;
        throw new HttpsError(CODES[reason] ?? 'failed-precondition', message, { reason });
      }
    });
}

/** For an account that has signed in and may not have its claims yet. */
export const accountCallable = callableFor(({ auth }) => {
  if (!auth) throw new Refusal('notActive');
  return auth;
});

export const agentCallable = callableFor(({ auth }) => identifyCaller(auth?.uid, auth?.token));

export const supervisorCallable = callableFor<Caller>(async ({ auth }) => {
  const caller = await identifyCaller(auth?.uid, auth?.token);
  if (caller.agent.role !== 'supervisor') throw new Refusal('supervisorsOnly');
  return caller;
});
