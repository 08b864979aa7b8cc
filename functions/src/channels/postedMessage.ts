import type { Request } from 'express';
import * as v from 'valibot';
import { LIMITS } from '../../../domain/limits';
import type { InboundContent } from '../ingest/inbound';
import { checked, checkedJson, HttpRefusal, rawBody } from '../shared/http';

const Content = v.object({
  text: v.nullish(v.pipe(v.string(), v.trim())),
  imageBase64: v.nullish(v.string()),
});

/** Reads a JSON message that holds `text` or `imageBase64` beside a channel's own fields. */
export function postedMessage<Fields>(
  request: Request,
  fields: v.GenericSchema<unknown, Fields>,
): Fields & { content: InboundContent } {
  const body = checkedJson(v.looseObject({}), rawBody(request, LIMITS.imageRequestBytes));
  // Only a request with an image may use the larger limit.
  if (!body.imageBase64) rawBody(request);
  const envelope = checked(fields, body);
  const { text, imageBase64 } = checked(Content, body);
  if (text && !imageBase64) return { ...envelope, content: { kind: 'text', text } };
  if (imageBase64 && !text) {
    return { ...envelope, content: { kind: 'image', bytes: Buffer.from(imageBase64, 'base64') } };
  }
  throw new HttpRefusal(400, 'invalid_request', 'Send either text or imageBase64');
}
