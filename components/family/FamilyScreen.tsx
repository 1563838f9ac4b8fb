import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { goBack, openRoute } from '@/components/frame/navigation';
import { Screen } from '@/components/frame/Screen';
import { AddYearToCalendar } from '@/components/observances/AddToCalendar';
import { FamilyCopyButtons } from '@/components/observances/FamilyCopyButtons';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { MOST_FAMILY_DAYS, nextFamilyDates } from '@/lib/rules';
import { useToday } from '@/lib/store/clock';
import { useFamilyDays } from '@/lib/store/family';
import { familyFormRoute } from '@/lib/store/routes';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';
import { FamilyRow } from './FamilyRow';

const SCREENFUL = 8;

function Invitation(): ReactElement {
  const t = useWords();
  return (
    <View className="items-center gap-2 px-2 pb-2 pt-6">
      <Icon name="people-outline" color="brand" size={44} />
      <Text heading={2} size="title" strong className="text-center">
        {t.family.emptyTitle}
      </Text>
      <Text tone="quiet" className="text-center">
        {t.family.empty}
      </Text>
    </View>
  );
}

export function FamilyScreen(): ReactElement {
  const t = useWords();
  const days = useFamilyDays();
  const rows = nextFamilyDates(useToday(), days, useLocation());
  return (
    <Screen scrollsItself title={t.family.title} onBack={goBack}>
      <FlatList
        data={rows}
        keyExtractor={({ day }) => day.id}
        renderItem={({ item }) => <FamilyRow {...item} />}
        contentContainerClassName="px-4 py-3"
        ListHeaderComponent={
          <View className="gap-3 pb-3">
            {days.length === 0 && <Invitation />}
            {days.length < MOST_FAMILY_DAYS ? (
              <Button look="primary" icon="add" label={t.family.add} onPress={() => openRoute(familyFormRoute())} />
            ) : (
              <Notice message={t.family.full} />
            )}
          </View>
        }
        ListFooterComponent={
          <View className="gap-5 pt-3">
            <FamilyCopyButtons />
            <AddYearToCalendar />
          </View>
        }
        initialNumToRender={SCREENFUL}
        windowSize={5}
      />
    </Screen>
  );
}
