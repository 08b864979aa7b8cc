import { Router } from 'express';
import * as v from 'valibot';
import { Id } from '../../../../domain/fields';
import { LIMITS } from '../../../../domain/limits';
import { Message } from '../../../../domain/message';
import { paths } from '../../../../domain/paths';
import { Refusal } from '../../../../domain/refusals';
import { boundedText } from '../../../../domain/text';
import { answerWithImage, ImageAddress } from '../../images/answer';
import { rateConversation, Rating } from '../../ratings/rateConversation';
import { checked, checkedJson, rawBody } from '../../shared/http';
import { findRecord } from '../../shared/records';
import { postedMessage } from '../postedMessage';
import { receiveOn } from '../receiveOn';
import { admitOrigin, admitVisitor } from './admission';
import { callerNetwork } from './callerNetwork';
import { countNewVisitor } from './countNewVisitor';
import { FeedQuery, readFeed } from './feed';
import { signalTyping } from './typing';
import { issueToken } from './visitorToken';
import { widgetFiles } from './widgetFiles';

const NewVisitor = v.object({ displayName: v.nullish(boundedText(LIMITS.displayName, 0)) });
const Envelope = v.object({ id: boundedText(128) });

export const webRoutes = Router({ mergeParams: true }).use(widgetFiles);

webRoutes.options('/*route', async (request, response) => {
  await admitOrigin(request, response);
  response.set({
    'Access-Control-Allow-Methods': 'GET, POST',
    'Access-Control-Allow-Headers': 'Authorization, Content-Type',
    'Access-Control-Max-Age': '7200',
  });
  response.sendStatus(204);
});

webRoutes.post('/visitors', async (request, response) => {
  const { workspace } = await admitOrigin(request, response);
  const isEmpty = request.get('Content-Length') === '0' || request.is('json') === null;
  const displayName = isEmpty ? null : checkedJson(NewVisitor, rawBody(request)).displayName;
  const network = callerNetwork(request.get('X-Forwarded-For'), request.socket.remoteAddress);
  await countNewVisitor(workspace.id, network, new Date());
  response.json({ token: await issueToken(workspace.id, displayName || null) });
});

webRoutes.post('/messages', async (request, response) => {
  const visitor = await admitVisitor(request, response);
  const { id, content } = postedMessage(request, Envelope);
  await receiveOn(visitor, {
    channelUserId: visitor.visitorId,
    channelMessageId: id,
    clientId: v.is(Id, id) ? id : undefined,
    displayName: visitor.displayName,
    content,
    mostPerMinute: LIMITS.visitorMessagesPerMinute,
  });
  response.json({ id });
});

webRoutes.get('/messages', async (request, response) => {
  const visitor = await admitVisitor(request, response);
  response.json(await readFeed(visitor, checked(FeedQuery, request.query)));
});

webRoutes.get('/images/:conversationId/:messageId', async (request, response) => {
  const { workspace, customerId } = await admitVisitor(request, response);
  const { conversationId, messageId } = checked(ImageAddress, request.params);
  const message = await findRecord(Message, paths.message(workspace.id, conversationId, messageId));
  if (message?.data.customerId !== customerId) throw new Refusal('notFound');
  await answerWithImage(response, { workspaceId: workspace.id, conversationId, messageId });
});

webRoutes.post('/typing', async (request, response) => {
  await signalTyping(await admitVisitor(request, response));
  response.json({});
});

webRoutes.post('/rating', async (request, response) => {
  const { workspace, customerId } = await admitVisitor(request, response);
  await rateConversation(workspace.id, customerId, checkedJson(Rating, rawBody(request)));
  response.json({});
});
