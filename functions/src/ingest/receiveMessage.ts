import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { isReopenable, type Conversation } from '../../../domain/conversation';
import { LIMITS } from '../../../domain/limits';
import { paths } from '../../../domain/paths';
import { countCharacters } from '../../../domain/text';
import type { Workspace } from '../../../domain/workspace';
import { storeImage } from '../images/store';
import { routeArrival } from '../routing/routeArrival';
import { untilUncontested } from '../shared/contention';
import { db } from '../shared/firebase';
import { HttpRefusal } from '../shared/http';
import { customerIdOf, derivedId, inboundMessageIdOf } from '../shared/ids';
import { customerAfter } from './arrival';
import type { Inbound, InboundContent, Reception } from './inbound';
import { readCustomerRecords, rememberConversation } from './customerRecords';
import { storeMessage } from './storeMessage';

function checkContent(content: InboundContent): void {
  if (content.kind !== 'text') return;
  if (!content.text.trim()) throw new HttpRefusal(400, 'empty_text', 'The text is empty');
  if (countCharacters(content.text) > LIMITS.inboundText) {
    throw new HttpRefusal(
      413,
      'text_too_long',
      `The text is over ${LIMITS.inboundText} characters`,
    );
  }
}

function goesOn(conversation: Conversation, now: Date): boolean {
  return conversation.state !== 'closed' || isReopenable(conversation, now);
}

/** Stores a customer's message once, then looks for an agent. It resolves only when it is stored. */
export async function receiveMessage(
  workspace: Workspace,
  inbound: Inbound,
  prefetched: DocumentSnapshot[] = [],
): Promise<Reception> {
  const { channel, channelUserId, channelMessageId, part, content } = inbound;
  checkContent(content);
  const workspaceId = workspace.id;
  const customerId = customerIdOf(workspaceId, channel, channelUserId);
  const messageId = inboundMessageIdOf(customerId, channelMessageId, part);
  const newConversationId = derivedId('conversation', messageId);
  let imageInNewConversation = false;

  const reception = await untilUncontested(async (retries): Promise<Reception> => {
    // Repeats are rare, so the receipt is read only once a commit has been turned down.
    const receipt = retries > 0 && (await db.doc(paths.receipt(workspaceId, messageId)).get());
    if (receipt && receipt.exists) {
      return {
        outcome: 'repeat',
        messageId,
        conversationId: String(receipt.get('conversationId')),
      };
    }

    const snapshots = retries === 0 ? prefetched : [];
    const { known, latest } = await readCustomerRecords(workspaceId, customerId, snapshots);
    if (known?.data.blocked) return { outcome: 'blocked' };
    const now = new Date();
    const continued = latest && goesOn(latest.data, now) ? latest.data : null;
    const conversationId = continued?.id ?? newConversationId;
    const ids = { id: customerId, workspaceId, latestConversationId: conversationId };
    const customer = customerAfter(known?.data, inbound, ids, now);
    if (customer.burst && customer.burst.count > (inbound.mostPerMinute ?? Infinity)) {
      throw new HttpRefusal(429, 'too_many_messages', 'Too many messages. Wait a minute');
    }

    const place = { workspaceId, conversationId, messageId, agentId: null };
    const imageSize = 'bytes' in content ? await storeImage(place, content.bytes) : null;
    imageInNewConversation ||= imageSize !== null && !continued;

    const arrival = { messageId, inbound, imageSize, known, latest, customer };
    const conversation = await storeMessage(workspace, arrival);
    rememberConversation(conversation);
    await routeArrival(workspace, conversation, continued?.agentId ?? null);
    return { outcome: 'stored', conversationId, messageId };
  });

  // Another message opened the conversation first, and an erasure would never find these bytes.
  const opened = 'conversationId' in reception && reception.conversationId === newConversationId;
  if (imageInNewConversation && !opened) {
    await db.recursiveDelete(db.doc(paths.image(workspaceId, newConversationId, messageId)));
  }
  return reception;
}
