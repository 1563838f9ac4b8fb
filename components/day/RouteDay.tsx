import { type ReactElement, type ReactNode, useCallback } from 'react';
import { Notice } from '@/components/ui/Notice';
import type { Day } from '@/lib/engine';
import { readDate } from '@/lib/rules';
import { useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/settings';
import { useDay } from '@/lib/store/sky';
import { DateStepper } from './DateStepper';
import { useRouteDate } from './use-route-date';

/** The day that the route's `?date=` names, under a stepper; or why there is none. */
export function RouteDay({ children }: { children: (day: Day) => ReactNode }): ReactElement {
  const t = useWords();
  const today = useToday();
  const [asked, ask] = useRouteDate();
  const read = asked ? readDate(asked) : today;
  const date = read ?? asked;
  const { value: day, problem } = useDay(date);
  // Today has no date in its link, so that it rolls over at midnight.
  const show = useCallback((next: string) => ask(next === today ? '' : next), [ask, today]);
  const backToToday = asked ? { label: t.app.backToToday, onPress: () => show(today) } : undefined;
  return (
    <>
      {(day || problem === 'no-sunrise') && <DateStepper date={date} onChange={show} />}
      {day ? (
        children(day)
      ) : (
        <Notice
          isProblem
          message={read === 'ambiguous' ? t.app.ambiguousDate : t.app.problems[problem]}
          action={backToToday}
        />
      )}
    </>
  );
}
