import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { openRoute } from '@/components/frame/navigation';
import { Hero } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { withNumbersUnbroken } from '@/components/ui/unbroken';
import type { Day } from '@/lib/engine';
import { longDate, monthName, pakshName, time, tithiEnd, tithiName } from '@/lib/i18n';
import { runningElement } from '@/lib/rules';
import { useClock, useHasPassed } from '@/lib/store/clock';
import { useHousehold } from '@/lib/store/household';
import { useRunningDay } from '@/lib/store/sky';
import { useWords } from '@/lib/store/words';
import { TodaysObservances } from './TodaysObservances';
import { TonightsMoon } from './TonightsMoon';

function SunTime({ day, event }: { day: Day; event: 'sunrise' | 'sunset' }): ReactElement {
  const t = useWords();
  return (
    <View className="max-w-full flex-row flex-wrap gap-x-1">
      <Text size="secondary" tone="on-hero-quiet">
        {t.panchang[event]}
      </Text>
      <Text size="secondary" tone="on-hero" strong>
        {time(t, day[event], day.date)}
      </Text>
    </View>
  );
}

/** The day is named by its tithi at sunrise. This names the running one whenever that is another. */
function RunningTithi({ day }: { day: Day }): ReactElement | null {
  const t = useWords();
  const runningDay = useRunningDay() ?? day;
  const running = useClock(({ now }) => runningElement(runningDay.tithi, now));
  if (running.index === day.tithi.index) return null;
  return (
    <Text size="secondary" tone="on-hero" strong className="my-1 rounded-lg bg-hero-veil px-2 py-0.5">
      {withNumbersUnbroken(t.panchang.running(tithiName(t, running.index), time(t, running.endsAt, day.date)))}
    </Text>
  );
}

export function TithiHero({ day }: { day: Day }): ReactElement {
  const t = useWords();
  const { months } = useHousehold();
  const hasEnded = useHasPassed(day.tithi.endsAt);
  return (
    <Hero tint="plain">
      <Pressable
        role="button"
        accessibilityHint={t.panchang.open}
        onPress={() => openRoute('/panchang')}
        className="px-4 py-2.5 active:opacity-70"
      >
        <View className="flex-row items-center">
          <Text size="secondary" tone="on-hero-quiet" className="flex-1">
            {longDate(t, day.date)}
          </Text>
          <Icon name="chevron-forward" color="on-hero-quiet" size={18} />
        </View>
        <Text size="headline" tone="on-hero" strong>
          {tithiName(t, day.tithi.index)}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <View className="flex-1">
            <Text size="secondary" tone="on-hero">
              {hasEnded ? t.panchang.ended(time(t, day.tithi.endsAt, day.date)) : tithiEnd(t, day)}
            </Text>
            <Text size="secondary" tone="on-hero-quiet">
              {`${monthName(t, day.month, months)} · ${pakshName(t, day)} · ${t.today.samvat(day.samvat.vikram)}`}
            </Text>
          </View>
          <TonightsMoon day={day} />
        </View>
        <RunningTithi day={day} />
        <View className="flex-row flex-wrap gap-x-4 pt-0.5">
          <SunTime day={day} event="sunrise" />
          <SunTime day={day} event="sunset" />
        </View>
      </Pressable>
      <TodaysObservances day={day} />
    </Hero>
  );
}
