import { clear, createStore, del, get, set } from 'idb-keyval';

const CACHED_PHOTOS = 40;

const queue = createStore('magpie', 'queued-photos');
/** Object URLs, the least recently used first. */
const cache = new Map<string, string>();

export async function photoBytes(uri: string): Promise<ArrayBuffer> {
  return (await fetch(uri)).arrayBuffer();
}

export async function saveQueuedPhoto(id: string, uri: string): Promise<void> {
  await set(id, await photoBytes(uri), queue);
}

export async function readQueuedPhoto(id: string): Promise<ArrayBuffer | undefined> {
  return get<ArrayBuffer>(id, queue);
}

export async function dropQueuedPhoto(id: string): Promise<void> {
  await del(id, queue);
}

export async function dropQueuedPhotos(): Promise<void> {
  await clear(queue);
}

export function cachedPhotoUri(id: string): string | undefined {
  const uri = cache.get(id);
  if (uri && cache.delete(id)) cache.set(id, uri);
  return uri;
}

function shrinkCache(size: number): void {
  for (const [id, uri] of cache) {
    if (cache.size <= size) return;
    cache.delete(id);
    releasePhoto(uri);
  }
}

export function cachePhoto(id: string, bytes: ArrayBuffer): string {
  const uri = cachedPhotoUri(id) ?? URL.createObjectURL(new Blob([bytes]));
  cache.set(id, uri);
  shrinkCache(CACHED_PHOTOS);
  return uri;
}

export function dropCachedPhotos(): void {
  shrinkCache(0);
}

export function releasePhoto(uri: string): void {
  URL.revokeObjectURL(uri);
}
