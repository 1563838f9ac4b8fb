import type { ReactElement } from 'react';
import { openRoute } from '@/components/frame/navigation';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { ekadashiNear, type EkadashiOccurrence } from '@/lib/calendar';
import { keyTimeLine, observanceName } from '@/lib/i18n';
import { type Fast, type Occurrence, paranClosesAt, paranTimeOf, splitByFast, stageOfFast } from '@/lib/rules';
import { useCalendar } from '@/lib/store/calendar';
import { useClock, useHasPassed } from '@/lib/store/clock';
import { useHousehold } from '@/lib/store/household';
import { observanceRoute } from '@/lib/store/routes';
import { useWords } from '@/lib/store/words';
import { EkadashiCard } from './EkadashiCard';

function useNearEkadashi(today: string): EkadashiOccurrence | undefined {
  const calendar = useCalendar();
  const { vratsKept } = useHousehold();
  return vratsKept.includes('ekadashi') ? ekadashiNear(today, calendar) : undefined;
}

function FastRow({ day, fast, today }: { day: Occurrence; fast: Fast; today: string }): ReactElement | null {
  const t = useWords();
  const stage = useClock(({ now }) => stageOfFast(fast, now));
  if (!stage) return null;
  const whose = day.whose ? ` (${t.tradition.names[day.whose]})` : '';
  return (
    <Card>
      <LinkRow
        isFirst
        title={t.ekadashi[stage] + whose}
        details={[keyTimeLine(t, paranTimeOf(fast), today)]}
        onPress={() => openRoute(observanceRoute(day))}
      />
    </Card>
  );
}

/** One row for a fast, from its sunrise until its Paran closes. */
export function FastInProgress({ today }: { today: string }): ReactElement | null {
  const occurrence = useNearEkadashi(today);
  if (!occurrence) return null;
  const days = splitByFast(occurrence);
  return (
    <>
      {occurrence.fasts.map((fast, i) => (
        <FastRow key={fast.tradition} day={days[i]} fast={fast} today={today} />
      ))}
    </>
  );
}

/** The card of an Ekadashi, from a few days before it until its last Paran closes. */
export function NearEkadashi({ today }: { today: string }): ReactElement | null {
  const t = useWords();
  const occurrence = useNearEkadashi(today);
  const isOver = useHasPassed(Math.max(...(occurrence?.fasts.map(paranClosesAt) ?? [])));
  if (!occurrence || isOver) return null;
  return (
    <>
      <EkadashiCard title={observanceName(t, occurrence)} occurrence={occurrence} />
      <PermissionNotice />
    </>
  );
}
