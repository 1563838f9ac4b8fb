// Sizes the widget's text to its box. A bitmap cannot scroll, and a time that is cut off would be a wrong one.
import { emsIn } from '@/lib/text';
import type { ColorName } from '@/lib/theme/tokens';

/** In dp. */
export type Box = { width: number; height: number };

/** Its parts share a line where they can, and otherwise take one each. */
export type Paragraph = {
  parts: string[];
  joiner?: string;
  size: number;
  color: ColorName;
  isStrong?: boolean;
  /** Prose may break at any space. Times break only after the dash of a range. */
  isProse?: boolean;
};

/** A layout is not worth showing if it must be drawn smaller than `leastScale`. */
export type Layout = { paragraphs: Paragraph[]; leastScale: number };

/** `size` is now the size to draw. */
export type Fitted = Paragraph & { lines: string[] };

/** Android pads a paragraph out to the font's tallest glyphs, so its first line costs more than the rest. */
const FIRST_LINE_HEIGHT = 1.9;
const LINE_HEIGHT = 1.31;

const LARGEST_SCALE = 1.3;
const SCALE_STEP = 0.05;
/** A line may shrink to this share of its size to save a break, and no line breaks only to grow. */
const SQUEEZE = 0.85;

type Measured = { text: string; ems: number };

const measured = (text: string): Measured => ({ text, ems: emsIn(text) });
const SPACE = emsIn(' ');

function wrap(pieces: Measured[], room: number): Measured[] {
  const lines = [pieces[0]];
  for (const piece of pieces.slice(1)) {
    const last = lines[lines.length - 1];
    const ems = last.ems + SPACE + piece.ems;
    if (ems > room) lines.push(piece);
    else lines[lines.length - 1] = { text: `${last.text} ${piece.text}`, ems };
  }
  return lines;
}

/** Measures once, and returns the paragraph as it would be drawn at any scale. */
function scalable(paragraph: Paragraph, width: number): (scale: number) => Fitted {
  const { parts, joiner = ' ', size, isProse } = paragraph;
  const whole = measured(parts.join(joiner));
  const pieces = parts.map((part) => part.split(isProse ? ' ' : /(?<=–) /).map(measured));
  return (scale) => {
    const room = width / (size * Math.min(scale, 1) * SQUEEZE);
    const lines = whole.ems <= room ? [whole] : pieces.flatMap((part) => wrap(part, room));
    const widest = Math.max(...lines.map(({ ems }) => ems));
    return { ...paragraph, lines: lines.map(({ text }) => text), size: Math.min(size * scale, width / widest) };
  };
}

const heightOf = (paragraphs: Fitted[]): number =>
  paragraphs.reduce((sum, { size, lines }) => sum + size * (FIRST_LINE_HEIGHT + (lines.length - 1) * LINE_HEIGHT), 0);

function largestIn(box: Box, { paragraphs, leastScale }: Layout): Fitted[] | null {
  const scalables = paragraphs.map((paragraph) => scalable(paragraph, box.width));
  for (let scale = LARGEST_SCALE; scale > leastScale - SCALE_STEP / 2; scale -= SCALE_STEP) {
    const fitted = scalables.map((at) => at(scale));
    if (heightOf(fitted) <= box.height) return fitted;
  }
  return null;
}

/** Draws the first layout that fits, as large as it can. */
export function fitText(box: Box, layouts: Layout[]): Fitted[] {
  for (const layout of layouts) {
    const fitted = largestIn(box, layout);
    if (fitted) return fitted;
  }
  return [];
}
