import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import type { Occurrence } from '@/lib/rules';
import { exportObservance, exportYear } from '@/lib/store/calendar-export';
import { useWords } from '@/lib/store/words';

type ButtonProps = { label: string; send: () => Promise<void>; className?: string };

function CalendarButton({ label, send, className }: ButtonProps): ReactElement {
  const { calendar } = useWords().files;
  const [isBusy, setIsBusy] = useState(false);

  function onPress(): void {
    setIsBusy(true);
    void send().then(() => setIsBusy(false));
  }

  return (
    <Button
      label={isBusy ? calendar.busy : label}
      icon="calendar-outline"
      disabled={isBusy}
      onPress={onPress}
      className={className}
    />
  );
}

export function AddToCalendar({ occurrence, className }: { occurrence: Occurrence; className?: string }): ReactElement {
  const { calendar } = useWords().files;
  return <CalendarButton label={calendar.add} send={() => exportObservance(occurrence)} className={className} />;
}

export function AddYearToCalendar(): ReactElement {
  const { calendar } = useWords().files;
  return (
    <View className="gap-3">
      <Text size="secondary" tone="quiet">
        {calendar.yearHolds}
      </Text>
      <CalendarButton label={calendar.addYear} send={exportYear} />
    </View>
  );
}
