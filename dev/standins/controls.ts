import { Router, type ErrorRequestHandler, type Request, type Response } from 'express';
import type * as v from 'valibot';
import { MINUTE_MS } from '../../domain/limits';
import { Behaviour, Platform, Registration, Standing, Writing } from './api';
import { jsonBody } from './body';
import type { Customer } from './customer';
import { messagePush } from './messagePush';
import { appPush, sendPush, type Push } from './pushes';
import { Business, imagePath, imageType, type World } from './world';

const CUSTOMER = '/:platform/:code/customers/:userId';

function required<Value>(value: Value | null | undefined, status: number, message: string): Value {
  if (!value) throw Object.assign(new Error(message), { status });
  return value;
}

function bodyOf<Data>(schema: v.GenericSchema<unknown, Data>, request: Request): Data {
  return required(jsonBody(schema, request), 400, 'The body is not valid');
}

/** Pushes to Magpie, and passes on its refusal if there is one. */
async function forward(
  { code, registration }: Business,
  push: Push,
  response: Response,
): Promise<boolean> {
  const answer = await sendPush(registration.ingestUrl, code, push);
  const body = await answer.text();
  response
    .status(answer.status)
    .type('json')
    .send(answer.ok ? '{}' : body);
  return answer.ok;
}

/** The side of the platforms that customers use, for the playground and for tests. */
export function controls(world: World): Router {
  const businessOf = ({ params }: Request): Business =>
    required(
      world.businesses.get(String(params.code)),
      404,
      'This workspace is not connected to the stand-ins',
    );

  function partiesOf(request: Request): {
    business: Business;
    platform: Platform;
    userId: string;
    customer: Customer;
  } {
    const business = businessOf(request);
    const platform = required(
      Platform.options.find((one) => one === request.params.platform),
      404,
      'No such platform',
    );
    const userId = String(request.params.userId);
    return { business, platform, userId, customer: business.customer(platform, userId) };
  }

  const router = Router();

  router.put('/businesses/:code', (request, response) => {
    const { code } = request.params;
    const registration = bodyOf(Registration, request);
    const business = world.businesses.get(code) ?? new Business(code, registration);
    world.businesses.set(code, Object.assign(business, { registration }));
    for (const { platform, userId, id, at, replies } of registration.earlier) {
      business.customer(platform, userId).allow(id, at.getTime(), replies);
    }
    response.json({});
  });

  router.patch('/businesses/:code', (request, response) => {
    const { expireTokens, ...standing } = bodyOf(Standing, request);
    const business = Object.assign(businessOf(request), standing);
    if (expireTokens) for (const token of business.tokens) token.endsAt = 0;
    response.json({});
  });

  router.get('/images/:id', (request, response) => {
    const bytes = required(world.images.get(request.params.id), 404, 'No such image');
    response.type(imageType(bytes) ?? 'bin').send(bytes);
  });

  router.get(`${CUSTOMER}/messages`, async (request, response) => {
    const { customer } = partiesOf(request);
    await customer.untilMoreThan(Number(request.query.moreThan ?? -1));
    response.json(customer.chat);
  });

  router.post(`${CUSTOMER}/messages`, async (request, response) => {
    const { business, platform, userId, customer } = partiesOf(request);
    const { credentials, playgroundUrl } = business.registration;
    const { text, imageBase64, displayName, minutesAgo } = bodyOf(Writing, request);
    const bytes = Buffer.from(imageBase64 ?? '', 'base64');
    const imageId = imageBase64 && world.keepImage(bytes);
    const image = imageId
      ? { id: imageId, url: playgroundUrl + imagePath(imageId), bytes }
      : undefined;

    const { id, push } = messagePush[platform](credentials, { userId, text, displayName, image });
    customer.allow(id, Date.now() - minutesAgo * MINUTE_MS);
    // Shown first, since an automatic reply may come back before the push is acknowledged.
    customer.show({
      id,
      from: 'customer',
      ...(image ? { kind: 'image', imageUrl: imagePath(image.id) } : { kind: 'text', text }),
    });
    if (!(await forward(business, push, response))) {
      customer.chat.messages = customer.chat.messages.filter((entry) => entry.id !== id);
    }
  });

  router.post('/app/:code/customers/:userId/rating', async (request, response) => {
    const business = businessOf(request);
    const rating = JSON.stringify({
      ...JSON.parse(String(request.body)),
      userId: request.params.userId,
    });
    const push = appPush(business.registration.credentials.app, rating);
    await forward(business, { ...push, path: 'app/ratings' }, response);
  });

  router.put(`${CUSTOMER}/behaviour`, (request, response) => {
    partiesOf(request).customer.behave(bodyOf(Behaviour, request));
    response.json({});
  });

  return router.use(answerError);
}

const answerError: ErrorRequestHandler = ({ status = 502, message }, _request, response, _next) => {
  response.status(status).json({ error: { code: 'stand_in', message } });
};
