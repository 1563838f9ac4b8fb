import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { useWords } from '@/lib/store/words';
import { nativePickerProps, pickedValue, type PickerProps } from './picker-values';

export function Picker({ mode, value, onChange, label, className, children }: PickerProps): ReactElement {
  const t = useWords();
  const open = (): void =>
    DateTimePickerAndroid.open({
      ...nativePickerProps(mode, value),
      positiveButton: { label: t.app.done },
      negativeButton: { label: t.app.close },
      onValueChange: (_, picked) => onChange(pickedValue(mode, picked)),
    });
  return (
    <Pressable role="button" aria-label={label} onPress={open} className={className}>
      {children}
    </Pressable>
  );
}
