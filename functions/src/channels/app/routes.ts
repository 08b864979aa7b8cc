import { Router } from 'express';
import * as v from 'valibot';
import { LIMITS } from '../../../../domain/limits';
import { rateConversation, Rating } from '../../ratings/rateConversation';
import { checkedJson, rawBody } from '../../shared/http';
import { customerIdOf } from '../../shared/ids';
import { loadChannelContext } from '../context';
import { postedMessage } from '../postedMessage';
import { receiveOn } from '../receiveOn';
import { verifiedWebhookId } from './signature';

const UserId = v.pipe(
  v.string(),
  v.nonEmpty('must not be empty'),
  v.maxLength(256, 'is over 256 characters'),
);

const AppMessage = v.object({
  userId: UserId,
  // Callbacks are signed with the same secret, and one sent back must not pass as the customer's.
  sender: v.optional(v.literal('customer')),
  displayName: v.nullish(v.string()),
  avatarUrl: v.nullish(
    v.pipe(
      v.string(),
      v.maxLength(2000, 'is over 2,000 characters'),
      v.startsWith('https://', 'must be an HTTPS address'),
      v.url('must be an HTTPS address'),
    ),
  ),
});

const AppRating = v.object({ userId: UserId, ...Rating.entries });

export const appRoutes = Router({ mergeParams: true });

appRoutes.post('/', async (request, response) => {
  const body = rawBody(request, LIMITS.imageRequestBytes);
  const context = await loadChannelContext(request, 'app', request.body?.userId);
  const channelMessageId = verifiedWebhookId(context.secrets.secret, request.headers, body);
  const {
    userId: channelUserId,
    displayName,
    avatarUrl,
    content,
  } = postedMessage(request, AppMessage);
  response.json(
    await receiveOn(context, { channelUserId, channelMessageId, displayName, avatarUrl, content }),
  );
});

appRoutes.post('/ratings', async (request, response) => {
  const body = rawBody(request);
  const { workspaceId, secrets } = await loadChannelContext(request, 'app');
  verifiedWebhookId(secrets.secret, request.headers, body);
  const { userId, ...rating } = checkedJson(AppRating, body);
  await rateConversation(workspaceId, customerIdOf(workspaceId, 'app', userId), rating);
  response.json({ outcome: 'stored' });
});
