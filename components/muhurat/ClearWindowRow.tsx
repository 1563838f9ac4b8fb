import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Bell } from '@/components/reminders/Bell';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { withNumbersUnbroken } from '@/components/ui/unbroken';
import type { Span } from '@/lib/engine';
import { clearWindowDetail, shortDate, spokenDateOf, timeRange } from '@/lib/i18n';
import type { Stretch } from '@/lib/rules';
import { useWords } from '@/lib/store/words';
import { classNames } from '@/lib/theme/class-names';

type BellProps = {
  clear: Stretch;
  /** What a bell must stay inside: the user's own hours, or the span of a found day. */
  limits?: { kind: 'clear' | 'found'; within: Span };
  isOnHero?: boolean;
};

export function ClearWindowBell({ clear, limits, isOnHero }: BellProps): ReactElement {
  const t = useWords();
  const subject = `${t.muhurat.clearWindow}, ${shortDate(t, spokenDateOf(t, clear.start))}, ${timeRange(t, clear)}`;
  return <Bell target={{ kind: 'clear', window: clear, ...limits }} subject={subject} isOnHero={isOnHero} />;
}

type Props = BellProps & { label?: string; note?: string; dateInView?: string; onPress?: () => void };

export function ClearWindowRow({ label, note, dateInView, onPress, ...bell }: Props): ReactElement {
  const t = useWords();
  const { clear, isOnHero } = bell;
  const quiet = isOnHero ? 'on-hero-quiet' : 'quiet';
  const lines = (
    <>
      {label && (
        <Text size="caption" tone={quiet}>
          {label}
        </Text>
      )}
      <Text tone={isOnHero ? 'on-hero' : 'text'} strong>
        {timeRange(t, clear, dateInView)}
      </Text>
      {note && <Text size="secondary">{note}</Text>}
      <Text size="secondary" tone={quiet}>
        {withNumbersUnbroken(clearWindowDetail(t, clear))}
      </Text>
    </>
  );
  return (
    <View
      className={classNames('mx-4 flex-row items-center border-t', isOnHero ? 'border-hero-veil' : 'border-border')}
    >
      {onPress ? (
        <Pressable role="button" onPress={onPress} className="flex-1 flex-row items-center py-2.5 active:opacity-60">
          <View className="flex-1">{lines}</View>
          <Icon name="chevron-forward" color="quiet" size={18} />
        </Pressable>
      ) : (
        <View accessible className="flex-1 py-2.5">
          {lines}
        </View>
      )}
      <View className="-mr-2.5 w-11">
        <ClearWindowBell {...bell} />
      </View>
    </View>
  );
}
