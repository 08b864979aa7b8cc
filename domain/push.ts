import * as v from 'valibot';
import { Id } from './fields';

/** The server can't tell whether a phone is locked, so no push says more than this. */
export const PUSH_TITLE = 'New message';

/** What the server posts to the operator's relay. */
export const PushBody = v.strictObject({
  pushClientId: v.string(),
  title: v.literal(PUSH_TITLE),
  data: v.strictObject({ workspaceId: Id, conversationId: Id, messageId: Id }),
});
export type PushBody = v.InferOutput<typeof PushBody>;
