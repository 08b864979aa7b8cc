import type { Response } from 'express';
import * as v from 'valibot';
import { Id } from '../../../domain/fields';
import { Refusal } from '../../../domain/refusals';
import { readImage, type ImagePlace } from './store';

export const ImageAddress = v.object({ conversationId: Id, messageId: Id });

/** For a caller whose right to the image has been checked. */
export async function answerWithImage(response: Response, place: ImagePlace): Promise<void> {
  const image = await readImage(place);
  if (!image) throw new Refusal('notFound');
  response
    // The browser's own cache would outlive a sign-out and an erasure.
    .set({ 'Cache-Control': 'private, no-store', 'X-Content-Type-Options': 'nosniff' })
    .type(image.contentType)
    .end(image.bytes);
}
