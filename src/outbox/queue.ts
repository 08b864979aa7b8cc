import { randomUUID } from 'expo-crypto';
import type { AgentContent, ImageSize } from '../../domain/message';
import { dropQueuedPhoto, saveQueuedPhoto } from '../photos/photoFiles';
import { serverNow } from '../sync';
import type { NewItem } from './item';
import { outbox } from './running';

function newItem(conversationId: string, payload: AgentContent): NewItem {
  return { clientId: randomUUID(), conversationId, payload, queuedAt: serverNow() };
}

export async function queueTexts(
  conversationId: string,
  kind: 'text' | 'note',
  texts: string[],
): Promise<void> {
  await outbox().enqueue(texts.map((text) => newItem(conversationId, { kind, text })));
}

/** The bytes are saved first, so that no item ever lacks its photo. */
export async function queuePhotos(
  conversationId: string,
  photos: { uri: string; size: ImageSize }[],
): Promise<void> {
  const items: NewItem[] = [];
  try {
    for (const { uri, size } of photos) {
      const item = newItem(conversationId, { kind: 'image', imageSize: size });
      items.push(item);
      await saveQueuedPhoto(item.clientId, uri);
    }
    await outbox().enqueue(items);
  } catch (error) {
    await Promise.allSettled(items.map(({ clientId }) => dropQueuedPhoto(clientId)));
    throw error;
  }
}
