import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { TimeField } from '@/components/day/TimeField';
import { Choices } from '@/components/ui/Choices';
import { Text } from '@/components/ui/Text';
import { attempt, istDateAt } from '@/lib/engine';
import { relativeDate, shownDateOf } from '@/lib/i18n';
import { findTimes } from '@/lib/rules';
import { useNow } from '@/lib/store/clock';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';
import { ClearWindowRow } from './ClearWindowRow';

const LENGTHS = [30, 45, 60, 90];
const HOUR_MODES = ['daytime', 'chosenHours'] as const;

export function FindTime(): ReactElement {
  const t = useWords();
  const { find } = t.muhurat;
  const now = useNow();
  const location = useLocation();
  const [minutes, setMinutes] = useState(LENGTHS[0]);
  const [mode, setMode] = useState<(typeof HOUR_MODES)[number]>('daytime');
  const [hours, setHours] = useState({ from: '10:00', to: '18:00' });
  const { value: found, problem } = attempt(() => findTimes(now, location, minutes, mode === 'daytime' ? mode : hours));

  const listed = found ?? [];

  const form = (
    <View className="gap-3 p-4 pb-2">
      <Choices label={find.length} options={LENGTHS} nameOf={t.dates.minutes} value={minutes} onChange={setMinutes} />
      <Choices label={find.hours} options={HOUR_MODES} nameOf={(each) => find[each]} value={mode} onChange={setMode} />
      {mode === 'chosenHours' && (
        <>
          <TimeField label={find.from} value={hours.from} onChange={(from) => setHours({ ...hours, from })} />
          <TimeField label={find.to} value={hours.to} onChange={(to) => setHours({ ...hours, to })} />
        </>
      )}
      <Text heading={3} size="secondary" tone="brand" strong>
        {find.results}
      </Text>
    </View>
  );

  const today = istDateAt(now);
  return (
    <ScrollView>
      {form}
      {listed.map((clear) => {
        const date = shownDateOf(clear.start);
        return <ClearWindowRow key={clear.end} label={relativeDate(t, date, today)} clear={clear} dateInView={date} />;
      })}
      {listed.length === 0 && (
        <Text tone="quiet" className="px-4">
          {problem ? t.app.problems[problem] : find.none}
        </Text>
      )}
    </ScrollView>
  );
}
