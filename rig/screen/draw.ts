// Draws laid-out screens as a PNG. It leaves out shadows and transforms, and native controls are only sketched.
import { mkdirSync, readdirSync } from 'node:fs';
import { dirname, join, parse } from 'node:path';
import sharp from 'sharp';
import { drawSvg } from './draw-svg';
import { type Box, boxesIn, type Rect, type Scene } from './layout';
import { cssColor, element } from './markup';
import { heightOf, type Word } from './text';
import { isOn, isSvg, isSwitch, isTextField } from './views';

const GAP = 12;

/** What a drawing needs beyond the boxes. Pictures are data addresses, by the address that the app gave. */
type Canvas = { scene: Scene; pictures: Map<string, string> };

let lastId = 0;

function outlineOf({ x, y, width, height }: Rect, props: Box['view']['props'], inset = 0): string {
  // Android's gradient takes its radii in a prop of its own.
  const radius = props.borderRadius ?? props.borderRadii?.[0] ?? 0;
  const [a, b, c, d] = ['TopLeft', 'TopRight', 'BottomRight', 'BottomLeft'].map((corner) =>
    Math.max(0, Math.min(props[`border${corner}Radius`] ?? radius, width / 2, height / 2) - inset),
  );
  const [left, top, right, bottom] = [x + inset, y + inset, x + width - inset, y + height - inset];
  const arc = (size: number, toX: number, toY: number): string => `A${size} ${size} 0 0 1 ${toX} ${toY}`;
  return [
    `M${left + a} ${top}H${right - b}${arc(b, right, top + b)}`,
    `V${bottom - c}${arc(c, right - c, bottom)}`,
    `H${left + d}${arc(d, left, bottom - d)}`,
    `V${top + a}${arc(a, left + a, top)}Z`,
  ].join('');
}

function background(box: Box): string {
  const { props } = box.view;
  const d = outlineOf(box, props);
  if (!props.colors) return props.backgroundColor ? element('path', { d, fill: cssColor(props.backgroundColor) }) : '';
  const id = `gradient${++lastId}`;
  const [[x1, y1], [x2, y2]] = [props.startPoint ?? [0.5, 0], props.endPoint ?? [0.5, 1]];
  const stops = props.colors.map((color: number, position: number) =>
    element('stop', { offset: position / (props.colors.length - 1), 'stop-color': cssColor(color) }),
  );
  return (
    element('linearGradient', { id, x1, y1, x2, y2 }, stops.join('')) + element('path', { d, fill: `url(#${id})` })
  );
}

function borders(box: Box): string {
  const { x, y, width, height } = box;
  const { props } = box.view;
  const colorOf = (side: string): string => cssColor(props[`border${side}Color`] ?? props.borderColor, 'black');
  const stroke = (side: string, pathAt: (inset: number) => string): string => {
    const thickness = props[`border${side}Width`];
    if (!thickness) return '';
    const dashes = props.borderStyle === 'dashed' ? '4 3' : undefined;
    const paint = { fill: 'none', stroke: colorOf(side), 'stroke-width': thickness, 'stroke-dasharray': dashes };
    return element('path', { d: pathAt(thickness / 2), ...paint });
  };
  return [
    stroke('', (inset) => outlineOf(box, props, inset)),
    stroke('Top', (inset) => `M${x} ${y + inset}h${width}`),
    stroke('Bottom', (inset) => `M${x} ${y + height - inset}h${width}`),
    stroke('Left', (inset) => `M${x + inset} ${y}v${height}`),
    stroke('Right', (inset) => `M${x + width - inset} ${y}v${height}`),
  ].join('');
}

function glyphs({ run, scale, color }: Word, x: number, baseline: number): string {
  let pen = 0;
  const paths = run.glyphs.map((glyph, position) => {
    const { xOffset, yOffset, xAdvance } = run.positions[position];
    const path = glyph.path.translate(pen + xOffset, yOffset).toSVG();
    pen += xAdvance;
    return path;
  });
  const transform = `translate(${x} ${baseline}) scale(${scale} ${-scale})`;
  return element('path', { d: paths.join(''), transform, fill: cssColor(color, 'black') });
}

