import { LIMITS } from '../domain/limits';
import type { Photo } from './state';

const JPEG = 'image/jpeg';

export function dataUrlOf(imageBase64: string): string {
  return `data:${JPEG};base64,${imageBase64}`;
}

/** Draws the picture afresh, upright and on white, which leaves its location data behind. */
export async function preparePhoto(file: Blob): Promise<Photo> {
  const picture = await createImageBitmap(file);
  const scale = Math.min(1, LIMITS.imageLongEdge / Math.max(picture.width, picture.height));
  const width = Math.round(picture.width * scale) || 1;
  const height = Math.round(picture.height * scale) || 1;
  const imageSize = { width, height };
  const canvas = Object.assign(document.createElement('canvas'), imageSize);
  const context = canvas.getContext('2d') as CanvasRenderingContext2D;
  context.fillStyle = '#fff';
  context.imageSmoothingQuality = 'high';
  context.fillRect(0, 0, width, height);
  context.drawImage(picture, 0, 0, width, height);
  return { imageSize, imageBase64: canvas.toDataURL(JPEG, 0.85).slice(dataUrlOf('').length) };
}
