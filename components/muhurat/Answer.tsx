import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { QualityChip } from '@/components/day/QualityChip';
import { Sheet } from '@/components/frame/Sheet';
import { Hero, HeroFact, type HeroFactProps, type HeroTint } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { istDateAt, type SolarDay } from '@/lib/engine';
import { answer, answerReason, duration, stretchNames, time, timeRange, type Words } from '@/lib/i18n';
import { longestClearDaytime, type Verdict } from '@/lib/rules';
import { useVerdict } from '@/lib/store/sky';
import { useWords } from '@/lib/store/words';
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

const INFO_MARK = <Icon name="information-circle-outline" color="on-hero-quiet" />;

type Parts = { tint: HeroTint; fact: HeroFactProps; footer: ReactNode };

/** Is now good, until when, and when is the next clear window. */
function partsOfVerdict(t: Words, verdict: Verdict): Parts {
  const { quality, current, nextClear, firstAfterSunrise } = verdict;
  const today = istDateAt(current.start);
  return {
    tint: quality,
    fact: {
      kicker: t.muhurat.nowAt(time(t, current.start)),
      badge: (
        <View className="flex-row items-center gap-2">
          <QualityChip quality={quality} isOnHero />
          {INFO_MARK}
        </View>
      ),
      headline: answer(t, verdict),
      details: [`${t.muhurat.left(duration(t, current))} · ${answerReason(t, verdict)}`],
    },
    footer: (
      <>
        <ClearWindowRow isOnHero label={t.muhurat.nextClear} clear={nextClear} dateInView={today} />
        {firstAfterSunrise && (
          <ClearWindowRow isOnHero label={t.muhurat.firstAfterSunrise} clear={firstAfterSunrise} dateInView={today} />
        )}
      </>
    ),
  };
}

function partsOfAnotherDate(t: Words, day: SolarDay): Parts {
  const longest = longestClearDaytime(day);
  return {
    tint: 'plain',
    fact: { kicker: t.muhurat.longestClear, badge: INFO_MARK, headline: timeRange(t, longest, day.date), details: [] },
    footer: (
      <View className="-mt-4 mb-1 ml-4 mr-1 min-h-11 flex-row items-center">
        <Text size="secondary" tone="on-hero-quiet" className="flex-1">
          {`${duration(t, longest)} · ${stretchNames(t, longest)}`}
        </Text>
        <ClearWindowBell clear={longest} isOnHero />
      </View>
    ),
  };
}

/** One card serves now and other dates, so that a step rewrites it instead of building another. */
export function Answer({ day, isLive }: { day: SolarDay; isLive: boolean }): ReactElement {
  const t = useWords();
  const { value: verdict, problem } = useVerdict();
  if (isLive && !verdict) return <Notice isProblem message={t.app.problems[problem]} />;
  const { tint, fact, footer } = isLive && verdict ? partsOfVerdict(t, verdict) : partsOfAnotherDate(t, day);
  return (
    <Hero tint={tint}>
      <Explained>
        <HeroFact {...fact} />
      </Explained>
      {footer}
    </Hero>
  );
}
