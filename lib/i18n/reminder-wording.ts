import { istDateAt, type Place } from '@/lib/engine';
import type { BellWindow, Candidate } from '@/lib/reminders';
import { keyTimeOf, type Occurrence, type Vrat } from '@/lib/rules';
import type { Words } from './catalogue';
import { dateAndTime, shortDate, time, timeRange } from './date-time';
import { fullWindowName, overlapNote, windowNames } from './muhurat-wording';
import { fastName, keyTimeWords, observanceDates, observanceName, paranWindow } from './observance-wording';
import { keyTimingLines, tithiEnd, tithiName } from './panchang-wording';

/** A phone may deliver late, so the text gives dates and times and never says "now". */
export type ReminderText = { title: string; facts: string[] };

function bellText(t: Words, window: BellWindow): ReminderText {
  const isClear = window.kind === 'clear';
  const name = isClear ? t.muhurat.clearWindow : fullWindowName(t, window.names[0]);
  return {
    title: t.reminders.startsAt(name, time(t, window.start)),
    facts: [
      timeRange(t, window, istDateAt(window.start)),
      isClear ? windowNames(t, window.names) : t.muhurat.qualities[window.quality],
      ...window.overlaps.map((overlap) => overlapNote(t, overlap)),
    ],
  };
}

const paranLine = (t: Words, fast: Vrat): string =>
  `${t.ekadashi.paran} ${shortDate(t, fast.paranDate)}, ${paranWindow(t, fast)[1]}`;

function observanceTimes(t: Words, occurrence: Occurrence, place: Place): string[] {
  const { ekadashi, tithi, sankranti, date } = occurrence;
  if (ekadashi?.householder) {
    return [
      `${t.ekadashi.householders}: ${paranLine(t, ekadashi.householder)}`,
      `${t.ekadashi.vaishnavas}: ${paranLine(t, ekadashi)}`,
    ];
  }
  if (ekadashi) return [paranLine(t, ekadashi)];
  const keyTime = keyTimeOf(occurrence, place);
  if (keyTime) return [keyTimeWords(t, keyTime, date).join(' ')];
  if (sankranti) return [`${t.calendar.sankranti} ${dateAndTime(t, sankranti)}`];
  return tithi ? [`${t.panchang.tithi} ${timeRange(t, tithi, date)}`] : [];
}

export function reminderText(t: Words, candidate: Candidate, place: Place): ReminderText {
  switch (candidate.type) {
    case 'dailyPanchang':
    case 'tomorrow': {
      const { day } = candidate;
      const label = `${candidate.type === 'tomorrow' ? t.dates.tomorrow : t.dates.today}, ${shortDate(t, day.date)}`;
      const facts = [`${t.panchang.tithi} ${tithiEnd(t, day)}`, ...keyTimingLines(t, day)];
      return { title: `${label}: ${tithiName(t, day.tithi.index)}`, facts };
    }
    case 'vrat':
    case 'festival': {
      const { occurrence } = candidate;
      const facts = [...observanceDates(t, occurrence), ...observanceTimes(t, occurrence, place)];
      return { title: observanceName(t, occurrence), facts };
    }
    case 'paran': {
      const { occurrence, fast } = candidate;
      const facts = [paranWindow(t, fast).join(' '), shortDate(t, fast.paranDate)];
      return { title: `${t.ekadashi.paran}: ${fastName(t, occurrence, fast)}`, facts };
    }
    case 'muhurat':
      return bellText(t, candidate.window);
  }
}
