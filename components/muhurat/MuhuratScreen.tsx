import { type ReactElement, useRef } from 'react';
import { View } from 'react-native';
import { DayBar } from '@/components/day/DayBar';
import { PlacePage } from '@/components/day/PlacePage';
import { RouteDay } from '@/components/day/RouteDay';
import { useRouteDay } from '@/components/day/use-route-day';
import { usePageScroll } from '@/components/frame/ScrollingPage';
import { DayBells } from '@/components/reminders/DayBells';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import type { Day } from '@/lib/engine';
import { eclipseLines } from '@/lib/i18n';
import { eclipsesDuring, wholeDayOf } from '@/lib/rules';
import { useHasPassed, useToday } from '@/lib/store/clock';
import { useLocation } from '@/lib/store/settings';
import { shareDay } from '@/lib/store/share-day';
import { useRunningDay } from '@/lib/store/sky';
import { useWords } from '@/lib/store/words';
import { AnswerOfDate, LiveAnswer } from './Answer';
import { BellLead } from './BellLead';
import { Finders } from './Finders';
import { usePickedInstant } from './PickedWindow';
import { useAvoided } from './use-avoided';
import { LastNight, MainWindows, WindowTabs } from './WindowLists';

function DayMuhurat({ day }: { day: Day }): ReactElement {
  const t = useWords();
  const location = useLocation();
  const isToday = useToday() === day.date;
  const running = useRunningDay();
  // Before sunrise, "now" belongs to yesterday's night, and both dates answer from it.
  const live = running && (isToday || running.date === day.date) ? running : undefined;
  const isNight = useHasPassed(live?.sunset ?? Infinity);
  const avoided = useAvoided(day);
  const pickedAt = usePickedInstant(day);
  const [eclipse] = eclipsesDuring(wholeDayOf(day), location);
  const lastNight = live?.date === day.date ? undefined : live;
  const scroll = usePageScroll();
  // The rows of the Choghadiyas that the day bar draws.
  const barRows = useRef<View>(null);
  return (
    <View className="gap-3 md:flex-row md:items-start">
      <View className="gap-3 md:flex-1">
        {live ? <LiveAnswer /> : <AnswerOfDate day={day} />}
        {eclipse && <Notice message={eclipseLines(t, eclipse, day.date)} />}
        <Finders date={day.date} />
        <Card>
          <DayBar day={live ?? day} isNight={isNight} onPress={() => scroll.reveal(barRows.current)} />
        </Card>
        <DayBells date={day.date} />
        <PermissionNotice />
      </View>
      <View className="gap-3 md:flex-1">
        {lastNight && (
          <View ref={barRows}>
            <LastNight day={lastNight} />
          </View>
        )}
        <MainWindows day={day} avoided={avoided} />
        <View ref={lastNight ? undefined : barRows}>
          <WindowTabs day={day} avoided={avoided} pickedAt={pickedAt} />
        </View>
        <BellLead />
      </View>
    </View>
  );
}

/** It is a tab, and with `onBack` a screen stacked over the one that opened it. */
export function MuhuratScreen({ onBack }: { onBack?: () => void }): ReactElement {
  const t = useWords();
  const { day } = useRouteDay();
  const share = day && (() => shareDay(day, { withClearWindows: true }));
  return (
    <PlacePage hasColumns title={t.app.tabs.muhurat} onBack={onBack} onShare={share}>
      <RouteDay>{(shown) => <DayMuhurat day={shown} />}</RouteDay>
    </PlacePage>
  );
}
