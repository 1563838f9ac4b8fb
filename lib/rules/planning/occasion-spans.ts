// The hours of one day in which its nakshatra, tithi, yog and karan all suit an occasion.
import {
  type Day,
  type DayElement,
  dayNumberOf,
  type Element,
  HOUR,
  istInstantOf,
  MINUTE,
  type Place,
  type Span,
} from '@/lib/engine';
import { lengthOf, overlaps, shared } from '../spans';
import { isNearIndia } from '../today';
import type { Obstacle } from './obstacles';
import { allows, LIMBS, type OccasionRule } from './occasions';

const elementsOf = (atSunrise: DayElement): Element[] => [atSunrise, ...atSunrise.following];

/** The parts of the day whose element passes a test, with neighbours joined. */
function partsWhere(day: Day, atSunrise: DayElement, passes: (index: number) => boolean): Span[] {
  const parts: Span[] = [];
  let start = day.sunrise;
  for (const { index, endsAt } of elementsOf(atSunrise)) {
    const end = Math.min(endsAt, day.nextSunrise);
    const last = parts[parts.length - 1];
    if (passes(index) && last?.end === start) last.end = end;
    else if (passes(index)) parts.push({ start, end });
    start = end;
  }
  return parts;
}

/** The values that a limb takes during some spans of its day. */
export const indicesDuring = (day: Day, atSunrise: DayElement, spans: Span[]): number[] =>
  elementsOf(atSunrise)
    .map(({ index }) => index)
    .filter((index) =>
      partsWhere(day, atSunrise, (each) => each === index).some((part) =>
        spans.some((span) => lengthOf(shared(part, span)) >= MINUTE),
      ),
    );

function hourLongSpans(rule: OccasionRule, day: Day): Span[] {
  let spans: Span[] = [{ start: day.sunrise, end: day.nextSunrise }];
  for (const limb of LIMBS) {
    if (!rule[limb] || spans.length === 0) continue;
    const parts = partsWhere(day, day[limb], (index) => allows(rule[limb], index));
    spans = spans.flatMap((span) => parts.filter((part) => overlaps(part, span)).map((part) => shared(part, span)));
  }
  return spans.filter((span) => lengthOf(span) >= HOUR);
}

/** Far from India an IST hour says nothing of the evening, so the place's solar time stands in for it. */
function latestOpening({ opensBefore }: OccasionRule, day: Day, place: Place): number {
  if (!opensBefore) return Infinity;
  const dayNumber = dayNumberOf(day.date);
  const noon = isNearIndia(place) ? istInstantOf(dayNumber, '12:00') : (day.sunrise + day.sunset) / 2;
  return noon + istInstantOf(dayNumber, opensBefore) - istInstantOf(dayNumber, '12:00');
}

export function spansOf(rule: OccasionRule, day: Day, place: Place): Span[] {
  const latest = latestOpening(rule, day, place);
  return hourLongSpans(rule, day).filter(({ start }) => start < latest);
}

/** Why `spansOf` gives nothing. It is empty if there are spans. */
export function limbObstacles(rule: OccasionRule, day: Day, place: Place): Obstacle[] {
  if (spansOf(rule, day, place).length > 0) return [];
  if (hourLongSpans(rule, day).length > 0) return [{ kind: 'opens-late' }];
  const failing = LIMBS.flatMap((limb): Obstacle[] => {
    const parts = partsWhere(day, day[limb], (index) => allows(rule[limb], index));
    if (parts.some((part) => lengthOf(part) >= HOUR)) return [];
    const indices = elementsOf(day[limb]).map(({ index }) => index);
    return [{ kind: 'limb', limb, indices: indices.filter((index) => !allows(rule[limb], index)) }];
  });
  return failing.length > 0 ? failing : [{ kind: 'under-an-hour' }];
}
