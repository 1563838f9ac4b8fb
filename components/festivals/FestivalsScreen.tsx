import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';
import { DateTitle } from '@/components/day/DateStepper';
import { PlacePage } from '@/components/day/PlacePage';
import { openRoute } from '@/components/frame/navigation';
import { ObservanceList } from '@/components/observances/ObservanceList';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { isCovered, monthStart, observancesBetween, rangeOfMonth, upcomingObservances } from '@/lib/calendar';
import { FIRST_DATE, LAST_DATE } from '@/lib/engine';
import { longDate, monthAndYear } from '@/lib/i18n';
import { fallsIn, isPolar, type Occurrence } from '@/lib/rules';
import { useCalendar } from '@/lib/store/calendar';
import { useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';
import { Dot, MonthGrid } from './MonthGrid';

const FILTERS = {
  all: (): boolean => true,
  vrat: ({ type }: Occurrence): boolean => type === 'vrat',
  festival: ({ type }: Occurrence): boolean => type !== 'vrat',
};
type Filter = keyof typeof FILTERS;

const UPCOMING_COUNT = 10;

function Upcoming({ filter }: { filter: Filter }): ReactElement {
  const t = useWords();
  const today = useToday();
  const calendar = useCalendar();
  const occurrences = upcomingObservances(today, calendar, UPCOMING_COUNT, FILTERS[filter]);
  return <ObservanceList title={t.calendar.upcoming} occurrences={occurrences} />;
}

function DotKey(): ReactElement {
  const t = useWords();
  return (
    <View aria-hidden className="-mt-1 flex-row justify-center gap-4">
      {(['vrat', 'festival'] as const).map((type) => (
        <View key={type} className="flex-row items-center gap-1.5">
          <Dot isVrat={type === 'vrat'} />
          <Text size="caption" tone="quiet">
            {t.calendar.types[type]}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** A null month follows today. */
type Position = { month: string | null; selected: string | null };

export function FestivalsScreen(): ReactElement {
  const t = useWords();
  const today = useToday();
  const calendar = useCalendar();
  const [filter, setFilter] = useState<Filter>('all');
  const [position, setPosition] = useState<Position>({ month: null, selected: null });
  const { selected } = position;
  const month = position.month ?? monthStart(today);
  const isThisMonth = month === monthStart(today);
  const hasData = isCovered(month, today);

  const occurrences = hasData ? observancesBetween(rangeOfMonth(month), calendar).filter(FILTERS[filter]) : [];
  const select = useCallback(
    (date: string) =>
      setPosition((was) => ({ month: monthStart(date), selected: was.selected === date ? null : date })),
    [],
  );
  const stepTo = (next: string): (() => void) | undefined =>
    next >= FIRST_DATE && next <= LAST_DATE ? () => setPosition({ month: next, selected: null }) : undefined;

  function list(): ReactElement {
    if (!hasData) return <Notice message={t.calendar.notCovered} />;
    if (selected) {
      const onDay = occurrences.filter((occurrence) => fallsIn(occurrence, { from: selected, to: selected }));
      return <ObservanceList title={longDate(t, selected)} occurrences={onDay} />;
    }
    return isThisMonth ? (
      <Upcoming filter={filter} />
    ) : (
      <ObservanceList title={monthAndYear(t, month)} occurrences={occurrences} />
    );
  }

  return (
    <PlacePage title={t.app.tabs.festivals}>
      <Stepper
        previous={{ label: t.dates.previousMonth, onPress: stepTo(monthStart(month, -1)) }}
        next={{ label: t.dates.nextMonth, onPress: stepTo(monthStart(month, 1)) }}
        home={{
          label: t.app.backToToday,
          onPress: isThisMonth && !selected ? undefined : () => setPosition({ month: null, selected: null }),
        }}
      >
        <DateTitle title={monthAndYear(t, month)} date={selected ?? month} onChange={select} />
      </Stepper>
      <MonthGrid month={month} occurrences={occurrences} selected={selected} onSelect={select} />
      <DotKey />
      <Choices
        hidesLabel
        label={t.calendar.show}
        options={Object.keys(FILTERS) as Filter[]}
        nameOf={(each) => t.calendar.filters[each]}
        value={filter}
        onChange={setFilter}
      />
      {isPolar(calendar.place) && <Notice message={t.calendar.polar} />}
      {list()}
      <Card>
        <LinkRow
          isFirst
          title={t.calendar.chhath}
          details={[t.calendar.chhathHint]}
          onPress={() => openRoute('/chhath')}
        />
      </Card>
    </PlacePage>
  );
}
