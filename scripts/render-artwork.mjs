// Renders the app icons and festival illustrations from their SVG sources: node scripts/render-artwork.mjs
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const brand = fileURLToPath(new URL('../assets/brand', import.meta.url));
const festivals = fileURLToPath(new URL('../assets/festivals', import.meta.url));

const TEAL = '#0b565a';
const MAX_ILLUSTRATION_BYTES = 30_000;

// `scale` is the share of the canvas that the source fills.
const ICONS = [
  // The App Store refuses an icon with an alpha channel.
  { name: 'icon', source: 'mark', size: 1024, scale: 1, opaque: true },
  // Android's masks only promise to keep a central circle 66/108 of the canvas wide.
  { name: 'adaptive-icon', source: 'mark', size: 1024, scale: 0.68 },
  // The mark's pale moon would vanish on the light page, so these carry their own teal disc.
  { name: 'splash', source: 'mark', size: 512, scale: 1, disc: true },
  { name: 'favicon', source: 'mark', size: 48, scale: 1, disc: true },
  { name: 'notification-icon', source: 'notification', size: 96, scale: 1 },
];

// Drawing at twice the size and scaling down keeps thin lines smooth.
const load = (file) => sharp(file, { density: 144 });

async function renderIcon({ name, source, size, scale, opaque, disc }) {
  const mark = await load(path.join(brand, `${source}.svg`))
    .resize(2 * Math.round((size * scale) / 2))
    .toBuffer();
  const circle = disc ? `<circle cx="50%" cy="50%" r="50%" fill="${TEAL}"/>` : '';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${circle}</svg>`;
  const canvas = sharp(Buffer.from(svg)).composite([{ input: mark }]);
  const icon = sharp(await canvas.toBuffer());
  if (opaque) icon.flatten({ background: TEAL });
  await icon.png({ compressionLevel: 9 }).toFile(path.join(brand, `${name}.png`));
}

async function renderIllustration(file) {
  const drawing = load(path.join(festivals, 'source', file))
    .resize(900, 600)
    .removeAlpha();
  // Every illustration ships inside the app, so each gets the best quality that fits the budget.
  for (let quality = 92; quality >= 40; quality -= 2) {
    const webp = await drawing.webp({ quality, effort: 6, smartSubsample: true }).toBuffer();
    if (webp.length < MAX_ILLUSTRATION_BYTES) {
      return writeFile(path.join(festivals, `${path.basename(file, '.svg')}.webp`), webp);
    }
  }
  throw new Error(`${file} does not fit in ${MAX_ILLUSTRATION_BYTES} bytes; simplify the drawing.`);
}

const sources = (await readdir(path.join(festivals, 'source'))).filter((file) => file.endsWith('.svg'));
await Promise.all([...ICONS.map(renderIcon), ...sources.map(renderIllustration)]);
