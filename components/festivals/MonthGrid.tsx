import { type ReactElement, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { weeksOfMonth } from '@/lib/calendar';
import { groupByDate, type WallDay } from '@/lib/calendar/wall-month';
import { cellTithi, longDate, observanceName, tithiName } from '@/lib/i18n';
import type { Occurrence } from '@/lib/rules';
import { useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';
import { DayCell } from './DayCell';
import { GridKey } from './Marks';

const WIDEST_GRID = 608;
/** The widths in points that a square needs for a festival's name, and for its short name. */
const ROOM_FOR_NAME = 66;
const ROOM_FOR_SHORT_NAME = 50;
/** The weekdays' band is taller than this only when the user's text is enlarged, which a browser does not report. */
const USUAL_BAND_HEIGHT = 33;
const LARGE_TEXT = 1.25;

const NONE: Occurrence[] = [];

type Props = { days: WallDay[]; occurrences: Occurrence[]; selected: string | null; onSelect: (date: string) => void };

export function MonthGrid({ days, occurrences, selected, onSelect }: Props): ReactElement {
  const t = useWords();
  const today = useToday();
  const { width, fontScale } = useWindowDimensions();
  const [isTextLarge, setIsTextLarge] = useState(fontScale > 1);
  const room = Math.min(width, WIDEST_GRID) / 7 / (isTextLarge ? LARGE_TEXT : 1);
  const hasShortTithis = room < t.monthView.roomForTithi;
  const names = room >= ROOM_FOR_NAME ? t.observanceNames : room >= ROOM_FOR_SHORT_NAME ? t.monthView.shortNames : null;
  const onDate = groupByDate(occurrences);

  function cellOf(day: WallDay | null, column: number): ReactElement {
    if (!day) return <View key={column} className="flex-1 bg-inset" />;
    const { date, tithi, moon } = day;
    const here = onDate[date] ?? NONE;
    const said = [longDate(t, date), tithi && tithiName(t, tithi), ...here.map((each) => observanceName(t, each))];
    const named = here.find(({ key }) => key && key in t.monthView.shortNames)?.key;
    return (
      <DayCell
        key={column}
        date={date}
        moon={moon}
        label={said.filter(Boolean).join('. ')}
        tithi={tithi ? cellTithi(t, tithi, hasShortTithis) : ' '}
        name={named ? names?.[named] : undefined}
        hasVrat={here.some(({ type }) => type === 'vrat')}
        hasFestival={here.some(({ type }) => type !== 'vrat' && type !== 'family')}
        hasFamily={here.some(({ type }) => type === 'family')}
        isToday={date === today}
        isSelected={date === selected}
        onSelect={onSelect}
      />
    );
  }

  return (
    <>
      <View className="-mx-4 gap-px border-y border-border bg-border md:mx-0 md:border-x">
        <View
          aria-hidden
          onLayout={({ nativeEvent }) => setIsTextLarge(nativeEvent.layout.height > USUAL_BAND_HEIGHT)}
          className="flex-row bg-brand-fill py-1.5"
        >
          {t.dates.shortWeekdays.map((name) => (
            <Text key={name} size="compact" tone="brand" strong className="flex-1 text-center">
              {name}
            </Text>
          ))}
        </View>
        {/* Cells are keyed by position, so that a step to another month reuses their views. */}
        {weeksOfMonth(days).map((week, row) => (
          <View key={row} testID="week" className="flex-row gap-px">
            {week.map(cellOf)}
          </View>
        ))}
      </View>
      <GridKey hasFamily={occurrences.some(({ family }) => family)} hasShortTithis={hasShortTithis} />
    </>
  );
}
