import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { ListSheet } from '@/components/frame/ListSheet';
import { openRoute } from '@/components/frame/navigation';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { DOUBLE_TAP_TIME } from '@/components/ui/use-has-settled';
import { dateAndTime } from '@/lib/i18n';
import type { ReminderRef } from '@/lib/reminders';
import { useToday } from '@/lib/store/clock';
import { setReminder } from '@/lib/store/reminder-actions';
import { ringAgain } from '@/lib/store/reminder-warnings';
import { type UpcomingReminder, useRangAheadCount, useUpcomingReminders } from '@/lib/store/upcoming-reminders';
import { useWords } from '@/lib/store/words';

const SHOWN_ON_PAGE = 5;

let isRemoving = false;

/** The next row slides under the finger, so the second tap of a double tap is not meant for it. */
function remove(reminder: ReminderRef): void {
  if (isRemoving) return;
  isRemoving = true;
  setTimeout(() => (isRemoving = false), DOUBLE_TAP_TIME);
  void setReminder(reminder, false);
}

function UpcomingRow({ upcoming }: { upcoming: UpcomingReminder }): ReactElement {
  const t = useWords();
  const today = useToday();
  const { reminder, title, ringsAt, note, route } = upcoming;
  const when = ringsAt === null ? t.reminders.cannotBeKept : dateAndTime(t, ringsAt, today);
  return (
    <View className="flex-row items-center border-t border-border pr-1.5">
      <Pressable
        role="button"
        onPress={() => openRoute(route)}
        className="min-h-12 flex-1 py-2.5 pl-4 active:opacity-70"
      >
        <Text strong>{title}</Text>
        <Text size="secondary" tone="quiet">
          {when}
        </Text>
        {note && (
          <Text size="secondary" tone="quiet">
            {note}
          </Text>
        )}
      </Pressable>
      <IconButton icon="close" color="quiet" label={t.reminders.remove(title, when)} onPress={() => remove(reminder)} />
    </View>
  );
}

export function UpcomingReminders(): ReactElement {
  const { reminders } = useWords();
  const upcoming = useUpcomingReminders();
  const rangAhead = useRangAheadCount();
  const [showsAll, setShowsAll] = useState(false);
  const shown = upcoming.slice(0, SHOWN_ON_PAGE);
  return (
    <>
      {rangAhead > 0 && (
        <Notice message={reminders.rangAhead(rangAhead)} action={{ label: reminders.ringAgain, onPress: ringAgain }} />
      )}
      <Card title={reminders.upcoming}>
        {shown.map((each) => (
          <UpcomingRow key={each.key} upcoming={each} />
        ))}
        {shown.length < upcoming.length && (
          <LinkRow title={reminders.showAll(upcoming.length)} onPress={() => setShowsAll(true)} />
        )}
        {upcoming.length === 0 && (
          <Text size="secondary" tone="quiet" className="p-4">
            {reminders.noneUpcoming}
          </Text>
        )}
      </Card>
      <ListSheet
        title={reminders.upcoming}
        isOpen={showsAll}
        onClose={() => setShowsAll(false)}
        data={upcoming}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <UpcomingRow upcoming={item} />}
      />
    </>
  );
}
