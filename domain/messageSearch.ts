import * as v from 'valibot';
import { callable } from './callables';
import type { Conversation } from './conversation';
import type { Message } from './message';
import { boundedText } from './text';

export const QUERY_LIMIT = 100;

/** A stretch of a message, marked if it is what was searched for. */
export interface SnippetPart {
  text: string;
  marked: boolean;
}

export interface SearchHit
  extends
    Pick<Message, 'conversationId' | 'sender' | 'agentId' | 'kind'>,
    Pick<Conversation, 'customerId' | 'customerName' | 'customerAvatarUrl' | 'channel'> {
  messageId: string;
  /** In ISO form. */
  sentAt: string;
  snippet: SnippetPart[];
}

export interface SearchPage {
  /** Newest first. A page may be short, or empty, and still have a next one. */
  hits: SearchHit[];
  next: string | null;
}

export const searchMessages = callable(
  'searchMessages',
  v.object({
    query: boundedText(QUERY_LIMIT),
    after: v.nullish(v.pipe(v.string(), v.regex(/^[0-9a-f-]{1,60}$/))),
  }),
)<SearchPage>();
