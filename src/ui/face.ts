import { createAvatar } from '@dicebear/core';
import * as thumbs from '@dicebear/thumbs';

/** A face drawn from an id. All share one calm expression, so that none reads as a mood. */
export function faceSvg(seed: string): string {
  return createAvatar(thumbs, {
    seed,
    eyes: ['variant5W12'],
    mouth: ['variant3'],
    scale: 86,
    shapeColor: ['ffb8c6', 'ffd699', 'a3e4cf', 'd9b8ff', 'adc4ff', 'a5dff5'],
    backgroundColor: ['34457a', '245655', '5c4a2c', '5b3850', '453a70'],
    eyesColor: ['101319'],
    mouthColor: ['101319'],
  }).toString();
}
