import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { openRoute } from '@/components/frame/navigation';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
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
    <Pressable
      role="button"
      onPress={() => openRoute(observanceRoute(day))}
      className="min-h-11 flex-row items-center border-b border-border bg-active-fill py-0.5 pl-4 pr-3 active:opacity-70"
    >
      <View className="flex-1 flex-row flex-wrap gap-x-2">
        <Text size="secondary" tone="active" strong className="max-w-full">
          {t.ekadashi[stage] + whose}
        </Text>
        <Text size="secondary" strong className="max-w-full">
          {keyTimeLine(t, paranTimeOf(fast), today)}
        </Text>
      </View>
      <Icon name="chevron-forward" color="quiet" size={18} />
    </Pressable>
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
