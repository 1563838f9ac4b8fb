import { type ReactElement, useDeferredValue } from 'react';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { type Calendar, monthStart, upcomingObservances } from '@/lib/calendar';
import { monthAndYear } from '@/lib/i18n';
import { lastDateOf, type Occurrence } from '@/lib/rules';
import { useCalendar } from '@/lib/store/calendar';
import { useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';
import { type Filter, FILTERS } from './filters';
import { FoldedRows } from './FoldedRows';

const FEWEST_UPCOMING = 8;

/** What is left of this month, filled up from the months after it when that is little. */
function upcomingFrom(today: string, inMonth: Occurrence[], calendar: Calendar, filter: Filter): Occurrence[] {
  const rest = inMonth.filter((occurrence) => lastDateOf(occurrence) >= today);
  const lacking = FEWEST_UPCOMING - rest.length;
  if (lacking <= 0) return rest;
  const from = monthStart(today, 1);
  return [
    ...rest,
    ...upcomingObservances(from, calendar, lacking, (each) => each.date >= from && FILTERS[filter](each)),
  ];
}

function List({ title, occurrences }: { title: string; occurrences: Occurrence[] }): ReactElement {
  const t = useWords();
  return (
    <Card title={title}>
      <FoldedRows title={title} occurrences={occurrences} />
      {occurrences.length === 0 && (
        <Text tone="quiet" className="p-4">
          {t.monthView.nothingInMonth}
        </Text>
      )}
    </Card>
  );
}

type Props = { month: string; occurrences: Occurrence[]; filter: Filter };

/** The whole of a month. The present one leads with what is coming up, and its past days follow. */
export function MonthList(props: Props): ReactElement {
  // The grid answers a tap first, and quick steps skip the lists between.
  const { month, occurrences, filter } = useDeferredValue(props);
  const t = useWords();
  const today = useToday();
  const calendar = useCalendar();
  const isThisMonth = month === monthStart(today);
  const earlier = isThisMonth ? occurrences.filter((occurrence) => lastDateOf(occurrence) < today) : [];
  return (
    <>
      <List
        title={isThisMonth ? t.calendar.upcoming : monthAndYear(t, month)}
        occurrences={isThisMonth ? upcomingFrom(today, occurrences, calendar, filter) : occurrences}
      />
      {earlier.length > 0 && <List title={t.monthView.earlier} occurrences={earlier} />}
    </>
  );
}
