import type { ReactElement } from 'react';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { ekadashiNear } from '@/lib/calendar';
import { observanceName } from '@/lib/i18n';
import { paranClosesAt } from '@/lib/rules';
import { useCalendar } from '@/lib/store/calendar';
import { useHasPassed } from '@/lib/store/clock';
import { useHousehold } from '@/lib/store/household';
import { useWords } from '@/lib/store/words';
import { EkadashiCard } from './EkadashiCard';

/** A fast is "ahead" until its sunrise, and "fasting" from then until its Paran closes. */
type Props = { today: string; stage: 'ahead' | 'fasting' };

/** The card of the nearest Ekadashi, drawn only while it is at the given stage, and for a household that keeps it. */
export function NearEkadashi({ today, stage }: Props): ReactElement | null {
  const t = useWords();
  const calendar = useCalendar();
  const { vratsKept } = useHousehold();
  const occurrence = vratsKept.includes('ekadashi') ? ekadashiNear(today, calendar) : undefined;
  const hasBegun = useHasPassed(occurrence?.fasts[0].startsAt ?? Infinity);
  const isOver = useHasPassed(Math.max(...(occurrence?.fasts.map(paranClosesAt) ?? [])));
  if (!occurrence || isOver || hasBegun !== (stage === 'fasting')) return null;
  return (
    <>
      <EkadashiCard title={observanceName(t, occurrence)} occurrence={occurrence} />
      <PermissionNotice />
    </>
  );
}
