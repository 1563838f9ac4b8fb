import type { Calendar } from '@/lib/calendar';

const isSame = (a: Calendar, b: Calendar): boolean =>
  a.place === b.place && a.household === b.household && a.remote === b.remote && a.familyDays === b.familyDays;

/** Remembers each ref's answer until the calendar changes, as every toggle and every sync asks about the same few. */
export function perCalendar<T>(work: (ref: string, calendar: Calendar) => T): (ref: string, calendar: Calendar) => T {
  let known: { calendar: Calendar; answers: Map<string, T> } | undefined;
  return (ref, calendar) => {
    if (!known || !isSame(known.calendar, calendar)) known = { calendar, answers: new Map() };
    const { answers } = known;
    if (!answers.has(ref)) answers.set(ref, work(ref, calendar));
    return answers.get(ref) as T;
  };
}
