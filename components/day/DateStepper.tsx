import type { ReactElement } from 'react';
import { Icon } from '@/components/ui/Icon';
import { Stepper } from '@/components/ui/Stepper';
import { Text } from '@/components/ui/Text';
import { addDays, FIRST_DATE, LAST_DATE } from '@/lib/engine';
import { relativeDate } from '@/lib/i18n';
import { useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';
import { Picker } from './Picker';

type Props = { date: string; onChange: (date: string) => void };

export function DateTitle({ title, date, onChange }: Props & { title: string }): ReactElement {
  const t = useWords();
  return (
    <Picker
      mode="date"
      value={date}
      onChange={onChange}
      label={`${title}. ${t.dates.pick}`}
      className="min-h-11 shrink flex-row items-center gap-1 rounded-lg active:opacity-60"
    >
      <Text strong className="shrink text-center">
        {title}
      </Text>
      <Icon name="chevron-down" color="quiet" size={16} />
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
        onPress: date > FIRST_DATE ? () => onChange(addDays(date, -1)) : undefined,
      }}
      next={{ label: t.dates.nextDay, onPress: date < LAST_DATE ? () => onChange(addDays(date, 1)) : undefined }}
      home={{ label: t.app.backToToday, onPress: date !== today ? () => onChange(today) : undefined }}
    >
      <DateTitle title={relativeDate(t, date, today)} date={date} onChange={onChange} />
    </Stepper>
  );
}
