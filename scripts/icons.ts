/** Renders every app icon from assets/magpie.svg. */
import { join } from 'node:path';
import sharp, { type Sharp } from 'sharp';
import { palettes } from '../src/ui/tokens';

const ASSETS = join(__dirname, '../assets');

interface Picture {
  size: number;
  /** The bird's share of the width. */
  bird: number;
  /** The corner radius of the blue ground as a share of the width. Without it, no ground. */
  corner?: number;
}

const PICTURES: Record<string, Picture> = {
  // iOS rounds the corners itself.
  'icon.png': { size: 1024, bird: 0.8, corner: 0 },
  // Android's launchers may crop all but the middle two thirds.
  'adaptive-icon.png': { size: 1024, bird: 0.54 },
  // Android keeps only the outline of this one.
  'notification-icon.png': { size: 96, bird: 1 },
  'logo.png': { size: 384, bird: 0.82, corner: 0.26 },
};

async function render({ size, bird, corner }: Picture): Promise<Sharp> {
  const fill = corner === undefined ? 'none' : palettes.dark.accent;
  const ground = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">
    <rect width="100%" height="100%" rx="${size * (corner ?? 0)}" fill="${fill}"/></svg>`;
  const drawing = await sharp(join(ASSETS, 'magpie.svg'), { density: 288 })
    .resize(Math.round(size * bird))
    .toBuffer();

  const picture = sharp(Buffer.from(ground)).composite([{ input: drawing }]);
  // The App Store refuses an icon that has an alpha channel.
  return corner === 0 ? picture.removeAlpha() : picture;
}

async function main(): Promise<void> {
  for (const [name, picture] of Object.entries(PICTURES)) {
    await (await render(picture)).png({ compressionLevel: 9 }).toFile(join(ASSETS, name));
    console.log(`assets/${name}`);
  }
}

void main();
