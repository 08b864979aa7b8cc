import * as v from 'valibot';
import { ImageSize, imageUrlOf } from '../../domain/message';
import type { OutboxItem } from '../outbox/item';
import { functionsUrl, idToken } from '../sync';
import type { Upload } from '../sync/messageSender';
import { readQueuedPhoto } from './photoFiles';

const REFUSED: Partial<Record<number, Upload>> = {
  400: 'photoRefused',
  413: 'photoRefused',
  403: 'denied',
  404: 'denied',
};

async function request(imageUrl: string, init: RequestInit): Promise<Response> {
  const headers = { ...init.headers, Authorization: `Bearer ${await idToken()}` };
  return fetch(`${functionsUrl()}/${imageUrl}`, { ...init, headers });
}

function successful(response: Response): Response {
  if (!response.ok) throw new Error(`The images function answered ${response.status}`);
  return response;
}

export async function uploadPhoto(item: OutboxItem, signal: AbortSignal): Promise<Upload> {
  const body = await readQueuedPhoto(item.clientId);
  if (!body) return 'photoRefused';

  const response = await request(imageUrlOf(item.conversationId, item.clientId), {
    method: 'PUT',
    headers: { 'Content-Type': 'application/octet-stream' },
    body,
    signal,
  });
  return REFUSED[response.status] ?? v.parse(ImageSize, await successful(response).json());
}

export async function downloadPhoto(imageUrl: string, signal: AbortSignal): Promise<ArrayBuffer> {
  return successful(await request(imageUrl, { signal })).arrayBuffer();
}
