import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { bellText } from '@/lib/i18n';
import { useNow } from '@/lib/store/clock';
import { setReminder } from '@/lib/store/reminder-actions';
import { type LitBell, useLitBells } from '@/lib/store/reminders';
import { useWords } from '@/lib/store/words';
import { BellButton } from './Bell';

function BellRow({ bell }: { bell: LitBell }): ReactElement {
  const { title, facts } = bellText(useWords(), bell);
  return (
    <View className="flex-row items-center border-t border-border py-2.5 pl-4 pr-1.5">
      <View accessible className="flex-1">
        <Text strong>{title}</Text>
        <Text size="secondary" tone="quiet">
          {facts.join(' · ')}
        </Text>
      </View>
      <BellButton
        moment={bell.moment}
        subject={title}
        onChange={(on) => setReminder({ type: 'muhurat', refId: bell.refId }, on)}
      />
    </View>
  );
}

/** A day's bells that are for no window's start, such as one at the start of the user's own hours. */
export function DayBells({ date }: { date: string }): ReactElement | null {
  const t = useWords();
  const now = useNow();
  const bells = [...useLitBells((lit) => lit.bells).values()]
    .filter((bell) => bell.kind === 'clear' && bell.date === date && !bell.isAtStart && bell.moment > now)
    .sort((a, b) => a.moment - b.moment);
  if (bells.length === 0) return null;
  return (
    <Card title={t.reminders.bellsOfDay}>
      {bells.map((bell) => (
        <BellRow key={bell.refId} bell={bell} />
      ))}
    </Card>
  );
}
