import * as v from 'valibot';
import type { Claims } from './agent';
import { Count, Id } from './fields';
import { LIMITS } from './limits';
import { boundedText } from './text';

export const FUNCTIONS_REGION = 'asia-east2';

/** One declaration gives the server its check and the app its types. */
export interface Callable<Input extends v.GenericSchema, Output> {
  name: string;
  input: Input;
  /** Carries the answer's type, and is never set. */
  output?: Output;
}

export function callable<Input extends v.GenericSchema>(
  name: string,
  input: Input,
): <Output>() => Callable<Input, Output> {
  return () => ({ name, input });
}

export const enterWorkspace = callable(
  'enterWorkspace',
  v.object({ code: v.pipe(v.string(), v.maxLength(200)) }),
)<Claims>();

const versioned = { conversationId: Id, version: Count };

export interface Changed {
  version: number;
}

export const acceptConversation = callable('acceptConversation', v.object(versioned))<Changed>();

export const reopenConversation = callable('reopenConversation', v.object(versioned))<Changed>();

export const closeConversation = callable(
  'closeConversation',
  v.object({ ...versioned, lastSeenMessageId: v.nullish(Id) }),
)<Changed>();

/** A supervisor who names themselves takes the conversation over. */
export const transferConversation = callable(
  'transferConversation',
  v.object({ ...versioned, toAgentId: Id, note: v.nullish(boundedText(LIMITS.transferNote, 0)) }),
)<Changed>();

export const dismissOwedReply = callable(
  'dismissOwedReply',
  v.object({ conversationId: Id }),
)<null>();

/** Sets the caller offline and gives their conversations to colleagues, or to Waiting. */
export const handOverConversations = callable('handOverConversations', v.object({}))<null>();
