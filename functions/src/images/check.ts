import { GIF } from 'image-size/types/gif';
import { JPG } from 'image-size/types/jpg';
import { PNG } from 'image-size/types/png';
import { WEBP } from 'image-size/types/webp';
import { LIMITS } from '../../../domain/limits';
import type { ImageSize } from '../../../domain/message';
import { HttpRefusal } from '../shared/http';

export interface ImageFormat {
  contentType: string;
  reader: typeof JPG;
  /** A file without these bytes was cut short. */
  ending?: Buffer;
}

export interface ImageFacts extends ImageSize {
  contentType: string;
}

const PHOTO_FORMATS: ImageFormat[] = [
  { contentType: 'image/jpeg', reader: JPG, ending: Buffer.from([0xff, 0xd9]) },
  { contentType: 'image/png', reader: PNG, ending: Buffer.from('IEND') },
];

/** WeChat and QQ have taken the customer's image already, so it cannot be sent back. */
export const PLATFORM_FORMATS: ImageFormat[] = [
  ...PHOTO_FORMATS,
  { contentType: 'image/gif', reader: GIF },
  { contentType: 'image/webp', reader: WEBP },
];

// A small file can claim more pixels than a phone has memory to draw.
const MOST_PIXELS = 100_000_000;
const FIRST_SIDEWAYS_ORIENTATION = 5;

function measure(bytes: Buffer, { contentType, reader, ending }: ImageFormat): ImageFacts | null {
  try {
    if (!reader.validate(bytes) || (ending && !bytes.includes(ending))) return null;
    const { width, height, orientation = 1 } = reader.calculate(bytes);
    return orientation >= FIRST_SIDEWAYS_ORIENTATION
      ? { contentType, width: height, height: width }
      : { contentType, width, height };
  } catch {
    return null;
  }
}

/** The type by content, and the size as it is drawn. Refuses what is not an image to keep. */
export function checkImage(bytes: Buffer, formats = PHOTO_FORMATS): ImageFacts {
  if (bytes.length > LIMITS.imageBytes) {
    throw new HttpRefusal(413, 'image_too_large', 'The image is over 5 MB');
  }
  const [facts] = formats.flatMap((format) => measure(bytes, format) ?? []);
  if (!facts?.width || !facts.height) {
    throw new HttpRefusal(400, 'invalid_image', 'The image must be a whole JPEG or PNG file');
  }
  if (facts.width * facts.height > MOST_PIXELS) {
    throw new HttpRefusal(413, 'image_too_large', 'The image is over 100 megapixels');
  }
  return facts;
}
