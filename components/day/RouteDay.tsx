import type { ReactElement, ReactNode } from 'react';
import { useChangeParams } from '@/components/frame/navigation';
import { OpensAtTop } from '@/components/frame/OpensAtTop';
import { Notice } from '@/components/ui/Notice';
import type { Day } from '@/lib/engine';
import { useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';
import { DateStepper } from './DateStepper';
import { useRouteDay } from './use-route-day';

/** Draws the route's day under a stepper, or says why there is none. */
export function RouteDay({ children }: { children: (day: Day) => ReactNode }): ReactElement {
  const t = useWords();
  const changeParams = useChangeParams();
  const today = useToday();
  const { date, isAsked, day, problem } = useRouteDay();
  // Today has no date in its link, so that it rolls over at midnight.
  const show = (next: string): void => changeParams({ date: next === today ? undefined : next, at: undefined });
  return (
    <>
      <OpensAtTop />
      {(day || problem === 'no-sunrise') && <DateStepper date={date} onChange={show} />}
      {day ? (
        children(day)
      ) : (
        <Notice
          isProblem
          message={problem === 'ambiguous' ? t.app.ambiguousDate : t.app.problems[problem]}
          action={isAsked ? { label: t.app.backToToday, onPress: () => show(today) } : undefined}
        />
      )}
    </>
  );
}
