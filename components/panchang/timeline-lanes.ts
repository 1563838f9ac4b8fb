// Lays the day out as lanes. Positions are percentages of a track that runs from sunrise to the next sunrise.
// The track's width in pixels only decides which words fit.
import { percentAt } from '@/components/day/bar/geometry';
import { type Day, HOUR, IST_OFFSET } from '@/lib/engine';
import {
  bareTithiName,
  ELEMENT_KINDS,
  type ElementKind,
  elementName,
  moonTime,
  time,
  untilEnd,
  type Words,
} from '@/lib/i18n';
import { wholeDayOf } from '@/lib/rules';
import { emsIn } from '@/lib/text';

/** What would not fit its box is shortened or left out, since the rows beneath give every fact. */
export type Box = { left: number; width: number; name: string | null; end: string | null };

/** A rise or a set. Its time stands to its right, or to its left near the end of the track, or nowhere if crowded. */
export type Mark = { x: number; isRise: boolean; time: string; side: 'left' | 'right' | null };

export type Tick = { x: number; label: string | null };

export type Lanes = {
  ticks: Tick[];
  marks: Record<'sun' | 'moon', Mark[]>;
  boxes: Record<ElementKind, Box[]>;
};

/** Room for any time of day in either language, with its arrow. */
const TIME_WIDTH = 72;
const HOURS_PER_TICK = 3;
const HOURS_PER_LABEL = 6;
/** A label further along would leave the card. */
const LAST_LABEL_AT = 96;
const FONT_SIZE = 11;
const BOX_PADDING = 6;

export const xAt = (day: Day, instant: number): number => Math.min(100, percentAt(wholeDayOf(day), instant));

const ifItFits = (text: string, width: number): string | null =>
  emsIn(text) * FONT_SIZE + BOX_PADDING <= width ? text : null;

/** A Devanagari letter with its marks, and any that a virama joins to it, must not be cut apart. */
const SYLLABLE = /(?:.\u093c?\u094d)*.[\u0900-\u0903\u093c\u093e-\u094c]*/g;
const FEWEST_SYLLABLES = 2;

/** "Chatushpad", or "Chatu…" in a narrow box. */
function shortened(name: string, width: number): string | null {
  const syllables = name.match(SYLLABLE) ?? [];
  let fitting = ifItFits(name, width);
  for (let count = syllables.length - 1; !fitting && count >= FEWEST_SYLLABLES; count -= 1) {
    fitting = ifItFits(
      `${syllables
        .slice(0, count)
        .join('')
        .replace(/[ (]+$/, '')}…`,
      width,
    );
  }
  return fitting;
}

function boxesOf(t: Words, day: Day, trackWidth: number, kind: ElementKind): Box[] {
  return [day[kind], ...day[kind].following].map(({ index, endsAt }, i, all) => {
    const left = i === 0 ? 0 : xAt(day, all[i - 1].endsAt);
    const width = xAt(day, endsAt) - left;
    const room = (width * trackWidth) / 100;
    const name = kind === 'tithi' ? bareTithiName(t, index) : elementName(t, kind, index);
    const end = endsAt < day.nextSunrise ? ifItFits(time(t, endsAt), room) : null;
    return { left, width, name: shortened(name, room), end };
  });
}

function marksOf(t: Words, day: Day, trackWidth: number, rise: number | null, set: number | null): Mark[] {
  const crossings = [rise, set]
    .flatMap((instant, i) =>
      instant === null ? [] : [{ x: xAt(day, instant), isRise: i === 0, time: time(t, instant) }],
    )
    .sort((a, b) => a.x - b.x);
  const needed = (100 * TIME_WIDTH) / trackWidth;
  let takenUntil = 0;
  return crossings.map((crossing, i) => {
    const roomAfter = (crossings[i + 1]?.x ?? 100) - crossing.x;
    const side = roomAfter >= needed ? 'right' : crossing.x - takenUntil >= needed ? 'left' : null;
    takenUntil = crossing.x + (side === 'right' ? needed : 0);
    return { ...crossing, side };
  });
}

function ticksOf(t: Words, day: Day): Tick[] {
  const step = HOURS_PER_TICK * HOUR;
  const ticks: Tick[] = [];
  for (let ist = Math.ceil((day.sunrise + IST_OFFSET) / step) * step; ist - IST_OFFSET < day.nextSunrise; ist += step) {
    const hour = new Date(ist).getUTCHours();
    const x = xAt(day, ist - IST_OFFSET);
    const label =
      hour % HOURS_PER_LABEL === 0 && x <= LAST_LABEL_AT
        ? t.dates.clock(String(hour % 12 || 12), t.dates.periodOf(hour))
        : null;
    ticks.push({ x, label });
  }
  return ticks;
}

export const lanesOf = (t: Words, day: Day, moonset: number | null, trackWidth: number): Lanes => ({
  ticks: ticksOf(t, day),
  marks: {
    sun: marksOf(t, day, trackWidth, day.sunrise, day.sunset),
    moon: marksOf(t, day, trackWidth, day.moonrise, moonset),
  },
  boxes: Object.fromEntries(ELEMENT_KINDS.map((kind) => [kind, boxesOf(t, day, trackWidth, kind)])) as Lanes['boxes'],
});

/** The same facts, for a screen reader. */
export function spokenTimeline(t: Words, day: Day, moonset: number | null): string {
  const { panchang } = t;
  const runOf = (kind: ElementKind): string[] =>
    [day[kind], ...day[kind].following].map(
      (element) => `${elementName(t, kind, element.index)} ${untilEnd(t, element, day)}`,
    );
  return [
    `${panchang.sunrise}: ${time(t, day.sunrise, day.date)}`,
    `${panchang.sunset}: ${time(t, day.sunset, day.date)}`,
    `${panchang.moonrise}: ${moonTime(t, day.moonrise, day.date)}`,
    `${panchang.moonset}: ${moonTime(t, moonset, day.date)}`,
    ...ELEMENT_KINDS.map((kind) => `${panchang[kind]}: ${runOf(kind).join('; ')}`),
  ].join('. ');
}
