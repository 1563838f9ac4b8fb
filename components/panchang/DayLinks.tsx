import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { goIfInRange } from '@/components/day/in-range';
import { openRoute } from '@/components/frame/navigation';
import { TypeChip } from '@/components/observances/ObservanceList';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { observancesOn } from '@/lib/calendar';
import { addDays, type SolarDay } from '@/lib/engine';
import { keyTimeLine, keyTimeNotes, observanceName, time } from '@/lib/i18n';
import { keyTimesOf, type Occurrence, overlapsOfPrescribed, seasonsOn } from '@/lib/rules';
import { useCalendar } from '@/lib/store/calendar';
import { useHasPassed, useToday } from '@/lib/store/clock';
import { observanceRoute } from '@/lib/store/routes';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';
import { SeasonRow } from './SeasonRow';

function LastNightRow({ day }: { day: SolarDay }): ReactElement {
  const t = useWords();
  return (
    <LinkRow
      title={t.panchang.lastNight(t.dates.weekdays[(day.weekday + 6) % 7])}
      details={[t.panchang.lastNightRuns(time(t, day.sunrise))]}
      onPress={() => goIfInRange(addDays(day.date, -1), (date) => router.setParams({ date }))}
    />
  );
}

/** The page gives the date, and an eclipse's own card gives its times. */
function DayObservanceRow({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const t = useWords();
  const place = useLocation();
  const { date, eclipse, type, run } = occurrence;
  const details = (eclipse ? [] : keyTimesOf(occurrence, place)).flatMap((keyTime) => [
    keyTimeLine(t, keyTime, date),
    ...keyTimeNotes(t, keyTime, overlapsOfPrescribed(keyTime, place), date),
  ]);
  return (
    <LinkRow
      title={observanceName(t, occurrence)}
      details={details}
      badge={<TypeChip type={type} run={run} />}
      onPress={() => openRoute(observanceRoute(occurrence))}
    />
  );
}

/** The day's observances and seasons. Before sunrise, now belongs to the page before, so it leads there too. */
export function DayLinks({ day }: { day: SolarDay }): ReactElement | null {
  const calendar = useCalendar();
  const isToday = useToday() === day.date;
  const isLastNight = !useHasPassed(day.sunrise) && isToday;
  const occurrences = observancesOn(day.date, calendar);
  const seasons = seasonsOn(day.date, calendar.place);
  if (occurrences.length + seasons.length === 0 && !isLastNight) return null;
  return (
    <Card>
      {/* The first row's rule hides under the card's border. */}
      <View className="-mt-px">
        {isLastNight && <LastNightRow day={day} />}
        {occurrences.map((occurrence) => (
          <DayObservanceRow key={occurrence.id} occurrence={occurrence} />
        ))}
        {seasons.map((season) => (
          <SeasonRow key={season.kind} season={season} />
        ))}
      </View>
    </Card>
  );
}
