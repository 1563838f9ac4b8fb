import type { ReactElement } from 'react';
import { ObservanceList } from '@/components/observances/ObservanceList';
import { ParanCard } from '@/components/observances/ParanCard';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { ekadashiNear, upcomingObservances } from '@/lib/calendar';
import { observanceName } from '@/lib/i18n';
import { paranClosesAt } from '@/lib/rules';
import { useCalendar } from '@/lib/store/calendar';
import { useHasPassed } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';

export function NearEkadashi({ today }: { today: string }): ReactElement | null {
  const t = useWords();
  const calendar = useCalendar();
  const occurrence = ekadashiNear(today, calendar);
  const isOver = useHasPassed(occurrence ? Math.max(...occurrence.fasts.map(paranClosesAt)) : Infinity);
  if (!occurrence || isOver) return null;
  return (
    <>
      <ParanCard title={observanceName(t, occurrence)} occurrence={occurrence} />
      <PermissionNotice />
    </>
  );
}

export function ComingUp({ today }: { today: string }): ReactElement {
  const t = useWords();
  const calendar = useCalendar();
  const occurrences = upcomingObservances(today, calendar, 3);
  return <ObservanceList title={t.calendar.upcoming} occurrences={occurrences} />;
}
