import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { openRoute } from '@/components/frame/navigation';
import { TAB_CLEARANCE } from '@/components/frame/Screen';
import { usePageScroll } from '@/components/frame/ScrollingPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Day } from '@/lib/engine';
import { longDate, monthName, tithiEnd, tithiName } from '@/lib/i18n';
import type { Occurrence } from '@/lib/rules';
import { useHousehold } from '@/lib/store/household';
import { dayMuhuratRoute, panchangRoute } from '@/lib/store/routes';
import { useDay } from '@/lib/store/sky';
import { useWords } from '@/lib/store/words';
import { FoldedRows } from './FoldedRows';

const HEADER_HEIGHT = 65;
const LEAST_CLEARANCE = 12;

function Tithi({ day }: { day: Day }): ReactElement {
  const t = useWords();
  const { months } = useHousehold();
  const then = day.tithi.following.map(({ index }) => t.panchang.then(tithiName(t, index)));
  return (
    <View accessible className="px-4 py-2.5">
      <Text strong>{`${t.panchang.tithi}: ${monthName(t, day.month, months)} ${tithiName(t, day.tithi.index)}`}</Text>
      <Text size="secondary" tone="quiet">
        {[tithiEnd(t, day), ...then].join(', ')}
      </Text>
    </View>
  );
}

/** `whenEmpty` stands in for the rows if there are none. */
type Props = { date: string; occurrences: Occurrence[]; whenEmpty?: string };

/** Give it the date as its key: it scrolls into view when it is first laid out. */
export function DaySummary({ date, occurrences, whenEmpty }: Props): ReactElement {
  const t = useWords();
  const { value: day, problem } = useDay(date);
  const scroll = usePageScroll();
  const { height, fontScale } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const view = useRef<View>(null);
  const isRevealed = useRef(false);
  const title = longDate(t, date);

  // It comes to rest just above the tab bar, which leaves as much of the grid in view as there is room for.
  function reveal({ nativeEvent }: LayoutChangeEvent): void {
    if (isRevealed.current) return;
    isRevealed.current = true;
    const pageHeight = height - insets.top - HEADER_HEIGHT * fontScale - TAB_CLEARANCE - insets.bottom;
    scroll.reveal(view.current, Math.max(pageHeight - nativeEvent.layout.height, LEAST_CLEARANCE));
  }

  return (
    <View ref={view} testID="day-summary" onLayout={reveal}>
      <Card title={title}>
        {day ? (
          <Tithi day={day} />
        ) : (
          <Text size="secondary" className="px-4 py-2.5">
            {t.app.problems[problem]}
          </Text>
        )}
        <FoldedRows title={title} occurrences={occurrences} />
        {occurrences.length === 0 && whenEmpty && (
          <Text size="secondary" tone="quiet" className="border-t border-border px-4 py-2.5">
            {whenEmpty}
          </Text>
        )}
        {day && (
          <View className="flex-row flex-wrap gap-2 border-t border-border p-3">
            <Button label={t.panchang.title} onPress={() => openRoute(panchangRoute(date))} className="grow" />
            <Button label={t.app.tabs.muhurat} onPress={() => openRoute(dayMuhuratRoute(date))} className="grow" />
          </View>
        )}
      </Card>
    </View>
  );
}
