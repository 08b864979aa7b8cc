import type { Conversation } from '../../domain/conversation';

type Row = Pick<Conversation, 'id' | 'unreadForAgent'>;

/** The row above or below the open one. With none of them open, the first. */
export function neighbour<R extends Row>(
  rows: R[],
  openId: string | undefined,
  step: 1 | -1,
): R | undefined {
  const index = rows.findIndex(({ id }) => id === openId);
  return rows[index < 0 ? 0 : index + step];
}

export function nextUnread<R extends Row>(rows: R[], openId: string | undefined): R | undefined {
  return rows.find(({ id, unreadForAgent }) => unreadForAgent > 0 && id !== openId);
}
