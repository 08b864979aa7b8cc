import type { Customer } from '../../../domain/customer';
import type { Message, NewMessage } from '../../../domain/message';
import { paths } from '../../../domain/paths';
import type { Workspace } from '../../../domain/workspace';
import { db } from '../shared/firebase';
import { derivedId } from '../shared/ids';
import type { Writer } from '../shared/records';
import { closedSince } from '../team/businessHours';

/** Queues the away message once in each closed period. Gives the period last answered. */
export function queueAwayNotice(
  writer: Writer,
  workspace: Workspace,
  { awayNoticeFor }: Customer,
  message: Message,
): Date | null {
  const period = workspace.awayMessage ? closedSince(workspace, message.sentAt) : null;
  if (!period || period.getTime() === awayNoticeFor?.getTime()) return awayNoticeFor;

  const id = derivedId('away', message.id);
  const notice: NewMessage = {
    id,
    clientId: id,
    conversationId: message.conversationId,
    sender: 'system',
    kind: 'text',
    text: workspace.awayMessage,
    sentAt: new Date(message.sentAt.getTime() + 1),
    deliveryState: 'sent',
    queued: true,
  };
  writer.create(db.doc(paths.message(workspace.id, message.conversationId, id)), notice);
  return period;
}
