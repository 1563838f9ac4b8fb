import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { openRoute } from '@/components/frame/navigation';
import { drawingOf } from '@/components/observances/pictures';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { withNumbersUnbroken } from '@/components/ui/unbroken';
import { type Calendar, carriedOverTo, highlightsOn } from '@/lib/calendar';
import type { Day } from '@/lib/engine';
import { keyTimeLine, observanceName } from '@/lib/i18n';
import { isMajor, keyTimesOf, type Occurrence } from '@/lib/rules';
import { useCalendar } from '@/lib/store/calendar';
import { useClock, useHasPassed } from '@/lib/store/clock';
import { observanceRoute } from '@/lib/store/routes';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';

/** More would push the answer off a small phone's first screenful. */
const MOST_SHOWN = 2;
const PICTURE = { width: 44, height: 44, borderRadius: 8 };
const ROW = 'mx-4 min-h-11 flex-row items-center gap-3 border-t border-hero-veil py-1 active:opacity-70';

function Row({ occurrence, today }: { occurrence: Occurrence; today: string }): ReactElement {
  const t = useWords();
  const [keyTime] = keyTimesOf(occurrence, useLocation());
  // Once an Ekadashi's fast has begun, its Paran has a row of its own beneath the hero.
  const isShownBeneath = useHasPassed(keyTime?.fast?.startsAt ?? Infinity);
  return (
    <Pressable role="button" onPress={() => openRoute(observanceRoute(occurrence))} className={ROW}>
      {isMajor(occurrence) && (
        <Image source={drawingOf(occurrence)} style={PICTURE} contentFit="cover" accessibilityLabel="" />
      )}
      <View className="flex-1">
        <Text tone="on-hero" strong>
          {observanceName(t, occurrence)}
        </Text>
        {keyTime && !isShownBeneath && (
          <Text size="secondary" tone="on-hero-quiet">
            {withNumbersUnbroken(keyTimeLine(t, keyTime, today))}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" color="on-hero-quiet" size={18} />
    </Pressable>
  );
}

/** A midnight puja or an eclipse runs past the change of date, and stays on Today until its time is over. */
function useLastNights(day: Day, calendar: Calendar): Occurrence[] {
  const isNight = !useHasPassed(day.sunrise);
  const nightly = (isNight ? carriedOverTo(day.date, calendar) : []).filter(
    ({ keyTime }) => keyTime.start < day.sunrise && !keyTime.fast,
  );
  const lastClosed = useClock(({ now }) =>
    Math.max(...nightly.map(({ closesAt }) => (closesAt <= now ? closesAt : -Infinity))),
  );
  return nightly.filter(({ closesAt }) => closesAt > lastClosed).map(({ occurrence }) => occurrence);
}

/** What today is: each festival, vrat, family day or eclipse, with its one key time. */
export function TodaysObservances({ day }: { day: Day }): ReactElement {
  const t = useWords();
  const calendar = useCalendar();
  const all = [...useLastNights(day, calendar), ...highlightsOn(day.date, calendar)];
  const shown = all.length > MOST_SHOWN ? all.slice(0, 1) : all;
  const others = all.slice(shown.length);
  return (
    <>
      {shown.map((occurrence) => (
        <Row key={occurrence.id} occurrence={occurrence} today={day.date} />
      ))}
      {others.length > 0 && (
        <Pressable role="button" onPress={() => openRoute('/panchang')} className={ROW}>
          <Text size="secondary" tone="on-hero" className="flex-1">
            {t.today.also(
              others
                .slice(0, MOST_SHOWN)
                .map((each) => observanceName(t, each))
                .join(', '),
              Math.max(others.length - MOST_SHOWN, 0),
            )}
          </Text>
          <Icon name="chevron-forward" color="on-hero-quiet" size={18} />
        </Pressable>
      )}
    </>
  );
}
