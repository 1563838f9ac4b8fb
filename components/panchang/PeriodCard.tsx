import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Bell } from '@/components/reminders/Bell';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { overlapText, periodMeaning, periodName, timeRange } from '@/lib/i18n';
import { holds, type ListedPeriod, type PeriodList } from '@/lib/rules';
import { useClock } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';
import { classNames } from '@/lib/theme/class-names';

function PeriodRow({ date, period, overlaps }: ListedPeriod & { date: string }): ReactElement {
  const t = useWords();
  const isRunning = useClock(({ now }) => holds(period, now));
  const [isExplained, setIsExplained] = useState(false);
  const isWindow = 'name' in period;
  const term = isWindow ? period.name : period.kind;
  const name = periodName(t, term);
  const times = timeRange(t, period, date);
  return (
    <View className={classNames('flex-row items-center border-t border-border', isRunning && 'bg-active-fill')}>
      <Pressable
        role="button"
        aria-expanded={isExplained}
        onPress={() => setIsExplained(!isExplained)}
        className="flex-1 gap-0.5 px-4 py-2 active:opacity-60"
      >
        <Text strong>
          {name}
          {isRunning && <Text size="caption" tone="active" strong>{` · ${t.muhurat.now}`}</Text>}
        </Text>
        <Text size="secondary" tone="quiet">
          {times}
        </Text>
        {overlaps.length > 0 && (
          <View className="flex-row items-center gap-1">
            <Icon name="warning-outline" color="ashubh" size={14} />
            <Text size="caption" tone="ashubh" className="flex-1">
              {overlaps.map((overlap) => overlapText(t, overlap)).join(' · ')}
            </Text>
          </View>
        )}
        {isExplained && <Text size="secondary">{periodMeaning(t, term)}</Text>}
      </Pressable>
      {period.quality === 'shubh' && (
        <Bell
          target={isWindow ? { kind: 'row', date, window: period } : { kind: 'period', date, window: period }}
          subject={`${name}, ${times}`}
        />
      )}
    </View>
  );
}

export function PeriodCard({ title, date, list }: { title: string; date: string; list: PeriodList }): ReactElement {
  const t = useWords();
  return (
    <Card title={title}>
      {list.rows.map((row) => (
        <PeriodRow key={`${row.period.kind} ${row.period.ordinal}`} date={date} {...row} />
      ))}
      {list.absent.length > 0 && (
        <Text size="secondary" tone="quiet" className="border-t border-border px-4 py-3">
          {t.panchang.absent(list.absent.map((kind) => periodName(t, kind)).join(', '))}
        </Text>
      )}
    </Card>
  );
}
