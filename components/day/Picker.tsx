import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { Pressable, ScrollView } from 'react-native';
import { Sheet } from '@/components/frame/Sheet';
import { Button } from '@/components/ui/Button';
import { useWords } from '@/lib/store/words';
import { nativePickerProps, pickedValue, type PickerProps } from './picker-values';

/** On iOS the picker is a view, so it sits in a sheet. */
export function Picker({ mode, value, onChange, label, className, children }: PickerProps): ReactElement {
  const t = useWords();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable role="button" aria-label={label} onPress={() => setIsOpen(true)} className={className}>
        {children}
      </Pressable>
      <Sheet title={mode === 'date' ? t.dates.pick : t.dates.pickTime} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ScrollView contentContainerClassName="items-center gap-3 p-4">
          <DateTimePicker
            {...nativePickerProps(mode, value)}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={`${t.language}-IN`}
            onValueChange={(_, picked) => onChange(pickedValue(mode, picked))}
          />
          <Button look="primary" label={t.app.done} onPress={() => setIsOpen(false)} className="self-stretch" />
        </ScrollView>
      </Sheet>
    </>
  );
}
