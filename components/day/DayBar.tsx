import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { SolarDay, Span } from '@/lib/engine';
import { fullWindowName, periodName, time, timeRange } from '@/lib/i18n';
import {
  avoidedDuring,
  type BadPeriod,
  dayWindows,
  daytimeOf,
  isBadPeriod,
  nightOf,
  overlaps,
  shared,
} from '@/lib/rules';
import { useClock } from '@/lib/store/clock';
import { useHousehold } from '@/lib/store/household';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';
import { BarDrawing } from './bar/BarDrawing';
import { AbhijitKey, BarKey } from './bar/BarKey';
import { type BarLabel, BarLabels, HourMarks } from './bar/BarLabels';

const middleOf = ({ start, end }: Span): number => (start + end) / 2;

/** The marker has no place on a daytime bar in the dark, so a line says where now is. */
function InTheDark({ day }: { day: SolarDay }): ReactElement | null {
  const t = useWords();
  const when = useClock(({ now }) => (now < day.sunrise ? 'beforeSunrise' : now >= day.sunset ? 'afterSunset' : null));
  if (!when) return null;
  return (
    <View className={`flex-row items-center gap-1 ${when === 'afterSunset' ? 'justify-end' : ''}`}>
      <Icon name="moon" color="active" size={14} />
      <Text size="caption" tone="active" strong className="shrink">
        {t.dayBar[when]}
      </Text>
    </View>
  );
}

type Props = {
  day: SolarDay;
  isNight?: boolean;
  /** For today's bar that stays on the daytime through the night. */
  saysWhenDark?: boolean;
  onPress?: () => void;
};

/** Eight Choghadiyas under their hours, with lanes beneath for Abhijit and the periods to avoid. */
export function DayBar({ day, isNight, saysWhenDark, onPress }: Props): ReactElement {
  const t = useWords();
  const location = useLocation();
  const household = useHousehold();
  const whole = isNight ? nightOf(day) : daytimeOf(day);
  const windows = dayWindows(day).filter((window) => window.kind !== 'hora' && overlaps(window, whole));
  const abhijit = windows.find(({ kind }) => kind === 'abhijit');
  const barred = avoidedDuring(whole, location, household).filter(({ name }) => !(name in t.dayBar.shortNames));
  const [opens, closes] = isNight ? [t.panchang.sunset, t.panchang.sunrise] : [t.panchang.sunrise, t.panchang.sunset];

  const names = windows
    .filter(({ kind }) => kind === 'choghadiya')
    .map((window): BarLabel => ({
      text: periodName(t, window.name),
      at: middleOf(window),
      tone: window.quality === 'shubh' ? 'page' : window.quality,
    }));
  const badNames = windows.filter(isBadPeriod).map((window): BarLabel => ({
    text: t.dayBar.shortNames[window.kind as BadPeriod],
    at: middleOf(window),
    tone: 'ashubh',
  }));
  const spoken = [
    ...barred.map((period) => `${periodName(t, period.name)} ${timeRange(t, period)}`),
    ...windows.map((window) => `${fullWindowName(t, window.name)} ${timeRange(t, window)}`),
  ];

  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={spoken.join('; ')}
      tabIndex={onPress ? 0 : -1}
      onPress={onPress}
      className="px-3 py-2 active:opacity-70"
    >
      {saysWhenDark && <InTheDark day={day} />}
      <HourMarks whole={whole} />
      <View>
        <BarDrawing whole={whole} windows={windows} barred={barred.map((period) => shared(period, whole))} />
        <BarLabels whole={whole} labels={names} className="absolute inset-x-0 top-2.5 h-4" />
      </View>
      {badNames.length > 0 && <BarLabels whole={whole} labels={badNames} className="h-5" />}
      <View className="flex-row flex-wrap justify-between gap-x-2">
        <Text size="caption" tone="quiet" className="shrink">{`${opens} ${time(t, whole.start)}`}</Text>
        {abhijit && <AbhijitKey quality={abhijit.quality} />}
        <Text size="caption" tone="quiet" className="shrink text-right">{`${closes} ${time(t, whole.end)}`}</Text>
      </View>
      <BarKey barredNames={[...new Set(barred.map(({ name }) => periodName(t, name)))].join(', ')} />
    </Pressable>
  );
}