function text({ text, view }: Box): string {
  if (!text) return '';
  const { room } = text;
  const lines = text.lines.slice(0, view.props.numberOfLines || undefined);
  const shareOfSlack = { center: 0.5, right: 1 }[view.props.textAlign as string] ?? 0;
  let top = room.y + (isTextField(view) ? (room.height - heightOf(lines)) / 2 : 0);
  const drawn = lines.map(({ words, width, height }) => {
    const { font, scale } = words[0].word;
    const baseline = top + height / 2 + ((font.ascent + font.descent) * scale) / 2;
    top += height;
    return words
      .map(({ x, word }) => glyphs(word, room.x + (room.width - width) * shareOfSlack + x, baseline))
      .join('');
  });
  return drawn.join('');
}

function toggle({ view, x, y, width, height }: Box): string {
  const { trackTintColor, onTintColor, tintColor } = view.props;
  const fill = cssColor(trackTintColor ?? (isOn(view) ? onTintColor : tintColor), 'grey');
  const radius = height / 2;
  const thumb = { cx: isOn(view) ? x + width - radius : x + radius, cy: y + radius, r: radius - 3, fill: 'white' };
  return element('rect', { x, y, width, height, rx: radius, fill }) + element('circle', thumb);
}

const pictureAddressOf = ({ view }: Box): string | undefined => view.props.source?.[0]?.uri;

function ownContent(box: Box, { scene, pictures }: Canvas): string {
  if (isSvg(box.view)) return drawSvg(box, scene.os);
  if (isSwitch(box.view)) return toggle(box);
  const href = pictures.get(pictureAddressOf(box) ?? '');
  const { x, y, width, height } = box;
  return href ? element('image', { href, x, y, width, height, preserveAspectRatio: 'xMidYMid slice' }) : text(box);
}

function paint(box: Box, canvas: Canvas): string {
  const { props } = box.view;
  let content = ownContent(box, canvas) + box.children.map((child) => paint(child, canvas)).join('');
  if ((props.overflow ?? 'visible') !== 'visible' || pictureAddressOf(box)) {
    const id = `clip${++lastId}`;
    const clip = element('clipPath', { id }, element('path', { d: outlineOf(box, props) }));
    content = clip + element('g', { 'clip-path': `url(#${id})` }, content);
  }
  const whole = background(box) + content + borders(box);
  return props.opacity < 1 ? element('g', { opacity: props.opacity }, whole) : whole;
}

/** Each phone renames an asset in its own way, and both keep its folder and name at the end. */
async function pictureAt(address: string): Promise<string> {
  const plain = (path: string): string => join(parse(path).dir, parse(path).name).replace(/[^a-z\d]/gi, '');
  const file = readdirSync('assets', { recursive: true, encoding: 'utf8' }).find(
    (name) => /\.(webp|png|jpg)$/.test(name) && plain(address).endsWith(plain(name)),
  );
  if (!file) throw new Error(`No file in assets/ matches ${address}`);
  return `data:image/png;base64,${(await sharp(join('assets', file)).png().toBuffer()).toString('base64')}`;
}

/** Puts the scenes side by side, at `density` pixels to the dp. */
export async function drawScenes(file: string, scenes: Scene[], density = 2): Promise<void> {
  const pictures = new Map<string, string>();
  for (const address of scenes.flatMap(({ layers }) => layers.flatMap(boxesIn)).map(pictureAddressOf)) {
    if (address && !pictures.has(address)) pictures.set(address, await pictureAt(address));
  }
  let x = 0;
  const drawn = scenes.map((scene) => {
    const { width, height, layers } = scene;
    const svg = element('svg', { x, width, height }, layers.map((layer) => paint(layer, { scene, pictures })).join(''));
    x += width + GAP;
    return svg;
  });
  const size = { width: x - GAP, height: Math.max(...scenes.map(({ height }) => height)) };
  const svg = element('svg', { xmlns: 'http://www.w3.org/2000/svg', ...size }, drawn.join(''));
  mkdirSync(dirname(file), { recursive: true });
  await sharp(Buffer.from(svg), { density: 72 * density, unlimited: true })
    .png()
    .toFile(file);
}
