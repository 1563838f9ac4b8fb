import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { WallDay } from '@/lib/calendar/wall-month';
import { dayOfMonth } from '@/lib/engine';
import { Dot, Moon } from './Marks';

/** Only plain values, so that a cell is drawn again only when what it shows changes. */
type Props = Pick<WallDay, 'date' | 'moon'> & {
  label: string;
  tithi: string;
  name?: string;
  hasVrat: boolean;
  hasFestival: boolean;
  hasFamily: boolean;
  isToday: boolean;
  isSelected: boolean;
  onSelect: (date: string) => void;
};

const CELL = 'min-h-16 flex-1 items-center pb-1 active:opacity-60';
/** Two digits must fit a seventh of a small phone, so they grow less than other text. */
const DATE_GROWTH = 1.75;
const DATE = '-mt-0.5 web:text-[length:min(1rem,28px)] web:leading-[1.5]';
/** A plain style, as resolving a class in every cell slows a step. */
const MARKS = { height: 12, flexDirection: 'row', alignItems: 'center', gap: 2 } as const;
const NAME = 'text-center text-[length:0.625rem] leading-[0.875rem] web:text-[length:min(0.625rem,12.5px)]';

export function DayCell(props: Props): ReactElement {
  const { date, moon, label, tithi, name, hasVrat, hasFestival, hasFamily, isToday, isSelected, onSelect } = props;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-expanded={isSelected}
      onPress={() => onSelect(date)}
      className={`${CELL} ${isToday ? 'bg-active-fill' : 'bg-card'}`}
    >
      <Text size="compact" tone="quiet" numberOfLines={1}>
        {tithi}
      </Text>
      <Text
        strong
        maxFontSizeMultiplier={DATE_GROWTH}
        tone={isToday ? 'active' : 'text'}
        className={isToday ? `${DATE} underline` : DATE}
      >
        {dayOfMonth(date)}
      </Text>
      {(moon || hasVrat || hasFestival || hasFamily) && (
        <View style={MARKS}>
          {moon && <Moon phase={moon} />}
          {hasVrat && <Dot kind="vrat" />}
          {hasFestival && <Dot kind="festival" />}
          {hasFamily && <Dot kind="family" />}
        </View>
      )}
      {name && (
        <Text size="compact" tone="active" numberOfLines={2} className={NAME}>
          {name}
        </Text>
      )}
      {isSelected && <View className="absolute inset-0 border-2 border-brand" />}
    </Pressable>
  );
}
