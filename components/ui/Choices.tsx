import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { classNames } from '@/lib/theme/class-names';
import { FieldError } from './FieldError';
import { Text } from './Text';

type Props<Value> = {
  label: string;
  /** Where the options say enough, the label is for screen readers alone. */
  hidesLabel?: boolean;
  options: readonly Value[];
  nameOf: (value: Value) => string;
  /** Null while nothing is chosen. */
  value: Value | null;
  error?: string;
  /** Sets the options two to a row. */
  inPairs?: boolean;
  onChange: (value: Value) => void;
};

export function Choices<Value extends string | number>(props: Props<Value>): ReactElement {
  const { label, hidesLabel, options, nameOf, value, error, inPairs, onChange } = props;
  return (
    <View className="gap-1.5">
      {!hidesLabel && (
        <Text size="secondary" tone="quiet">
          {label}
        </Text>
      )}
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
        {options.map((option) => (
          <Pressable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            className={classNames(
              'min-h-11 min-w-11 max-w-full grow items-center justify-center rounded-lg border px-2 py-1 active:opacity-70',
              inPairs && 'min-w-[45%]',
              option === value ? 'border-brand bg-brand' : 'border-outline bg-card',
            )}
          >
            <Text size="secondary" tone={option === value ? 'on-brand' : 'text'} strong={option === value}>
              {nameOf(option)}
            </Text>
          </Pressable>
        ))}
      </View>
      <FieldError error={error} />
    </View>
  );
}
