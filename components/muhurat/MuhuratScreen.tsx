import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { DayBar } from '@/components/day/DayBar';
import { PlacePage } from '@/components/day/PlacePage';
import { RouteDay } from '@/components/day/RouteDay';
import { Sheet } from '@/components/frame/Sheet';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { Card } from '@/components/ui/Card';
import { useIsWide } from '@/components/ui/use-is-wide';
import type { Day } from '@/lib/engine';
import { useHasPassed, useToday } from '@/lib/store/clock';
import { useRunningDay } from '@/lib/store/sky';
import { useWords } from '@/lib/store/words';
import { Answer } from './Answer';
import { FindTime } from './FindTime';
import { MuhuratActions } from './MuhuratActions';
import { LastNight, MainWindows, WindowTabs } from './WindowLists';

function DayMuhurat({ day, onFind }: { day: Day; onFind: () => void }): ReactElement {
  const isWide = useIsWide();
  const isToday = useToday() === day.date;
  const running = useRunningDay();
  // Before sunrise, "now" belongs to yesterday's night, and both dates answer from it.
  const live = running && (isToday || running.date === day.date) ? running : undefined;
  const isNight = useHasPassed(live?.sunset ?? Infinity);
  const actions = <MuhuratActions day={day} onFind={onFind} />;
  return (
    <View className="gap-3 md:flex-row md:items-start">
      <View className="gap-3 md:flex-1">
        <Answer day={day} isLive={live !== undefined} />
        <Card>
          <DayBar day={live ?? day} isNight={isNight} />
        </Card>
        <PermissionNotice />
        {isWide && actions}
      </View>
      <View className="gap-3 md:flex-1">
        {live && live.date !== day.date && <LastNight day={live} />}
        <MainWindows day={day} />
        <WindowTabs day={day} />
        {!isWide && actions}
      </View>
    </View>
  );
}

function MuhuratPage({ onFind, onBack }: { onFind: () => void; onBack?: () => void }): ReactElement {
  return (
    <PlacePage hasColumns title={useWords().app.tabs.muhurat} onBack={onBack}>
      <RouteDay>{(day) => <DayMuhurat day={day} onFind={onFind} />}</RouteDay>
    </PlacePage>
  );
}

/** It is a tab, and with `onBack` a screen stacked over Panchang. */
export function MuhuratScreen({ onBack }: { onBack?: () => void }): ReactElement {
  const t = useWords();
  const [isFinding, setIsFinding] = useState(false);
  const find = (): void => setIsFinding(true);
  return (
    <>
      <MuhuratPage onFind={find} onBack={onBack} />
      <Sheet isTall title={t.muhurat.find.title} isOpen={isFinding} onClose={() => setIsFinding(false)}>
        <FindTime />
      </Sheet>
    </>
  );
}
