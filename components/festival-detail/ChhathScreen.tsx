import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PlacePage } from '@/components/day/PlacePage';
import { goBack } from '@/components/frame/navigation';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Notice } from '@/components/ui/Notice';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { type ChhathDay, chhathIn, isCovered, nextChhathYear } from '@/lib/calendar';
import { attempt, checkDate, makeDate, type PanchangErrorCode } from '@/lib/engine';
import { longDate, observanceDescription, time } from '@/lib/i18n';
import { useCalendar } from '@/lib/store/calendar';
import { useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';

function ChhathCard({ day: { step, date, keyTime, occurrence } }: { day: ChhathDay }): ReactElement {
  const t = useWords();
  return (
    <Card title={`${t.chhath.day(step)} · ${t.chhath.steps[step - 1]}`}>
      <View className="gap-1 p-4">
        <Text strong>{longDate(t, date)}</Text>
        <Text tone="quiet">{observanceDescription(t, occurrence)}</Text>
      </View>
      {step > 2 && keyTime !== null && (
        <FactRow label={step === 3 ? t.panchang.sunset : t.panchang.sunrise} value={time(t, keyTime, date)} />
      )}
    </Card>
  );
}

const problemWith = (year: number): PanchangErrorCode | undefined =>
  attempt(() => checkDate(makeDate(year, 1, 1))).problem;

export function ChhathScreen(): ReactElement {
  const t = useWords();
  const today = useToday();
  const calendar = useCalendar();
  const asked = String(useLocalSearchParams<{ year?: string }>().year ?? '').trim();
  const year = asked ? Number(asked) : nextChhathYear(today, calendar);
  const problem = problemWith(year);
  const hasData = !problem && isCovered(makeDate(year, 1, 1), today);
  const days = hasData ? chhathIn(year, calendar) : [];
  const stepTo = (next: number): (() => void) | undefined =>
    problemWith(next) ? undefined : () => router.setParams({ year: next });
  const reset = asked ? { label: t.chhath.next, onPress: () => router.setParams({ year: undefined }) } : undefined;

  return (
    <PlacePage title={t.calendar.chhath} onBack={goBack}>
      {!problem && (
        <Stepper
          previous={{ label: t.dates.previousYear, onPress: stepTo(year - 1) }}
          next={{ label: t.dates.nextYear, onPress: stepTo(year + 1) }}
        >
          <Text strong>{year}</Text>
        </Stepper>
      )}
      {!hasData && (
        <Notice
          isProblem={!!problem}
          message={problem ? t.app.problems[problem] : t.calendar.notCovered}
          action={reset}
        />
      )}
      {days.map((day) => (
        <ChhathCard key={day.step} day={day} />
      ))}
    </PlacePage>
  );
}
