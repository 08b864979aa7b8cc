import { Router } from 'express';
import * as v from 'valibot';
import { MINUTE_MS } from '../../domain/limits';
import { jsonBody } from './body';
import { appSignature } from './pushes';
import { imagePath, type World } from './world';

const Callback = v.variant('type', [
  v.object({ type: v.literal('test') }),
  v.object({
    type: v.picklist(['message', 'closed']),
    userId: v.string(),
    kind: v.optional(v.picklist(['text', 'image'])),
    text: v.nullish(v.string(), null),
    imageBase64: v.optional(v.string()),
  }),
]);

/** Stands in for the business's own server, which takes replies at its callback. */
export function appServer(world: World): Router {
  return Router().post('/:code/callback', async (request, response) => {
    const business = world.businesses.get(request.params.code);
    if (!business) return response.sendStatus(404);
    const [id, timestamp] = [request.get('webhook-id'), request.get('webhook-timestamp')];
    const signature = appSignature(
      business.registration.credentials.app.secret,
      id,
      timestamp,
      request.body,
    );
    const fresh = Math.abs(Number(timestamp) * 1000 - Date.now()) < 5 * MINUTE_MS;
    if (!fresh || request.get('webhook-signature') !== signature) return response.sendStatus(401);

    const event = jsonBody(Callback, request);
    if (!event) return response.sendStatus(400);
    if (event.type === 'test') return response.sendStatus(204);
    const customer = business.customer('app', event.userId);
    const mood = await customer.meet(response);
    if (mood !== 'take') return response.sendStatus(mood === 'busy' ? 503 : 422);

    if (!customer.chat.messages.some((entry) => entry.id === id)) {
      const { kind = 'closed', text, imageBase64 } = event;
      const imageUrl = imageBase64
        ? imagePath(world.keepImage(Buffer.from(imageBase64, 'base64')))
        : null;
      customer.show({ id, from: 'business', kind, text, imageUrl });
    }
    return response.sendStatus(204);
  });
}
