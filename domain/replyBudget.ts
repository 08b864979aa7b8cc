import type { Conversation } from './conversation';
import type { Channel } from './fields';
import { HOUR_MS } from './limits';
import { splitText } from './splitText';

const WECHAT_TEXT_BYTES = 2048;

// JSON would carry these as \u escapes, which WeChat refuses.
const UNSENDABLE = /[\0-\x08\v\f\x0e-\x1f\ud800-\udfff]/gu;

function utf8Length(character: string): number {
  if (character.length === 2) return 4;
  return character < '\x80' ? 1 : character < '\u0800' ? 2 : 3;
}

/** The messages in which WeChat takes a text. */
export function wechatParts(text: string): string[] {
  return splitText(text.replace(UNSENDABLE, ''), WECHAT_TEXT_BYTES, (piece) =>
    Array.from(piece, utf8Length).reduce((sum, bytes) => sum + bytes, 0),
  );
}

/** What each customer message grants. It replaces what was left, and does not add to it. */
const ALLOWANCES: Partial<Record<Channel, { replies: number; windowMs: number }>> = {
  wechat: { replies: 5, windowMs: 48 * HOUR_MS },
  qq: { replies: 4, windowMs: HOUR_MS },
};

export interface ReplyBudget {
  state: 'open' | 'usedUp' | 'closed';
  left: number;
  closesInMs: number;
  /** How many replies the draft would use. */
  needed: number;
}

/** Null on a channel that has no allowance. It advises; the platform's answer decides. */
export function replyBudget(
  conversation: Pick<Conversation, 'channel' | 'repliesUsed' | 'lastCustomerMessageAt'>,
  draft: string,
  now: Date,
): ReplyBudget | null {
  const { channel, repliesUsed, lastCustomerMessageAt } = conversation;
  const allowance = ALLOWANCES[channel];
  if (!allowance) return null;

  const elapsedMs = Math.max(0, now.getTime() - lastCustomerMessageAt.getTime());
  const closesInMs = Math.max(0, allowance.windowMs - elapsedMs);
  const text = draft.trim();
  const needed = channel === 'wechat' ? wechatParts(text).length : Math.min(1, text.length);
  if (closesInMs === 0) return { state: 'closed', left: 0, closesInMs, needed };
  const left = Math.max(0, allowance.replies - repliesUsed);
  return { state: left > 0 ? 'open' : 'usedUp', left, closesInMs, needed };
}
