import { type ReactElement, useState } from 'react';
import { DateTitle } from '@/components/day/DateStepper';
import { goIfInRange } from '@/components/day/in-range';
import { PlacePage } from '@/components/day/PlacePage';
import { Choices } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { isCovered, monthStart, observancesBetween, rangeOfMonth } from '@/lib/calendar';
import { wallMonthOf } from '@/lib/calendar/wall-month';
import { yearOf } from '@/lib/engine';
import { monthAndYear, monthName } from '@/lib/i18n';
import { isPolar, type Occurrence, splitByFast } from '@/lib/rules';
import { useCalendar } from '@/lib/store/calendar';
import { useToday } from '@/lib/store/clock';
import { useHousehold } from '@/lib/store/household';
import { useWords } from '@/lib/store/words';
import { DaySummary } from './DaySummary';
import { type Filter, FILTER_NAMES, FILTERS } from './filters';
import { MonthGrid } from './MonthGrid';
import { SearchAndFamily, YearLinks } from './MonthLinks';
import { MonthList } from './MonthList';

/** Beyond coverage there are no vrats or festivals, but family days still come round. */
function useObservancesIn(month: string, hasData: boolean): Occurrence[] {
  const all = observancesBetween(rangeOfMonth(month), useCalendar());
  return hasData ? all : all.filter(({ family }) => family);
}

/** A null month follows today. */
type Position = { month: string | null; selected: string | null };
const HOME: Position = { month: null, selected: null };

export function FestivalsScreen(): ReactElement {
  const t = useWords();
  const today = useToday();
  const { place } = useCalendar();
  const system = useHousehold().months;
  const [filter, setFilter] = useState<Filter>('all');
  const [{ month: chosenMonth, selected }, setPosition] = useState(HOME);
  const month = chosenMonth ?? monthStart(today);
  const isThisMonth = month === monthStart(today);
  const hasData = isCovered(month, today);
  const { days, lunarMonths } = wallMonthOf(month, place, system);
  const occurrences = useObservancesIn(month, hasData).filter(FILTERS[filter]);

  const pick = (date: string): void => setPosition({ month: monthStart(date), selected: date });
  const toggle = (date: string): void =>
    setPosition((was) => ({ month: monthStart(date), selected: was.selected === date ? null : date }));
  const step = (months: number): void =>
    goIfInRange(monthStart(month, months), (next) => setPosition({ month: next, selected: null }));

  return (
    <PlacePage title={t.app.tabs.festivals}>
      <SearchAndFamily />
      <Stepper
        previous={{ label: t.dates.previousMonth, onPress: () => step(-1) }}
        next={{ label: t.dates.nextMonth, onPress: () => step(1) }}
        home={{ label: t.app.backToToday, onPress: isThisMonth ? undefined : () => setPosition(HOME) }}
      >
        <DateTitle title={monthAndYear(t, month)} date={selected ?? month} onChange={pick} />
      </Stepper>
      <Text size="secondary" tone="brand" strong className="pointer-events-none -mb-1 -mt-4 self-center text-center">
        {lunarMonths.map((lunar) => monthName(t, lunar, system)).join(' – ')}
      </Text>
      {!hasData && <Notice message={t.calendar.notCovered} />}
      <MonthGrid days={days} occurrences={occurrences} selected={selected} onSelect={toggle} />
      {selected && (
        <DaySummary
          key={selected}
          date={selected}
          occurrences={occurrences.flatMap(splitByFast).filter(({ date }) => date === selected)}
          whenEmpty={hasData ? t.monthView[filter === 'all' ? 'nothingOnDay' : 'nothingOfKind'] : undefined}
        />
      )}
      <Choices
        hidesLabel
        label={t.calendar.show}
        options={FILTER_NAMES}
        nameOf={(each) => t.calendar.filters[each]}
        value={filter}
        onChange={setFilter}
      />
      {isPolar(place) && <Notice message={t.calendar.polar} />}
      {(hasData || occurrences.length > 0) && <MonthList month={month} occurrences={occurrences} filter={filter} />}
      <YearLinks year={yearOf(month)} isThisMonth={isThisMonth} />
    </PlacePage>
  );
}
