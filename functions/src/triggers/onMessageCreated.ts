import { onDocumentCreated } from 'firebase-functions/firestore';
import { FUNCTIONS_REGION } from '../../../domain/callables';
import { Message } from '../../../domain/message';
import { copyImage } from '../delivery/copyImages';
import { deliverMessage } from '../delivery/deliver';
import { notifyAgent } from '../push/notifyAgent';
import { indexMessage } from '../search/searchIndex';
import { toStored } from '../shared/records';
import { runAll } from '../shared/runAll';

// Triggers repeat and come out of order, so each of these is safe to run again.
const FOLLOW_UPS = [deliverMessage, copyImage, notifyAgent];

export const onMessageCreated = onDocumentCreated(
  {
    document: 'workspaces/{workspaceId}/conversations/{conversationId}/messages/{messageId}',
    region: FUNCTIONS_REGION,
    timeoutSeconds: 120,
    retry: true,
  },
  async ({ params, data }) => {
    const message = toStored(Message, data)?.data;
    if (!message) return;
    await runAll(FOLLOW_UPS.map((follow) => follow(params.workspaceId, message)));
    // Last, because nobody is waiting for it.
    await indexMessage(params.workspaceId, message);
  },
);
