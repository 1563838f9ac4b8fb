import { type ReactElement, useMemo, useState } from 'react';
import { ScrollView } from 'react-native';
import { TimeField } from '@/components/day/TimeField';
import { Choices } from '@/components/ui/Choices';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/Text';
import { useHeadFirst } from '@/components/ui/use-head-first';
import { attempt, istDateAt } from '@/lib/engine';
import { relativeDate, shownDateOf } from '@/lib/i18n';
import { findTimes } from '@/lib/rules';
import { useNow } from '@/lib/store/clock';
import { useLocation, useWords } from '@/lib/store/settings';
import { ClearWindowRow } from './ClearWindowRow';

const LENGTHS = [30, 45, 60, 90];
const SCREENFUL = 4;
const HOUR_MODES = ['daytime', 'chosenHours'] as const;

export function FindTime(): ReactElement {
  const t = useWords();
  const { find } = t.muhurat;
  const now = useNow();
  const location = useLocation();
  const [minutes, setMinutes] = useState(LENGTHS[0]);
  const [mode, setMode] = useState<(typeof HOUR_MODES)[number]>('daytime');
  const [hours, setHours] = useState({ from: '10:00', to: '18:00' });
  const { value: found, problem } = useMemo(
    () => attempt(() => findTimes(now, location, minutes, mode === 'daytime' ? mode : hours)),
    [now, location, minutes, mode, hours],
  );

  const listed = useHeadFirst(found, SCREENFUL);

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
      {listed.map((clear, position) => {
        const date = shownDateOf(clear.start);
        return <ClearWindowRow key={position} label={relativeDate(t, date, today)} clear={clear} dateInView={date} />;
      })}
      {listed.length === 0 && (
        <Text tone="quiet" className="px-4">
          {problem ? t.app.problems[problem] : find.none}
        </Text>
      )}
    </ScrollView>
  );
}
