import express, { type ErrorRequestHandler, type Request, type Router } from 'express';
import { onRequest, type HttpsFunction, type HttpsOptions } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { FUNCTIONS_REGION } from '../../../domain/callables';
import { LIMITS } from '../../../domain/limits';
import { Refusal, type RefusalReason } from '../../../domain/refusals';
import { wholeCharacters } from './wholeCharacters';

/** Thrown by a route to answer `{error: {code, message}}`. */
export class HttpRefusal extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** The bytes as they came, which is what signatures cover. */
export function rawBody(request: Request, mostBytes: number = LIMITS.requestBytes): Buffer {
  const body: unknown = Reflect.get(request, 'rawBody');
  if (!Buffer.isBuffer(body)) {
    throw new HttpRefusal(400, 'missing_body', 'Send a body with a Content-Type header');
  }
  if (body.length > mostBytes) {
    throw new HttpRefusal(413, 'too_large', `The body is over ${mostBytes / 1024} KB`);
  }
  return body;
}

/** Checks a value from a request, and names the first field that is wrong. */
export function checked<Data>(schema: v.GenericSchema<unknown, Data>, value: unknown): Data {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const message = `${v.getDotPath(issue) ?? 'body'}: ${issue.message}`;
  throw new HttpRefusal(400, 'invalid_request', message.slice(0, 200));
}

const Json = v.pipe(
  v.unknown(),
  v.string(),
  v.parseJson({ reviver: wholeCharacters }, 'not valid JSON'),
);

export function checkedJson<Data>(schema: v.GenericSchema<unknown, Data>, body: Buffer): Data {
  return checked(schema, checked(Json, new TextDecoder().decode(body)));
}

const STATUSES: Partial<Record<RefusalReason, number>> = {
  notActive: 403,
  notYours: 403,
  notFound: 404,
  busy: 503,
};

function toHttpRefusal(error: unknown): HttpRefusal {
  if (error instanceof HttpRefusal) return error;
  if (error instanceof URIError) return new HttpRefusal(400, 'invalid_path', 'Malformed address');
  if (error instanceof Refusal) {
    return new HttpRefusal(STATUSES[error.reason] ?? 400, error.reason, error.message);
  }
  return new HttpRefusal(500, 'internal', 'The request failed. Send it again');
}

const answerError: ErrorRequestHandler = (error, _request, response, _next) => {
  const { status, code, message } = toHttpRefusal(error);
  if (status >= 500) logger.error('Request failed', error);
  response.status(status).json({ error: { code, message } });
};

/** An HTTPS function whose routes answer CORS themselves and whose errors share one shape. */
export function httpFunction(routes: Router, options: HttpsOptions = {}): HttpsFunction {
  const app = express().disable('x-powered-by').use(routes);
  app.use(() => {
    throw new HttpRefusal(404, 'unknown_route', 'No such route');
  });
  app.use(answerError);
  return onRequest({ region: FUNCTIONS_REGION, cors: false, invoker: 'public', ...options }, app);
}
