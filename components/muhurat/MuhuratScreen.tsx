import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DayBar } from '@/components/day/DayBar';
import { PlacePage } from '@/components/day/PlacePage';
import { RouteDay } from '@/components/day/RouteDay';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { Card } from '@/components/ui/Card';
import { useIsWide } from '@/components/ui/use-is-wide';
import type { Day } from '@/lib/engine';
import { useHasPassed, useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/settings';
import { useRunningDay } from '@/lib/store/sky';
import { DayAnswer, NowAnswer } from './Answer';
import { MuhuratActions } from './MuhuratActions';
import { LastNight, MainWindows, WindowTabs } from './WindowLists';

function DayMuhurat({ day }: { day: Day }): ReactElement {
  const isWide = useIsWide();
  const isToday = useToday() === day.date;
  const running = useRunningDay();
  // Before sunrise, "now" belongs to yesterday's night, and both dates answer from it.
  const live = running && (isToday || running.date === day.date) ? running : undefined;
  const isNight = useHasPassed(live?.sunset ?? Infinity);
  const actions = <MuhuratActions day={day} />;
  return (
    <View className="gap-3 md:flex-row md:items-start">
      <View className="gap-3 md:flex-1">
        {live ? <NowAnswer /> : <DayAnswer day={day} />}
        <Card>
          <DayBar day={live ?? day} isNight={isNight} />
        </Card>
        <PermissionNotice />
        {isWide && actions}
      </View>
      <View className="gap-3 md:flex-1">
        {live && live.date !== day.date && <LastNight day={live} />}
        <MainWindows day={day} />
        <AfterFirstPaint>
          <WindowTabs day={day} />
          {!isWide && actions}
        </AfterFirstPaint>
      </View>
    </View>
  );
}

export function MuhuratScreen(): ReactElement {
  return (
    <PlacePage hasColumns title={useWords().app.tabs.muhurat}>
      <RouteDay>{(day) => <DayMuhurat day={day} />}</RouteDay>
    </PlacePage>
  );
}
