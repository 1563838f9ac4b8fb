import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { OpensAtTop } from '@/components/frame/OpensAtTop';
import { Notice } from '@/components/ui/Notice';
import type { Day } from '@/lib/engine';
import { useToday } from '@/lib/store/clock';
import { useDay } from '@/lib/store/sky';
import { useWords } from '@/lib/store/words';
import { readDate } from '@/lib/text';
import { DateStepper } from './DateStepper';

/** The day that the route's `?date=` names, under a stepper; or why there is none. */
export function RouteDay({ children }: { children: (day: Day) => ReactNode }): ReactElement {
  const t = useWords();
  const today = useToday();
  const asked = String(useLocalSearchParams<{ date?: string }>().date ?? '').trim();
  const read = asked ? readDate(asked) : today;
  const date = read ?? asked;
  const { value: day, problem } = useDay(date);
  // Today has no date in its link, so that it rolls over at midnight.
  const show = (next: string): void => router.setParams({ date: next === today ? undefined : next });
  const backToToday = asked ? { label: t.app.backToToday, onPress: () => show(today) } : undefined;
  return (
    <>
      <OpensAtTop />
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
