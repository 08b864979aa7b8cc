import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import type { ImageSize } from '../../domain/message';
import { palettes } from '../ui/tokens';

/** A middle grey, on which both the black and the white of a transparent picture show. */
const BACKDROP = palettes.dark.quiet;

interface Props {
  uri: string;
  size: ImageSize;
  label: string;
  zoomable?: boolean;
}

export function Picture({ uri, size, label, zoomable }: Props): ReactElement {
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={label}
      // A copy in the library's own disk cache would outlive the sign-out.
      cachePolicy="memory"
      allowDownscaling={!zoomable}
      style={{ ...size, backgroundColor: BACKDROP }}
      draggable={false}
    />
  );
}
