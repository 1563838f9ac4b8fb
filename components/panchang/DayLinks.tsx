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
import { keyTimeLine, observanceName, time } from '@/lib/i18n';
import { keyTimesOf, seasonsOn } from '@/lib/rules';
import { useCalendar } from '@/lib/store/calendar';
import { useHasPassed, useToday } from '@/lib/store/clock';
import { observanceRoute } from '@/lib/store/routes';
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

/** The day's observances and seasons. Before sunrise, now belongs to the page before, so it leads there too. */
export function DayLinks({ day }: { day: SolarDay }): ReactElement | null {
  const t = useWords();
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
          <LinkRow
            key={occurrence.id}
            title={observanceName(t, occurrence)}
            // An eclipse's times are on its own card, just below.
            details={
              occurrence.eclipse
                ? []
                : keyTimesOf(occurrence, calendar.place).map((each) => keyTimeLine(t, each, day.date))
            }
            badge={<TypeChip type={occurrence.type} />}
            onPress={() => openRoute(observanceRoute(occurrence))}
          />
        ))}
        {seasons.map((season) => (
          <SeasonRow key={season.kind} season={season} />
        ))}
      </View>
    </Card>
  );
}
