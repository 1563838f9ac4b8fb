import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { addDays } from '@/lib/engine';
import { relativeDate } from '@/lib/i18n';
import { useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';
import { goIfInRange } from './in-range';
import { Picker } from './Picker';

type Props = { date: string; onChange: (date: string) => void };

export function DateTitle({ title, date, onChange }: Props & { title: string }): ReactElement {
  const t = useWords();
  return (
    <Picker
      mode="date"
      value={date}
      onChange={(picked) => goIfInRange(picked, onChange)}
      label={`${title}. ${t.dates.pick}`}
      className="min-h-11 max-w-full flex-row items-center gap-1.5 rounded-lg active:opacity-60"
    >
      <Text strong className="shrink text-center">
        {title}
      </Text>
      <Icon name="calendar-outline" color="brand" size={18} />
    </Picker>
  );
}

export function DateStepper({ date, onChange }: Props): ReactElement {
  const t = useWords();
  const today = useToday();
  return (
    <Stepper
      previous={{
        label: t.dates.previousDay,
        onPress: () => goIfInRange(addDays(date, -1), onChange),
      }}
      next={{ label: t.dates.nextDay, onPress: () => goIfInRange(addDays(date, 1), onChange) }}
      home={{ label: t.app.backToToday, onPress: date !== today ? () => onChange(today) : undefined }}
    >
      <DateTitle title={relativeDate(t, date, today)} date={date} onChange={onChange} />
    </Stepper>
  );
}
