import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Hero } from '@/components/ui/Hero';
import { Text } from '@/components/ui/Text';
import { longDate, observanceDates, observanceName, runDayNote } from '@/lib/i18n';
import type { KeyTime, Occurrence } from '@/lib/rules';
import { useWords } from '@/lib/store/words';
import { KeyTimeRow } from './KeyTimeRow';

/** The name, the date, and when to do the puja. */
export function DetailHero({ occurrence, keyTimes }: { occurrence: Occurrence; keyTimes: KeyTime[] }): ReactElement {
  const t = useWords();
  const note = runDayNote(t, occurrence);
  return (
    <Hero tint="plain">
      <View className="gap-0.5 p-4">
        <Text heading={2} size="headline" tone="on-hero" strong>
          {observanceName(t, occurrence)}
        </Text>
        {observanceDates(t, occurrence, (date) => longDate(t, date)).map((line) => (
          <Text key={line} tone="on-hero">
            {line}
          </Text>
        ))}
        {note && (
          <Text size="secondary" tone="on-hero-quiet">
            {note}
          </Text>
        )}
      </View>
      {keyTimes.map((keyTime) => (
        <KeyTimeRow key={keyTime.moment} occurrence={occurrence} keyTime={keyTime} isOnHero />
      ))}
    </Hero>
  );
}
