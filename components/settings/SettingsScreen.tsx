import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { PlaceSheet } from '@/components/day/PlaceChip';
import { LanguageChoice } from '@/components/frame/LanguageChoice';
import { openRoute } from '@/components/frame/navigation';
import { Screen } from '@/components/frame/Screen';
import { AddYearToCalendar } from '@/components/observances/AddToCalendar';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { dateAndTime, ownName, placeName } from '@/lib/i18n';
import { startOfMinute } from '@/lib/rules';
import { refreshCalendar, useFeed } from '@/lib/store/calendar';
import { useToday } from '@/lib/store/clock';
import { useLocation, useSettings } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';
import { AvoidedPeriods } from './AvoidedPeriods';
import { ReminderSwitches } from './ReminderSwitches';
import { TraditionCard } from './TraditionCard';
import { UpcomingReminders } from './UpcomingReminders';

function PlaceSetting({ onChange }: { onChange: () => void }): ReactElement {
  const t = useWords();
  const location = useLocation();
  const coordinates = location.source === 'gps' ? [ownName(t, location)] : [];
  return (
    <Card title={t.settings.place}>
      <LinkRow title={placeName(t, location)} details={coordinates} onPress={onChange} />
    </Card>
  );
}

function CalendarRefresh(): ReactElement {
  const t = useWords();
  const today = useToday();
  const last = useSettings((settings) => settings.lastCalendarRefresh);
  const isRefreshing = useFeed((feed) => feed.isRefreshing);
  return (
    <Card title={t.settings.calendar}>
      <View className="gap-2 p-4">
        <Button
          icon="refresh"
          label={isRefreshing ? t.refresh.busy : t.refresh.action}
          disabled={isRefreshing}
          onPress={refreshCalendar}
        />
        <Text size="secondary" tone="quiet">
          {last ? t.refresh.last(dateAndTime(t, startOfMinute(Date.parse(last)), today)) : t.refresh.never}
        </Text>
      </View>
      <View className="border-t border-border p-4">
        <AddYearToCalendar />
      </View>
    </Card>
  );
}

function About(): ReactElement {
  const { settings } = useWords();
  return (
    <Card title={settings.about}>
      {settings.aboutSections.map(([title, text]) => (
        <View key={title} className="gap-1 border-t border-border px-4 py-3">
          <Text heading={3} strong>
            {title}
          </Text>
          <Text size="secondary" tone="quiet">
            {text}
          </Text>
        </View>
      ))}
    </Card>
  );
}

export function SettingsScreen(): ReactElement {
  const t = useWords();
  const [isChoosingPlace, setIsChoosingPlace] = useState(false);
  return (
    <>
      <Screen title={t.app.tabs.settings}>
        <Card title={t.settings.language}>
          <View className="p-4">
            <LanguageChoice />
          </View>
        </Card>
        <PlaceSetting onChange={() => setIsChoosingPlace(true)} />
        <TraditionCard>
          <AvoidedPeriods />
        </TraditionCard>
        <Card>
          <LinkRow isFirst title={t.family.title} onPress={() => openRoute('/family')} />
        </Card>
        <ReminderSwitches />
        <UpcomingReminders />
        <CalendarRefresh />
        <About />
      </Screen>
      <PlaceSheet isOpen={isChoosingPlace} setIsOpen={setIsChoosingPlace} />
    </>
  );
}
