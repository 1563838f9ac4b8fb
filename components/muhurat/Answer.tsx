import { type ReactElement, type ReactNode, useMemo, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { QualityChip } from '@/components/day/QualityChip';
import { Hero, HeroFact } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { istDateAt, type SolarDay } from '@/lib/engine';
import { answer, answerReason, duration, stretchNames, time, timeRange } from '@/lib/i18n';
import { longestClearDaytime } from '@/lib/rules';
import { useWords } from '@/lib/store/settings';
import { useVerdict } from '@/lib/store/sky';
import { ClearWindowBell, ClearWindowRow } from './ClearWindowRow';

/** A tap on the answer says how it is reached. */
function Explained({ children }: { children: ReactNode }): ReactElement {
  const { how } = useWords().muhurat;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        accessibilityHint={how.title}
        onPress={() => setIsOpen(true)}
        className="shrink grow active:opacity-80"
      >
        {children}
      </Pressable>
      <Sheet title={how.title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ScrollView tabIndex={0}>
          <View className="gap-3 p-4">
            {how.steps.map((step, i) => (
              <Text key={step}>{`${i + 1}. ${step}`}</Text>
            ))}
            <Notice message={how.traditions} />
          </View>
        </ScrollView>
      </Sheet>
    </>
  );
}

/** Is now good, until when, and when is the next clear window. */
export function NowAnswer(): ReactElement {
  const t = useWords();
  const { value: verdict, problem } = useVerdict();
  if (!verdict) return <Notice isProblem message={t.app.problems[problem]} />;
  const { quality, current, nextClear, firstAfterSunrise } = verdict;
  const today = istDateAt(current.start);
  const badge = (
    <View className="flex-row items-center gap-2">
      <QualityChip quality={quality} isOnHero />
      <Icon name="information-circle-outline" color="on-hero-quiet" />
    </View>
  );
  return (
    <Hero tint={quality}>
      <Explained>
        <HeroFact
          kicker={t.muhurat.nowAt(time(t, current.start))}
          badge={badge}
          headline={answer(t, verdict)}
          details={[`${t.muhurat.left(duration(t, current))} · ${answerReason(t, verdict)}`]}
        />
      </Explained>
      <ClearWindowRow isOnHero label={t.muhurat.nextClear} clear={nextClear} dateInView={today} />
      {firstAfterSunrise && (
        <ClearWindowRow isOnHero label={t.muhurat.firstAfterSunrise} clear={firstAfterSunrise} dateInView={today} />
      )}
    </Hero>
  );
}

/** Another date has no "now". */
export function DayAnswer({ day }: { day: SolarDay }): ReactElement {
  const t = useWords();
  const longest = useMemo(() => longestClearDaytime(day), [day]);
  return (
    <Hero tint="plain">
      <Explained>
        <HeroFact
          kicker={t.muhurat.longestClear}
          badge={<Icon name="information-circle-outline" color="on-hero-quiet" />}
          headline={timeRange(t, longest, day.date)}
          details={[]}
        />
      </Explained>
      <View className="-mt-4 mb-1 ml-4 mr-1 min-h-11 flex-row items-center">
        <Text size="secondary" tone="on-hero-quiet" className="flex-1">
          {`${duration(t, longest)} · ${stretchNames(t, longest)}`}
        </Text>
        <ClearWindowBell clear={longest} isOnHero />
      </View>
    </Hero>
  );
}
