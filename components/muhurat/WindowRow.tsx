import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { QualityChip } from '@/components/day/QualityChip';
import { Bell } from '@/components/reminders/Bell';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { fullWindowName, overlapText, timeRange } from '@/lib/i18n';
import { type Avoided, overlapsWith, type TimeWindow } from '@/lib/rules';
import { useClock } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';
import { classNames } from '@/lib/theme/class-names';

type Props = {
  date: string;
  window: TimeWindow;
  /** The day's deciding bad periods. A row that is not itself Ashubh names those that it overlaps. */
  avoided: Avoided[];
  /** In a list whose dividers name each new date, the times need not. */
  isUnderDividers?: boolean;
};

export function WindowRow({ date, window, avoided, isUnderDividers }: Props): ReactElement {
  const t = useWords();
  const phase = useClock(({ now }) => (now >= window.end ? 'past' : now >= window.start ? 'running' : 'ahead'));
  const [explained, setExplained] = useState<string | null>(null);
  const [name, meaning] = t.windows[window.name];
  const isExplained = explained === window.name;
  const notes = window.quality === 'ashubh' ? [] : overlapsWith(window, avoided).map((each) => overlapText(t, each));
  const subject = `${fullWindowName(t, window.name)}, ${timeRange(t, window, date)}`;
  const sentence = [
    subject,
    t.muhurat.qualities[window.quality],
    ...notes,
    phase === 'running' && t.muhurat.now,
    isExplained && meaning,
  ];

  return (
    <View
      className={classNames(
        'flex-row items-center border-t border-border',
        phase === 'running' && 'relative bg-active-fill',
        phase !== 'ahead' && 'pr-11',
      )}
    >
      {phase === 'running' && <View className="absolute inset-y-0 left-0 w-1 bg-saffron" />}
      <Pressable
        role="button"
        aria-label={sentence.filter(Boolean).join('. ')}
        aria-expanded={isExplained}
        onPress={() => setExplained(isExplained ? null : window.name)}
        className="flex-1 flex-row flex-wrap items-center justify-between gap-x-1 gap-y-0.5 py-2 pl-3 active:opacity-60 md:pl-4"
      >
        <View className="max-w-full">
          <Text strong={phase !== 'past'} tone={phase === 'past' ? 'quiet' : 'text'}>
            {name}
            {phase === 'running' && <Text size="caption" tone="active" strong>{` · ${t.muhurat.now}`}</Text>}
          </Text>
          <Text size="secondary" tone="quiet">
            {timeRange(t, window, isUnderDividers ? undefined : date)}
          </Text>
        </View>
        <QualityChip quality={window.quality} />
        {notes.length > 0 && (
          <View className="w-full flex-row items-center gap-1">
            <Icon name="warning-outline" color={phase === 'past' ? 'quiet' : 'ashubh'} size={14} />
            <Text
              size="caption"
              tone={phase === 'past' ? 'quiet' : 'ashubh'}
              strong={phase !== 'past'}
              className="flex-1"
            >
              {notes.join(' · ')}
            </Text>
          </View>
        )}
        {isExplained && (
          <Text size="secondary" className="w-full">
            {meaning}
          </Text>
        )}
      </Pressable>
      {phase === 'ahead' && <Bell target={{ kind: 'row', date, window }} subject={subject} />}
    </View>
  );
}
