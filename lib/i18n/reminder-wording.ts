import { istDateAt } from '@/lib/engine';
import {
  type Bell,
  type CallToOpen,
  type Candidate,
  isGhatBell,
  isWeekAhead,
  type ReminderContent,
} from '@/lib/reminders';
import { nearestMinute, shared } from '@/lib/rules';
import type { Words } from './catalogue';
import { shortDate, time, timeRange } from './date-time';
import { fullWindowName, stretchNames } from './muhurat-wording';
import { keyTimeLine, keyTimeWords, observanceName, paranLines } from './observance-wording';
import { keyTimings, tithiEnd, tithiName } from './panchang-wording';
import { cautionNote, overlapText, periodName } from './period-wording';

/** A phone may deliver late, so the text gives dates and times and never says "now". */
export type ReminderText = { title: string; facts: string[] };

type ClearBell = Extract<Bell, { kind: 'clear' }>;

/** It gives the window the ends that the lists give it, and then the part that the bell was set for. */
function clearText(t: Words, { window, listed, isInHours, moment }: ClearBell, date: string): ReminderText {
  if (!listed) return { title: t.reminders.bellFor(time(t, moment)), facts: [timeRange(t, window, date)] };
  const range = timeRange(t, listed, date);
  const ownRange = timeRange(t, shared(listed, window), date);
  const isAtStart = nearestMinute(listed.start) === moment;
  return {
    title: (isAtStart ? t.reminders.startsAt : t.reminders.openAt)(t.muhurat.clearWindow, time(t, moment)),
    facts: [
      range,
      ...(isInHours && ownRange !== range ? [t.muhurat.find.part.chosenHours(ownRange)] : []),
      stretchNames(t, listed),
      cautionNote(t, listed, date) ?? '',
    ],
  };
}

function subjectText(t: Words, bell: Bell, date: string): ReminderText {
  if (bell.kind === 'clear') return clearText(t, bell, date);
  const { startsAt, leaveForGhat } = t.reminders;
  const start = time(t, bell.window.start);
  if (bell.kind === 'puja') {
    const [label] = keyTimeWords(t, bell.window, date);
    const line = keyTimeLine(t, bell.window, date);
    const name = observanceName(t, bell.occurrence);
    return isGhatBell(bell)
      ? { title: leaveForGhat(label), facts: [line, shortDate(t, bell.occurrence.date)] }
      : { title: `${name}: ${line}`, facts: [shortDate(t, bell.occurrence.date)] };
  }
  const range = timeRange(t, bell.window, date);
  return bell.kind === 'row'
    ? {
        title: startsAt(fullWindowName(t, bell.window.name), start),
        facts: [range, t.muhurat.qualities[bell.window.quality]],
      }
    : { title: startsAt(periodName(t, bell.window.kind), start), facts: [range] };
}

export function bellText(t: Words, bell: Bell): ReminderText {
  const date = istDateAt(bell.moment);
  const { title, facts } = subjectText(t, bell, date);
  return { title, facts: [...facts.filter(Boolean), ...bell.overlaps.map((overlap) => overlapText(t, overlap, date))] };
}

/** What a list calls it. A daily notice's own title says "Today", which is true only when it rings. */
export function reminderName(t: Words, candidate: Candidate): string {
  if (candidate.type === 'muhurat') return bellText(t, candidate.bell).title;
  if (!('occurrence' in candidate)) return t.reminders.types[candidate.type][0];
  const name = observanceName(t, candidate.occurrence);
  if (candidate.type === 'paran') return `${t.ekadashi.paran}: ${name}`;
  return isWeekAhead(candidate) ? t.reminders.inAWeek(name) : name;
}

export function reminderText(t: Words, content: ReminderContent): ReminderText {
  if ('day' in content) {
    const { day, rahukaal } = content;
    const label = `${content.type === 'tomorrow' ? t.dates.tomorrow : t.dates.today}, ${shortDate(t, day.date)}`;
    const timings = Object.values(keyTimings(t, day, rahukaal)).map((fact) => fact.join(' '));
    const facts = [`${t.panchang.tithi} ${tithiEnd(t, day)}`, ...timings];
    return { title: `${label}: ${tithiName(t, day.tithi.index)}`, facts };
  }
  if (content.type === 'muhurat') return bellText(t, content.bell);
  const title = reminderName(t, content);
  if (content.type === 'paran') {
    return { title, facts: [...paranLines(t, content.fast), shortDate(t, content.fast.paranDate)] };
  }
  const { date, tithi } = content.occurrence;
  const times = content.keyTimes.map((keyTime) => keyTimeLine(t, keyTime, date));
  if (times.length === 0 && tithi) times.push(`${t.panchang.tithi} ${timeRange(t, tithi, date)}`);
  return { title, facts: [shortDate(t, date), ...times] };
}

export function callText(t: Words, { waiting }: CallToOpen): ReminderText {
  const { call, keepOpening } = t.reminders;
  return { title: call.title, facts: [waiting ? call.toRing(reminderName(t, waiting)) : keepOpening] };
}
