import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Bell } from '@/components/reminders/Bell';
import { Text } from '@/components/ui/Text';
import { duration, shortDate, shownDateOf, stretchNames, timeRange } from '@/lib/i18n';
import { clearWindowRef } from '@/lib/reminders';
import type { Stretch } from '@/lib/rules';
import { useHasPassed } from '@/lib/store/clock';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';
import { classNames } from '@/lib/theme/class-names';

export function ClearWindowBell({ clear, isOnHero }: { clear: Stretch; isOnHero?: boolean }): ReactElement | null {
  const t = useWords();
  const location = useLocation();
  const refId = clearWindowRef(clear, location);
  const subject = `${t.muhurat.clearWindow}, ${shortDate(t, shownDateOf(clear.start))}, ${timeRange(t, clear)}`;
  return useHasPassed(clear.start) ? null : <Bell refId={refId} subject={subject} isOnHero={isOnHero} />;
}

type Props = { label: string; clear: Stretch; dateInView: string; isOnHero?: boolean };

export function ClearWindowRow({ label, clear, dateInView, isOnHero }: Props): ReactElement {
  const t = useWords();
  const quiet = isOnHero ? 'on-hero-quiet' : 'quiet';
  return (
    <View
      className={classNames(
        'mx-4 flex-row items-center border-t py-2.5',
        isOnHero ? 'border-hero-veil' : 'border-border',
      )}
    >
      <View accessible className="flex-1">
        <Text size="caption" tone={quiet}>
          {label}
        </Text>
        <Text tone={isOnHero ? 'on-hero' : 'text'} strong>
          {timeRange(t, clear, dateInView)}
        </Text>
        <Text size="secondary" tone={quiet}>
          {`${duration(t, clear)} · ${stretchNames(t, clear)}`}
        </Text>
      </View>
      <View className="-mr-2.5">
        <ClearWindowBell clear={clear} isOnHero={isOnHero} />
      </View>
    </View>
  );
}
