import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { WindowNotes } from '@/components/observances/WindowNotes';
import { Bell } from '@/components/reminders/Bell';
import { Text } from '@/components/ui/Text';
import { keyTimeWords, observanceName } from '@/lib/i18n';
import type { KeyTime, Occurrence } from '@/lib/rules';
import { useWords } from '@/lib/store/words';
import { classNames } from '@/lib/theme/class-names';

type Props = { occurrence: Occurrence; keyTime: KeyTime; isOnHero?: boolean };

/** One of an observance's times, with its bell. A tap says what its name means. */
export function KeyTimeRow({ occurrence, keyTime, isOnHero }: Props): ReactElement {
  const t = useWords();
  const [isExplained, setIsExplained] = useState(false);
  const [label, times] = keyTimeWords(t, keyTime, occurrence.date);
  const tone = isOnHero ? 'on-hero' : 'text';
  return (
    <View
      className={classNames('flex-row items-center border-t pr-1', isOnHero ? 'border-hero-veil' : 'border-border')}
    >
      <Pressable
        role="button"
        aria-expanded={isExplained}
        onPress={() => setIsExplained(!isExplained)}
        className="flex-1 py-2.5 pl-4 pr-2 active:opacity-70"
      >
        <Text size="secondary" tone={isOnHero ? 'on-hero-quiet' : 'quiet'} className="underline decoration-dotted">
          {label}
        </Text>
        <Text size={isOnHero ? 'title' : 'body'} tone={tone} strong>
          {times}
        </Text>
        <WindowNotes keyTime={keyTime} dateInView={occurrence.date} isOnHero={isOnHero} />
        {isExplained && (
          <Text size="secondary" tone={tone}>
            {t.calendar.moments[keyTime.moment][1]}
          </Text>
        )}
      </Pressable>
      {keyTime.moment !== 'bhadra' && (
        <Bell
          target={{ kind: 'puja', occurrence, window: keyTime }}
          subject={`${label}, ${observanceName(t, occurrence)}`}
          isOnHero={isOnHero}
        />
      )}
    </View>
  );
}
