import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { SolarDay } from '@/lib/engine';
import { fullWindowName, time, timeRange } from '@/lib/i18n';
import { daytimeOf, dayWindows, nightOf, overlaps } from '@/lib/rules';
import { useWords } from '@/lib/store/words';
import { BarDrawing, type Look, Swatch } from './BarDrawing';

function Key({ label, look }: { label: string; look: Look }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      <Swatch look={look} />
      <Text size="caption" tone="quiet" className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** Eight Choghadiyas, with lanes beneath for the bad periods and Abhijit. */
export function DayBar({ day, isNight }: { day: SolarDay; isNight?: boolean }): ReactElement {
  const t = useWords();
  const whole = isNight ? nightOf(day) : daytimeOf(day);
  const windows = dayWindows(day).filter((window) => window.kind !== 'hora' && overlaps(window, whole));
  const abhijit = windows.find(({ kind }) => kind === 'abhijit');
  const [opens, closes] = isNight ? [t.panchang.sunset, t.panchang.sunrise] : [t.panchang.sunrise, t.panchang.sunset];
  const spoken = windows.map((window) => `${fullWindowName(t, window.name)} ${timeRange(t, window)}`).join('; ');

  return (
    <View className="gap-1 px-4 py-3">
      <View accessible role="img" aria-label={spoken}>
        <BarDrawing whole={whole} windows={windows} />
      </View>
      <View className="flex-row justify-between gap-3">
        <Text size="caption" tone="quiet" className="shrink">{`${opens} ${time(t, whole.start)}`}</Text>
        <Text size="caption" tone="quiet" className="shrink text-right">{`${closes} ${time(t, whole.end)}`}</Text>
      </View>
      {abhijit && (
        <View aria-hidden className="flex-row flex-wrap gap-x-3">
          <Key label={t.muhurat.badPeriods} look="hatched" />
          <Key label={t.windows.abhijit[0]} look={abhijit.quality} />
        </View>
      )}
    </View>
  );
}
