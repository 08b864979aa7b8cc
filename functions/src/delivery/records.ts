import * as v from 'valibot';
import { Conversation } from '../../../domain/conversation';
import { Count, Instant, orNull } from '../../../domain/fields';
import { Message } from '../../../domain/message';
import { SendProgress } from '../channels/adapter';

const Sending = v.object({
  ...SendProgress.entries,
  attempts: v.optional(Count, 0),
  /** The channel's id for the customer message that this answers. */
  answers: orNull(v.string()),
  /** When an agent last asked for it to be sent again. */
  retriedAt: orNull(Instant),
});

/** A message with delivery's own bookkeeping, which the app has no use for. */
export const Outgoing = v.object({ ...Message.entries, sending: v.optional(Sending, {}) });
export type Outgoing = v.InferOutput<typeof Outgoing>;

export const Answerable = v.object({ ...Conversation.entries, lastFailureAt: orNull(Instant) });
export type Answerable = v.InferOutput<typeof Answerable>;
