import express from 'express';
import type { HttpsFunction } from 'firebase-functions/https';
import { listen } from '../../dev/stack/listen';

export { callAs } from '../../dev/acting';

/** Serves an HTTPS function from this process, with `rawBody` as the Functions runtime sets it. */
export function serveFunction(handler: HttpsFunction) {
  const app = express().use(express.raw({ type: '*/*', limit: '32mb' }));
  app.use((request, response) =>
    handler(Object.assign(request, { rawBody: request.body }), response),
  );
  return listen(app);
}
