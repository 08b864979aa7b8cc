import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { Image } from 'react-native';
import { LIMITS } from '../../domain/limits';
import type { ImageSize } from '../../domain/message';
import { photoBytes, releasePhoto } from './photoFiles';
import { encodingsFor, fitWithin, type Encoding } from './sizing';

const JPEG_QUALITY = 0.8;
/** Decoding more than this can take all of a phone's memory. */
const MOST_PIXELS = 120_000_000;

export interface PickedPhoto {
  uri: string;
  mimeType?: string;
}

export interface ReadyPhoto {
  uri: string;
  size: ImageSize;
}

function measure(uri: string): Promise<ImageSize> {
  return new Promise((resolve, reject) => {
    Image.getSize(uri, (width, height) => resolve({ width, height }), reject);
  });
}

/** Drawing it afresh turns it upright and leaves all its metadata behind, the location too. */
async function encode(uri: string, size: ImageSize, encoding: Encoding): Promise<ReadyPhoto> {
  const { format, longEdge } = encoding;
  const context = ImageManipulator.manipulate(uri);
  const fitted = fitWithin(size, { width: longEdge, height: longEdge });
  if (Math.max(size.width, size.height) > longEdge) context.resize(fitted);

  const image = await context.renderAsync().finally(() => context.release());
  const saved = await image
    .saveAsync({
      format: format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    })
    .finally(() => image.release());
  return { uri: saved.uri, size: { width: saved.width, height: saved.height } };
}

/** Makes the copy that is sent: a JPEG or PNG within the limits. The picked copy is freed. */
export async function preparePhoto(
  picked: PickedPhoto,
): Promise<ReadyPhoto | 'unreadable' | 'tooLarge'> {
  try {
    const size = await measure(picked.uri);
    if (size.width * size.height > MOST_PIXELS) return 'tooLarge';
    for (const encoding of encodingsFor(picked.mimeType)) {
      const photo = await encode(picked.uri, size, encoding);
      if ((await photoBytes(photo.uri)).byteLength <= LIMITS.imageBytes) return photo;
      releasePhoto(photo.uri);
    }
    return 'tooLarge';
  } catch {
    return 'unreadable';
  } finally {
    releasePhoto(picked.uri);
  }
}
