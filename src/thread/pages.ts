import { Message } from '../../domain/message';
import { paths } from '../../domain/paths';
import { Refusal } from '../../domain/refusals';
import {
  currentSession,
  listenToRecord,
  readPage,
  readRecord,
  type QuerySpec,
  type Stop,
} from '../sync';
import { PAGE_SIZE, withOlder, type Timeline } from './timeline';

export type Direction = 'older' | 'newer';

/** Every client orders by the server's time and then by id, so all of them show one order. */
export function pageQuery(conversationId: string, direction: Direction): QuerySpec {
  const order = direction === 'older' ? 'desc' : 'asc';
  return {
    path: paths.messages(currentSession().workspaceId, conversationId),
    orderBy: [
      ['sentAt', order],
      ['__name__', order],
    ],
    limit: PAGE_SIZE,
  };
}

/** The page next to a message, oldest first. */
export async function readBeside(edge: Message, direction: Direction): Promise<Message[]> {
  const query = {
    ...pageQuery(edge.conversationId, direction),
    startAfter: [edge.sentAt, edge.id],
  };
  const { records } = await readPage(Message, query);
  return direction === 'older' ? records.reverse() : records;
}

export function followMessage(
  conversationId: string,
  messageId: string,
  onChange: (message: Message) => void,
): Stop {
  const path = paths.message(currentSession().workspaceId, conversationId, messageId);
  return listenToRecord(Message, path, { onData: (message) => message && onChange(message) });
}

export async function readAround(conversationId: string, messageId: string): Promise<Timeline> {
  const path = paths.message(currentSession().workspaceId, conversationId, messageId);
  const middle = await readRecord(Message, path);
  if (!middle) throw new Refusal('notFound');

  const [older, newer] = await Promise.all([
    readBeside(middle, 'older'),
    readBeside(middle, 'newer'),
  ]);
  return withOlder({ messages: [middle, ...newer], hasOlder: true, hasNewer: true }, older);
}
