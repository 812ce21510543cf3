// Draws the icons and splash images in app/assets from the seal. Run: node dev/generate-icons.ts
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '..');
const SEAL_COLORS = { face: '#ff5a3c', mark: '#1a0703' };
const ICON_BACKGROUND = '<rect width="100" height="100" fill="#0e0d10"/>';
// Android may crop an adaptive icon to a circle of 61% of its width.
const ADAPTIVE_ICON_SCALE = 0.54;

const sealSvg = await readFile(path.join(ROOT_DIRECTORY, 'server/src/pages/icon.svg'), 'utf8');

function drawSeal(scale: number, { face, mark } = SEAL_COLORS): string {
  const seal = sealSvg.replaceAll(SEAL_COLORS.face, face).replaceAll(SEAL_COLORS.mark, mark);
  return `<g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${seal}</g>`;
}

/** A white seal with a transparent mark: Android reads only the alpha channel. */
function drawSilhouette(scale: number): string {
  const mask = drawSeal(scale, { face: '#ffffff', mark: '#000000' });
  return `<mask id="seal">${mask}</mask><rect width="100" height="100" fill="#ffffff" mask="url(#seal)"/>`;
}

const IMAGES = [
  { name: 'icon', size: 1024, content: ICON_BACKGROUND + drawSeal(0.8), isOpaque: true },
  { name: 'adaptive-icon', size: 1024, content: drawSeal(ADAPTIVE_ICON_SCALE) },
  { name: 'monochrome-icon', size: 1024, content: drawSilhouette(ADAPTIVE_ICON_SCALE) },
  { name: 'notification-icon', size: 96, content: drawSilhouette(1) },
  { name: 'splash-dark', size: 1024, content: drawSeal(1) },
  { name: 'splash-light', size: 1024, content: drawSeal(1, { face: '#c42a0b', mark: '#ffffff' }) },
  { name: 'favicon', size: 96, content: drawSeal(1) },
];

for (const { name, size, content, isOpaque } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="0 0 100 100">${content}</svg>`;
  const image = sharp(Buffer.from(svg));
  // The App Store rejects an icon that has an alpha channel.
  if (isOpaque) image.removeAlpha();
  await image
    .png({ compressionLevel: 9 })
    .toFile(path.join(ROOT_DIRECTORY, `app/assets/${name}.png`));
}
