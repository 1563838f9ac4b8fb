import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { weeksOfMonth } from '@/lib/calendar';
import { dayOfMonth } from '@/lib/engine';
import { longDate, observanceName } from '@/lib/i18n';
import { fallsIn, type Occurrence } from '@/lib/rules';
import { useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';
import { classNames } from '@/lib/theme/class-names';

/** A ring is a vrat and a solid dot a festival, so that they differ by more than colour. */
export function Dot({ isVrat }: { isVrat: boolean }): ReactElement {
  return <View className={classNames('h-2 w-2 rounded-full', isVrat ? 'border-2 border-brand' : 'bg-active')} />;
}

type CellProps = {
  date: string;
  label: string;
  hasVrat: boolean;
  hasFestival: boolean;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: string) => void;
};

function Cell({ date, label, hasVrat, hasFestival, isToday, isSelected, onSelect }: CellProps): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onSelect(date)}
      className={classNames(
        'min-h-14 flex-1 items-center border-2 pb-1 pt-1.5 active:opacity-60',
        isToday ? 'bg-active-fill' : 'bg-card',
        isSelected ? 'border-brand' : 'border-transparent',
      )}
    >
      <Text strong={isToday} tone={isToday ? 'active' : 'text'}>
        {dayOfMonth(date)}
      </Text>
      {(hasVrat || hasFestival) && (
        <View className="flex-row gap-1">
          {hasVrat && <Dot isVrat />}
          {hasFestival && <Dot isVrat={false} />}
        </View>
      )}
    </Pressable>
  );
}

type Props = { month: string; occurrences: Occurrence[]; selected: string | null; onSelect: (date: string) => void };

export function MonthGrid({ month, occurrences, selected, onSelect }: Props): ReactElement {
  const t = useWords();
  const today = useToday();
  const cellOf = (date: string | null, column: number): ReactElement => {
    if (!date) return <View key={column} className="flex-1 border-2 border-transparent bg-inset" />;
    const here = occurrences.filter((occurrence) => fallsIn(occurrence, { from: date, to: date }));
    return (
      <Cell
        key={column}
        date={date}
        label={[longDate(t, date), ...here.map((occurrence) => observanceName(t, occurrence))].join('. ')}
        hasVrat={here.some(({ type }) => type === 'vrat')}
        hasFestival={here.some(({ type }) => type !== 'vrat')}
        isToday={date === today}
        isSelected={date === selected}
        onSelect={onSelect}
      />
    );
  };
  return (
    <View className="-mx-4 gap-px border-y border-border bg-border md:mx-0 md:border-x">
      <View aria-hidden className="flex-row bg-brand-fill py-2">
        {t.dates.shortWeekdays.map((name) => (
          <Text key={name} size="compact" tone="brand" strong className="flex-1 text-center">
            {name}
          </Text>
        ))}
      </View>
      {weeksOfMonth(month).map((week, row) => (
        <View key={row} testID="week" className="flex-row gap-px">
          {week.map(cellOf)}
        </View>
      ))}
    </View>
  );
}
