import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { istInstantOf } from '@/lib/engine';
import { time } from '@/lib/i18n';
import { useWords } from '@/lib/store/words';
import { Picker } from './Picker';

/** `value` is IST, as "HH:mm". `subject` tells a screen reader whose time it is. */
type Props = { label: string; subject?: string; value: string; onChange: (value: string) => void };

export function TimeField({ label, subject, value, onChange }: Props): ReactElement {
  const t = useWords();
  const shown = time(t, istInstantOf(0, value));
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text size="secondary" tone="quiet">
        {label}
      </Text>
      <Picker
        mode="time"
        value={value}
        onChange={onChange}
        label={[subject, label, shown].filter(Boolean).join(', ')}
        className="min-h-11 flex-row items-center gap-2 rounded-lg border border-outline px-3 active:opacity-70"
      >
        <Icon name="time-outline" color="brand" size={18} />
        <Text strong>{shown}</Text>
      </Picker>
    </View>
  );
}
