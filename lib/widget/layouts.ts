// Which lines the widget shows, from its largest size to its smallest.
import type { Box, Layout, Paragraph } from './fit-text';
import type { DaySnapshot, Snapshot } from './snapshot';

/** In dp. A narrower widget is the small one, however tall it is. */
const NARROWEST_MEDIUM = 180;
const LOWEST_LARGE = 180;

/** How far a layout may shrink before the next is tried. The last must always fit. */
const [EASY, LEGIBLE, LAST_RESORT] = [0.9, 0.75, 0.1];

const layout = (leastScale: number, ...paragraphs: Paragraph[]): Layout => ({
  leastScale,
  paragraphs: paragraphs.filter(({ parts }) => parts.length > 0),
});

function dayLayouts(day: DaySnapshot, updated: Paragraph, { width, height }: Box): Layout[] {
  const date: Paragraph = { parts: [day.date, day.place], joiner: ' · ', size: 12, color: 'quiet' };
  const tithi: Paragraph = { parts: [day.tithi], size: 16, color: 'brand', isStrong: true, isProse: true };
  const tithiEnd: Paragraph = { parts: [day.tithiEnd], size: 12, color: 'quiet' };
  const observances: Paragraph = { parts: day.observances, joiner: ', ', size: 13, color: 'active', isProse: true };
  const keyTimes = day.keyTimes.map((parts): Paragraph => ({ parts, size: 13, color: 'active', isStrong: true }));
  const rahukaal: Paragraph = { parts: day.rahukaal, size: 13, color: 'ashubh', isStrong: true };
  const nextClear: Paragraph = { parts: day.nextClear, size: 13, color: 'shubh', isStrong: true };
  const caution: Paragraph = { parts: day.caution?.split(' · ') ?? [], joiner: ' · ', size: 12, color: 'quiet' };
  const sunTimes = [day.sunrise.join(' '), day.sunset.join(' ')];
  const sun: Paragraph = { parts: sunTimes, joiner: ' · ', size: 12, color: 'text' };

  const small = [layout(LAST_RESORT, tithi, rahukaal, updated)];
  const medium = [
    layout(LEGIBLE, date, tithi, observances, ...keyTimes, rahukaal, updated),
    layout(LEGIBLE, date, tithi, observances, rahukaal, updated),
  ];
  const large = [
    layout(EASY, date, tithi, tithiEnd, observances, ...keyTimes, rahukaal, nextClear, caution, sun, updated),
    layout(LEGIBLE, date, tithi, observances, ...keyTimes, rahukaal, nextClear, caution, sun, updated),
  ];
  if (width < NARROWEST_MEDIUM) return small;
  return [...(height < LOWEST_LARGE ? [] : large), ...medium, ...small];
}

export function layoutsOf(snapshot: Snapshot, box: Box): Layout[] {
  const updated: Paragraph = { parts: [snapshot.updated], size: 10, color: 'quiet' };
  if ('day' in snapshot) return dayLayouts(snapshot.day, updated, box);
  return [layout(LAST_RESORT, { parts: [snapshot.message], size: 13, color: 'text', isProse: true }, updated)];
}
