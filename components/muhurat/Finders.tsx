import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { openRoute, useChangeParams } from '@/components/frame/navigation';
import { Sheet } from '@/components/frame/Sheet';
import { Button } from '@/components/ui/Button';
import { SECOND } from '@/lib/engine';
import type { FoundTime } from '@/lib/rules';
import { useToday } from '@/lib/store/clock';
import { findDayRoute } from '@/lib/store/routes';
import { useWords } from '@/lib/store/words';
import { FindTime } from './FindTime';

/** The ways to Find a time and Find a day, which both start from the date in view. */
export function Finders({ date }: { date: string }): ReactElement {
  const t = useWords();
  const today = useToday();
  const changeParams = useChangeParams();
  const [isFinding, setIsFinding] = useState(false);
  // The list keeps its date while the sheet closes over the day that was picked from it.
  const [searchedDate, setSearchedDate] = useState(date);

  const findTime = (): void => {
    setSearchedDate(date);
    setIsFinding(true);
  };
  const findDay = (): void => {
    setIsFinding(false);
    openRoute(findDayRoute(date > today ? date : today));
  };
  const show = (found: FoundTime): void => {
    setIsFinding(false);
    changeParams({ date: found.date === today ? undefined : found.date, at: String(found.start + SECOND) });
  };

  return (
    <View className="flex-row flex-wrap gap-3">
      <Button icon="time-outline" label={t.muhurat.find.title} onPress={findTime} className="grow px-2" />
      <Button icon="calendar-outline" label={t.occasions.title} onPress={findDay} className="grow px-2" />
      <Sheet isTall title={t.muhurat.find.title} isOpen={isFinding} onClose={() => setIsFinding(false)}>
        <FindTime date={searchedDate} onPick={show} onFindDay={findDay} />
      </Sheet>
    </View>
  );
}
