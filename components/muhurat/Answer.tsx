import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { QualityChip } from '@/components/day/QualityChip';
import { Hero, HeroFact, type HeroFactProps, type HeroTint } from '@/components/ui/Hero';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { attempt, type SolarDay } from '@/lib/engine';
import {
  answer,
  answerNote,
  answerReason,
  clearWindowDetail,
  dateSeenFrom,
  duration,
  time,
  timeRange,
} from '@/lib/i18n';
import { clearWindowsDuring, longestClearDaytimeOf, nightOf, type Stretch } from '@/lib/rules';
import { useHousehold } from '@/lib/store/household';
import { useLocation } from '@/lib/store/settings';
import { useVerdict } from '@/lib/store/sky';
import { useWords } from '@/lib/store/words';
import { ClearWindowBell, ClearWindowRow } from './ClearWindowRow';
import { HowSheet } from './HowSheet';

type CardProps = HeroFactProps & { tint: HeroTint; children: ReactNode };

/** A tap on the answer says how it is reached. */
function AnswerCard({ tint, children, ...fact }: CardProps): ReactElement {
  const t = useWords();
  const [isExplained, setIsExplained] = useState(false);
  return (
    <Hero tint={tint}>
      <Pressable
        role="button"
        accessibilityHint={t.muhurat.how.title}
        onPress={() => setIsExplained(true)}
        className="active:opacity-80"
      >
        <HeroFact {...fact} />
      </Pressable>
      {children}
      <HowSheet isOpen={isExplained} onClose={() => setIsExplained(false)} />
    </Hero>
  );
}

const INFO_MARK = <Icon name="information-circle-outline" color="on-hero-quiet" />;

/** Is now good, until when, and when is the next clear window. */
export function LiveAnswer(): ReactElement {
  const t = useWords();
  const { value: verdict, problem } = useVerdict();
  if (!verdict) return <Notice isProblem message={t.app.problems[problem]} />;
  const { quality, current, nextClear, firstAfterSunrise } = verdict;
  const dateFor = (clear: Stretch): string | undefined => dateSeenFrom(t, clear.start, current.start);
  const note = answerNote(t, verdict);
  return (
    <AnswerCard
      tint={quality}
      kicker={t.muhurat.nowAt(time(t, current.start))}
      badge={
        <View className="flex-row items-center gap-2">
          <QualityChip quality={quality} isOnHero />
          {INFO_MARK}
        </View>
      }
      headline={answer(t, verdict)}
      details={[`${t.muhurat.left(duration(t, current))} · ${answerReason(t, verdict)}`, ...(note ? [note] : [])]}
    >
      <ClearWindowRow isOnHero label={t.muhurat.nextClear} clear={nextClear} dateInView={dateFor(nextClear)} />
      {firstAfterSunrise && (
        <ClearWindowRow
          isOnHero
          label={t.muhurat.firstInDaytime}
          clear={firstAfterSunrise}
          dateInView={dateFor(firstAfterSunrise)}
        />
      )}
    </AnswerCard>
  );
}

/** A date that is not now has no verdict, so it leads with its longest clear daytime window. */
export function AnswerOfDate({ day }: { day: SolarDay }): ReactElement {
  const t = useWords();
  const location = useLocation();
  const household = useHousehold();
  const { value: longest, problem } = attempt(() => longestClearDaytimeOf(day, location, household));
  if (problem) return <Notice isProblem message={t.app.problems[problem]} />;

  if (!longest) {
    const atNight = attempt(() => clearWindowsDuring(nightOf(day), location, household)).value?.[0];
    return (
      <AnswerCard
        tint="ashubh"
        kicker={t.muhurat.longestClear}
        badge={INFO_MARK}
        headline={t.muhurat.noneInDaytime}
        details={atNight ? [] : [t.muhurat.noneAtNight]}
      >
        {atNight && <ClearWindowRow isOnHero label={t.muhurat.firstAtNight} clear={atNight} dateInView={day.date} />}
      </AnswerCard>
    );
  }
  return (
    <AnswerCard
      tint="plain"
      kicker={t.muhurat.longestClear}
      badge={INFO_MARK}
      headline={timeRange(t, longest, day.date)}
      details={[]}
    >
      <View className="-mt-4 mb-1 ml-4 mr-1 min-h-11 flex-row items-center">
        <Text size="secondary" tone="on-hero-quiet" className="flex-1 pb-1">
          {clearWindowDetail(t, longest)}
        </Text>
        <ClearWindowBell clear={longest} isOnHero />
      </View>
    </AnswerCard>
  );
}
