import type { Conversation } from '../../../../domain/conversation';
import { paths } from '../../../../domain/paths';
import { typingLeftMs } from '../../../../domain/typing';
import type { ChatStatus } from '../../../../domain/webChat';
import type { Workspace } from '../../../../domain/workspace';
import { db } from '../../shared/firebase';
import { derivedId } from '../../shared/ids';
import { closedSince } from '../../team/businessHours';
import type { VisitorView } from './watchVisitor';

export function isAway(workspace: Workspace): boolean {
  return closedSince(workspace, new Date()) !== null;
}

function canRate({ customer, conversation }: VisitorView): boolean {
  return conversation?.state === 'closed' && !conversation.rating && !customer?.blocked;
}

export function statusTag(view: VisitorView): string {
  const { id = '', state = '' } = view.conversation ?? {};
  const typedAt = view.agentTyping?.at.getTime() ?? 0;
  return derivedId(id, state, typedAt, Number(canRate(view))).slice(0, 8);
}

async function placeInQueue({ workspaceId, createdAt }: Conversation): Promise<number> {
  const ahead = await db
    .collection(paths.conversations(workspaceId))
    .where('state', '==', 'waiting')
    .where('createdAt', '<', createdAt)
    .count()
    .get();
  return ahead.data().count + 1;
}

export async function statusOf(workspace: Workspace, view: VisitorView): Promise<ChatStatus> {
  const { conversation, agentTyping } = view;
  const typedAt = conversation?.state === 'active' ? (agentTyping?.at ?? null) : null;
  const repliedAt = conversation?.preview.sender === 'agent' ? conversation.lastMessageAt : null;
  return {
    tag: statusTag(view),
    conversationId: conversation?.id ?? null,
    state: conversation?.state ?? 'none',
    queuePlace: conversation?.state === 'waiting' ? await placeInQueue(conversation) : null,
    away: isAway(workspace),
    typingMs: typingLeftMs(typedAt, repliedAt, new Date()),
    canRate: canRate(view),
  };
}
