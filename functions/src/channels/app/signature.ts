import { Webhook, WebhookVerificationError } from 'standardwebhooks';
import * as v from 'valibot';
import { badSignature } from '../proof';

const SignedHeaders = v.object({
  'webhook-id': v.pipe(v.string(), v.nonEmpty(), v.maxLength(256)),
  'webhook-timestamp': v.string(),
  'webhook-signature': v.string(),
});

/** Checks a Standard Webhooks signature, and gives the request's `webhook-id`. */
export function verifiedWebhookId(secret: string, headers: unknown, body: Buffer): string {
  const signed = v.safeParse(SignedHeaders, headers);
  if (!signed.success)
    throw badSignature('Send webhook-id, webhook-timestamp and webhook-signature');
  try {
    new Webhook(secret).verify(body, signed.output, { jsonParse: false });
  } catch (error) {
    throw error instanceof WebhookVerificationError ? badSignature(error.message) : error;
  }
  return signed.output['webhook-id'];
}
