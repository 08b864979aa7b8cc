import type { Changed } from '../../../domain/callables';
import { Conversation } from '../../../domain/conversation';
import type { ChangeType } from '../../../domain/message';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusals';
import { canChange, holderOf } from '../../../domain/transitions';
import type { Caller } from '../shared/caller';
import { untilUncontested } from '../shared/contention';
import { db } from '../shared/firebase';
import { requireRecord } from '../shared/records';
import { applyChanges, type Change } from './applyChanges';

interface ChangeRequest {
  type: ChangeType;
  conversationId: string;
  version: number;
  /** Who is to have the conversation afterwards. */
  toAgentId: string | null;
}

/** A call whose answer was lost may come again, and routing may have beaten an Accept to it. */
function isDone(conversation: Conversation, request: ChangeRequest, callerId: string): boolean {
  const { version, lastChange } = conversation;
  if (version !== request.version + 1 || holderOf(conversation) !== request.toAgentId) return false;
  if (request.type === 'accepted') return true;
  return lastChange?.type === request.type && lastChange.actorId === callerId;
}

function staleRefusal(conversation: Conversation, type: ChangeType, callerId: string): Refusal {
  const withColleague = (holderOf(conversation) ?? callerId) !== callerId;
  return new Refusal(type === 'accepted' || withColleague ? 'alreadyTaken' : 'conversationChanged');
}

/** Makes an agent's change in a transaction on `version`. `prepare` refuses or fills it in. */
export function changeOnRequest(
  { agent, workspace }: Caller,
  request: ChangeRequest,
  prepare: (conversation: Conversation) => Promise<Pick<Change, 'from' | 'to' | 'note'>>,
): Promise<Changed> {
  const { type, conversationId, version } = request;
  const path = paths.conversation(workspace.id, conversationId);

  return untilUncontested(() =>
    db.runTransaction(async (transaction) => {
      const conversation = await requireRecord(Conversation, path, transaction);
      const { data } = conversation;
      if (!isDone(data, request, agent.id)) {
        if (data.version !== version || !canChange(data, type)) {
          throw staleRefusal(data, type, agent.id);
        }
        const change = { type, conversation, actor: agent, ...(await prepare(data)) };
        applyChanges(transaction, [change], new Date());
      }
      return { version: version + 1 };
    }),
  );
}
