import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { goIfInRange } from '@/components/day/in-range';
import { PlacePage } from '@/components/day/PlacePage';
import { goBack, useChangeParams } from '@/components/frame/navigation';
import { Choices } from '@/components/ui/Choices';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { CHHATH_SEASONS, chhathIn, isCovered, nearChhathSeason, nextChhathYear } from '@/lib/calendar';
import { attempt, checkDate, makeDate } from '@/lib/engine';
import { useCalendar } from '@/lib/store/calendar';
import { useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';
import { foldText } from '@/lib/text';
import { ChhathDays } from './ChhathDays';

const stepTo = (year: number, season: string): void =>
  goIfInRange(makeDate(year, 1, 1), () => router.setParams({ year, season }));

export function ChhathScreen(): ReactElement {
  const t = useWords();
  const today = useToday();
  const changeParams = useChangeParams();
  const calendar = useCalendar();
  const params = useLocalSearchParams<{ year?: string; season?: string }>();
  const askedYear = String(params.year ?? '').trim();
  const season =
    CHHATH_SEASONS.find((each) => each === foldText(String(params.season))) ??
    (askedYear ? 'kartik' : nearChhathSeason(today, calendar));
  const year = askedYear ? Number(foldText(askedYear)) : nextChhathYear(today, calendar, season);
  const { problem } = attempt(() => checkDate(makeDate(year, 1, 1)));
  const hasData = !problem && isCovered(makeDate(year, 1, 1), today);
  const reset = askedYear ? { label: t.chhath.next, onPress: () => changeParams({ year: undefined }) } : undefined;

  return (
    <PlacePage title={t.calendar.chhath} onBack={goBack}>
      {!problem && (
        <>
          <Stepper
            previous={{ label: t.dates.previousYear, onPress: () => stepTo(year - 1, season) }}
            next={{ label: t.dates.nextYear, onPress: () => stepTo(year + 1, season) }}
          >
            <Text strong>{year}</Text>
          </Stepper>
          <Choices
            hidesLabel
            label={t.chhath.season}
            options={CHHATH_SEASONS}
            nameOf={(each) => t.chhath.seasons[each]}
            value={season}
            onChange={(each) => router.setParams({ season: each })}
          />
        </>
      )}
      {hasData ? (
        <ChhathDays days={chhathIn(year, calendar, season)} />
      ) : (
        <Notice
          isProblem={!!problem}
          message={problem ? t.app.problems[problem] : t.calendar.notCovered}
          action={reset}
        />
      )}
    </PlacePage>
  );
}
