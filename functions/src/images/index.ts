import cors from 'cors';
import { Router, type Request } from 'express';
import type { Agent } from '../../../domain/agent';
import { Conversation, mayRead } from '../../../domain/conversation';
import { LIMITS } from '../../../domain/limits';
import { Message } from '../../../domain/message';
import { paths } from '../../../domain/paths';
import { Refusal } from '../../../domain/refusals';
import { bearerToken } from '../shared/bearer';
import { identifyCaller } from '../shared/caller';
import { auth } from '../shared/firebase';
import { checked, httpFunction, HttpRefusal, rawBody } from '../shared/http';
import { findRecord, requireRecord } from '../shared/records';
import { answerWithImage, ImageAddress } from './answer';
import { storeImage, type ImagePlace } from './store';

const ROUTE = '/:conversationId/:messageId';

interface ImageRequest {
  agent: Agent;
  conversation: Conversation;
  place: ImagePlace;
}

async function understand(request: Request): Promise<ImageRequest> {
  const token = await auth.verifyIdToken(bearerToken(request)).catch(() => {
    throw new HttpRefusal(401, 'invalid_token', 'Send a current ID token');
  });
  const { agent, workspace } = await identifyCaller(token.uid, token);
  const place = { workspaceId: workspace.id, ...checked(ImageAddress, request.params) };
  const path = paths.conversation(workspace.id, place.conversationId);
  return { agent, place, conversation: (await requireRecord(Conversation, path)).data };
}

// Any page may ask, since only the token opens anything and no cookie is read.
const routes = Router().use(cors({ methods: ['GET', 'PUT'], maxAge: 7200 }));

routes.get(ROUTE, async (request, response) => {
  const { agent, conversation, place } = await understand(request);
  if (!mayRead(conversation, agent)) throw new Refusal('notYours');
  await answerWithImage(response, place);
});

routes.put(ROUTE, async (request, response) => {
  const { agent, conversation, place } = await understand(request);
  const bytes = rawBody(request, LIMITS.imageRequestBytes);
  const path = paths.message(place.workspaceId, place.conversationId, place.messageId);
  const message = (await findRecord(Message, path))?.data;
  if (message) {
    // A repeat succeeds even after the conversation has moved on.
    if (message.agentId !== agent.id || !message.imageSize) throw new Refusal('notYours');
    response.json(message.imageSize);
    return;
  }
  if (conversation.state !== 'active' || conversation.agentId !== agent.id) {
    throw new Refusal('notYours');
  }
  response.json(await storeImage({ ...place, agentId: agent.id }, bytes));
});

export const images = httpFunction(routes, { memory: '512MiB', concurrency: 20 });
