import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { LinkRow } from '@/components/ui/LinkRow';
import { runOf } from '@/lib/calendar';
import { observanceName, relativeDate, runDayNote } from '@/lib/i18n';
import type { Occurrence, Run } from '@/lib/rules';
import { useCalendar } from '@/lib/store/calendar';
import { useToday } from '@/lib/store/clock';
import { observanceRoute } from '@/lib/store/routes';
import { useWords } from '@/lib/store/words';

/** Every day of Diwali, Navratri or Pitru Paksha. Another day takes this page's place, so one Back leaves them all. */
export function RunDays({
  occurrence,
  run,
}: {
  occurrence: Occurrence;
  run: Exclude<Run, 'chhath' | 'chaiti-chhath'>;
}): ReactElement {
  const t = useWords();
  const today = useToday();
  const calendar = useCalendar();
  return (
    <Card title={t.calendar.runs[run]}>
      {runOf(occurrence, calendar).map((day) => (
        <LinkRow
          key={day.id}
          title={observanceName(t, day)}
          details={[[relativeDate(t, day.date, today), runDayNote(t, day)].filter(Boolean).join(' · ')]}
          badge={day.id === occurrence.id && <Chip label={t.calendar.thisPage} tone="brand" />}
          onPress={() => router.replace(observanceRoute(day))}
        />
      ))}
    </Card>
  );
}
