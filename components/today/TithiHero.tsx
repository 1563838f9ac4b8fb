import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { openRoute } from '@/components/frame/navigation';
import { Hero, HeroFact } from '@/components/ui/Hero';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Day } from '@/lib/engine';
import { keyTimings, longDate, monthName, pakshName, time, tithiEnd, tithiName } from '@/lib/i18n';
import { runningElement } from '@/lib/rules';
import { useClock, useHasPassed } from '@/lib/store/clock';
import { useRunningDay } from '@/lib/store/sky';
import { useWords } from '@/lib/store/words';

function SunTime({ icon, fact: [label, value] }: { icon: IconName; fact: [string, string] }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-2">
      <Icon name={icon} color="on-hero-quiet" />
      <View className="shrink">
        <Text size="caption" tone="on-hero-quiet">
          {label}
        </Text>
        <Text tone="on-hero" strong>
          {value}
        </Text>
      </View>
    </View>
  );
}

/** The day is named by its tithi at sunrise. When another is running, before sunrise or after it ends, say so. */
function RunningTithi({ day }: { day: Day }): ReactElement | null {
  const t = useWords();
  const runningDay = useRunningDay() ?? day;
  const running = useClock(({ now }) => runningElement(runningDay.tithi, now));
  if (running.index === day.tithi.index) return null;
  return (
    <Text size="secondary" tone="on-hero" strong className="mx-4 mb-4 rounded-lg bg-hero-veil px-2.5 py-1.5">
      {t.panchang.running(tithiName(t, running.index), time(t, running.endsAt, day.date))}
    </Text>
  );
}

export function TithiHero({ day }: { day: Day }): ReactElement {
  const t = useWords();
  const hasEnded = useHasPassed(day.tithi.endsAt);
  const { sunrise, sunset } = keyTimings(t, day);
  return (
    <Pressable
      role="button"
      accessibilityHint={t.panchang.open}
      onPress={() => openRoute('/panchang')}
      className="active:opacity-90"
    >
      <Hero tint="plain">
        <HeroFact
          kicker={longDate(t, day.date)}
          headline={tithiName(t, day.tithi.index)}
          details={[
            hasEnded ? t.panchang.ended(time(t, day.tithi.endsAt, day.date)) : tithiEnd(t, day),
            `${monthName(t, day.month, 'purnimanta')} · ${pakshName(t, day)} · ${t.panchang.vikram} ${day.samvat.vikram}`,
          ]}
        />
        <RunningTithi day={day} />
        <View className="mx-4 flex-row items-center border-t border-hero-veil py-3">
          <View className="flex-1 flex-row flex-wrap gap-x-6 gap-y-2">
            <SunTime icon="sunny-outline" fact={sunrise} />
            <SunTime icon="partly-sunny-outline" fact={sunset} />
          </View>
          <Icon name="chevron-forward" color="on-hero-quiet" size={18} />
        </View>
      </Hero>
    </Pressable>
  );
}
