import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { goIfInRange } from '@/components/day/in-range';
import { PlacePage } from '@/components/day/PlacePage';
import { goBack } from '@/components/frame/navigation';
import { usePageScroll } from '@/components/frame/ScrollingPage';
import { ObservanceList } from '@/components/observances/ObservanceList';
import { Choices } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { isCovered, monthlyVratIn } from '@/lib/calendar';
import { attempt, checkDate, yearOf } from '@/lib/engine';
import { isPolar, lastDateOf, MONTHLY_VRATS, type MonthlyVrat } from '@/lib/rules';
import { useCalendar } from '@/lib/store/calendar';
import { useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';
import { foldText } from '@/lib/text';

/** Further down the list than this, the next one is off the first screenful. */
const ROWS_IN_VIEW = 3;

const showYear = (year: number): void => goIfInRange(`${year}-01-01`, () => router.setParams({ year }));

function VratDates({ vrat, year }: { vrat: MonthlyVrat; year: number }): ReactElement {
  const t = useWords();
  const today = useToday();
  const calendar = useCalendar();
  const occurrences = monthlyVratIn(vrat, year, calendar);
  const next = occurrences.findIndex((occurrence) => lastDateOf(occurrence) >= today);
  return (
    <>
      {isPolar(calendar.place) && <Notice message={t.calendar.polar} />}
      {next >= ROWS_IN_VIEW && <ObservanceList title={t.monthView.next} occurrences={[occurrences[next]]} />}
      {occurrences.length > 0 && (
        <ObservanceList title={t.monthView.vratYear(t.tradition.vrats[vrat], year)} occurrences={occurrences} />
      )}
    </>
  );
}

function VratYear({ vrat, asked }: { vrat: MonthlyVrat; asked: string }): ReactElement {
  const t = useWords();
  const today = useToday();
  const thisYear = yearOf(today);
  const newYear = `${asked || thisYear}-01-01`;
  const { problem } = attempt(() => checkDate(newYear));
  const toThisYear = { label: t.monthView.thisYear, onPress: () => showYear(thisYear) };
  if (problem) return <Notice isProblem message={t.app.problems[problem]} action={toThisYear} />;

  const year = yearOf(newYear);
  return (
    <>
      <Stepper
        previous={{ label: t.dates.previousYear, onPress: () => showYear(year - 1) }}
        next={{ label: t.dates.nextYear, onPress: () => showYear(year + 1) }}
      >
        <Text strong>{year}</Text>
      </Stepper>
      <Text size="secondary" tone="quiet" className="-mt-2 text-center">
        {t.tradition.vratMeanings[vrat]}
      </Text>
      {isCovered(newYear, today) ? (
        <VratDates vrat={vrat} year={year} />
      ) : (
        <Notice message={t.calendar.notCovered} action={toThisYear} />
      )}
    </>
  );
}

function VratChoice({ vrat }: { vrat: MonthlyVrat | null }): ReactElement {
  const t = useWords();
  const scroll = usePageScroll();
  const show = (next: MonthlyVrat): void => {
    router.setParams({ vrat: next });
    scroll.toTop();
  };
  return (
    <Choices
      label={t.monthView.otherVrats}
      options={MONTHLY_VRATS}
      nameOf={(each) => t.tradition.vrats[each]}
      value={vrat}
      onChange={show}
    />
  );
}

export function VratYearScreen(): ReactElement {
  const t = useWords();
  const params = useLocalSearchParams<{ vrat?: string; year?: string }>();
  const named = foldText(String(params.vrat ?? 'ekadashi'));
  const vrat = MONTHLY_VRATS.find((each) => foldText(each) === named) ?? null;
  return (
    <PlacePage title={vrat ? t.tradition.vrats[vrat] : t.monthView.yearLists} onBack={goBack}>
      {vrat ? (
        <VratYear vrat={vrat} asked={foldText(String(params.year ?? ''))} />
      ) : (
        <Notice isProblem message={t.monthView.unknownVrat} />
      )}
      <VratChoice vrat={vrat} />
    </PlacePage>
  );
}
