import { Directory, File, Paths } from 'expo-file-system';

// The system may empty the cache folder at any time, and never the documents folder.
const queueFolder = (): Directory => new Directory(Paths.document, 'queued-photos');
const cacheFolder = (): Directory => new Directory(Paths.cache, 'photos');

function newFile(folder: Directory, id: string): File {
  folder.create({ idempotent: true });
  return new File(folder, id);
}

function remove(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function photoBytes(uri: string): Promise<ArrayBuffer> {
  return new File(uri).arrayBuffer();
}

export async function saveQueuedPhoto(id: string, uri: string): Promise<void> {
  await new File(uri).copy(newFile(queueFolder(), id));
}

export async function readQueuedPhoto(id: string): Promise<ArrayBuffer | undefined> {
  const file = new File(queueFolder(), id);
  return file.exists ? file.arrayBuffer() : undefined;
}

export async function dropQueuedPhoto(id: string): Promise<void> {
  remove(new File(queueFolder(), id));
}

export async function dropQueuedPhotos(): Promise<void> {
  remove(queueFolder());
}

export function cachedPhotoUri(id: string): string | undefined {
  const file = new File(cacheFolder(), id);
  return file.exists ? file.uri : undefined;
}

export function cachePhoto(id: string, bytes: ArrayBuffer): string {
  const file = newFile(cacheFolder(), id);
  file.write(new Uint8Array(bytes));
  return file.uri;
}

export function dropCachedPhotos(): void {
  remove(cacheFolder());
}

/** Frees a working copy that the picker or the resizer made, and never a photo in the library. */
export function releasePhoto(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) remove(new File(uri));
}
