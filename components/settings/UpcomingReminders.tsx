import { type ReactElement, useState } from 'react';
import { openRoute } from '@/components/frame/navigation';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { dateAndTime } from '@/lib/i18n';
import { useToday } from '@/lib/store/clock';
import { useUpcomingReminders } from '@/lib/store/upcoming-reminders';
import { useWords } from '@/lib/store/words';

const SHOWN_AT_FIRST = 5;

export function UpcomingReminders(): ReactElement {
  const t = useWords();
  const today = useToday();
  const upcoming = useUpcomingReminders();
  const [showsAll, setShowsAll] = useState(false);
  const shown = showsAll ? upcoming : upcoming.slice(0, SHOWN_AT_FIRST);
  return (
    <Card title={t.reminders.upcoming}>
      {shown.map(({ key, title, ringsAt, route, isScheduled }) => (
        <LinkRow
          key={key}
          title={title}
          details={[dateAndTime(t, ringsAt, today), ...(isScheduled ? [] : [t.reminders.notYetScheduled])]}
          onPress={() => openRoute(route)}
        />
      ))}
      {shown.length < upcoming.length && (
        <LinkRow title={t.reminders.showAll(upcoming.length)} onPress={() => setShowsAll(true)} />
      )}
      {upcoming.length === 0 && (
        <Text size="secondary" tone="quiet" className="p-4">
          {t.reminders.noneUpcoming}
        </Text>
      )}
    </Card>
  );
}
