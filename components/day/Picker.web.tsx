import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { FIRST_DATE, LAST_DATE } from '@/lib/engine';
import { classNames } from '@/lib/theme/class-names';
import type { PickerProps } from './picker-values';

/** The browser's own input lies unseen over our label. */
export function Picker({ mode, value, onChange, label, className, children }: PickerProps): ReactElement {
  // Typing a year passes through 0002 and 0202 on its way to 2027. A whole date is passed on, even out of range.
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  return (
    <View className={classNames(className, 'relative has-[:focus-visible]:outline has-[:focus-visible]:outline-brand')}>
      {children}

      <input
        type={mode}
        required
        aria-label={label}
        value={halfTyped ?? value}
        {...(mode === 'date' && { min: FIRST_DATE, max: LAST_DATE })}
        onClick={(event) => event.currentTarget.showPicker()}
        onBlur={() => setHalfTyped(null)}
        onChange={({ target }) => {
          const isWhole = target.value !== '' && !target.value.startsWith('0');
          setHalfTyped(target.validity.valid ? null : target.value);
          if (target.validity.valid || isWhole) onChange(target.value);
        }}
        className="absolute inset-0 h-full w-full cursor-pointer opacity-0 [&::-webkit-calendar-picker-indicator]:hidden"
      />
    </View>
  );
}
