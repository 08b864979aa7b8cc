import pTimeout from 'p-timeout';
import type { Customer } from '../../domain/customer';
import { CUSTOMER_DATA_SECONDS, exportCustomer } from '../../domain/customerCare';
import { MINUTE_MS } from '../../domain/limits';
import { downloadPhoto } from '../photos/transport';
import { call } from '../sync';
import { saveFile } from '../ui/saveFile';
import { text } from './careTexts';

async function imageAsBase64(imageUrl: string): Promise<string> {
  const download = new AbortController();
  const bytes = await pTimeout(downloadPhoto(imageUrl, download.signal), {
    milliseconds: MINUTE_MS,
  }).finally(() => download.abort());
  return btoa(Array.from(new Uint8Array(bytes), (byte) => String.fromCharCode(byte)).join(''));
}

/** Images come one by one, since together they could outgrow a function's answer. */
export async function saveCustomerExport({ id: customerId, displayName }: Customer): Promise<void> {
  const timeoutMs = CUSTOMER_DATA_SECONDS * 1000;
  const exported = await call(exportCustomer, { customerId }, { timeoutMs });

  const images: Record<string, string> = {};
  for (const { imageUrl } of exported.conversations.flatMap(({ messages }) => messages)) {
    if (imageUrl) images[imageUrl] = await imageAsBase64(imageUrl);
  }
  await saveFile({
    name: text('fileName', { name: displayName }),
    type: 'json',
    text: JSON.stringify({ ...exported, images }, null, 2),
  });
}
