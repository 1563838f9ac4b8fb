// Shapes text with the app's own fonts, and breaks it into lines.
import { readFileSync } from 'node:fs';
import { create, type Font, type GlyphRun } from 'fontkit';
import { FONTS } from '@/lib/theme/tokens';
import type { View } from './views';

const NOTO = 'node_modules/@expo-google-fonts/noto-sans-devanagari';
const FONT_FILES: Record<string, string> = {
  [FONTS.regular]: `${NOTO}/400Regular/${FONTS.regular}.ttf`,
  [FONTS.strong]: `${NOTO}/600SemiBold/${FONTS.strong}.ttf`,
  ionicons: 'node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/Ionicons.ttf',
};

/** A line may break after a space, a hyphen, a dash or a slash. */
const BREAKS = /(?<=[ \n–/-])(?![ \n])/;

export type Word = {
  text: string;
  font: Font;
  run: GlyphRun;
  /** Dp for each of the font's units. */
  scale: number;
  color?: number | string;
  width: number;
  /** The same with its trailing space. */
  advance: number;
  lineHeight: number;
};

export type Line = { words: { x: number; word: Word }[]; width: number; height: number };

const fonts = new Map<string, Font>();
const runs = new Map<string, GlyphRun>();

export function fontNamed(family: string): Font {
  const font = fonts.get(family) ?? (create(readFileSync(FONT_FILES[family] ?? FONT_FILES[FONTS.regular])) as Font);
  fonts.set(family, font);
  return font;
}

function shape(family: string, text: string): GlyphRun {
  const key = `${family} ${text}`;
  const run = runs.get(key) ?? fontNamed(family).layout(text);
  runs.set(key, run);
  return run;
}

export function wordsOf(view: View, fontScale: number, inherited: View['props'] = {}): Word[] {
  const style = { ...inherited, ...view.props };
  if (view.type !== 'RCTRawText') return view.children.flatMap((child) => wordsOf(child, fontScale, style));

  const growth = style.allowFontScaling === false ? 1 : Math.min(fontScale, style.maxFontSizeMultiplier || Infinity);
  const font = fontNamed(style.fontFamily);
  const scale = ((style.fontSize ?? 14) * growth) / font.unitsPerEm;
  const lineHeight = style.lineHeight ? style.lineHeight * growth : (font.ascent - font.descent) * scale;
  return String(style.text)
    .split(BREAKS)
    .map((text) => {
      const bare = text.replace(/[ \n]+$/, '');
      const run = shape(style.fontFamily, bare);
      const width = run.advanceWidth * scale;
      const advance = width + (text.length - bare.length) * shape(style.fontFamily, ' ').advanceWidth * scale;
      return { text, font, run, scale, color: style.color, width, advance, lineHeight };
    });
}

/** A word that is wider than `room` keeps one line here. A phone would split it, and the layout check reports that. */
export function linesOf(words: Word[], room: number): Line[] {
  const lines: Line[] = [];
  let x = Infinity;
  for (const word of words) {
    if (x === Infinity || (word.width > 0 && x + word.width > room + 0.01)) {
      lines.push({ words: [], width: 0, height: 0 });
      x = 0;
    }
    const line = lines[lines.length - 1];
    line.words.push({ x, word });
    if (word.width > 0) line.width = x + word.width;
    line.height = Math.max(line.height, word.lineHeight);
    x = word.text.endsWith('\n') ? Infinity : x + word.advance;
  }
  return lines;
}

export const heightOf = (lines: Line[]): number => lines.reduce((sum, { height }) => sum + height, 0);
