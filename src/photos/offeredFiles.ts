import type { PickedPhoto } from './prepare';

/** Phones have no paste or drop of files into a window. */
export function onFilesOffered(_handler: (photos: PickedPhoto[]) => void): () => void {
  return () => undefined;
}
