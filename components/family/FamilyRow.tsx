import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { openRoute } from '@/components/frame/navigation';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { lunarDateName, relativeDate } from '@/lib/i18n';
import type { NextFamilyDate } from '@/lib/rules';
import { useToday } from '@/lib/store/clock';
import { useHousehold } from '@/lib/store/household';
import { familyFormRoute, observanceRoute } from '@/lib/store/routes';
import { useWords } from '@/lib/store/words';

export function FamilyRow({ day, next }: NextFamilyDate): ReactElement {
  const t = useWords();
  const today = useToday();
  const { months } = useHousehold();
  const form = familyFormRoute(day.id);
  return (
    <View className="mb-2 flex-row items-center overflow-hidden rounded-xl border border-border bg-card pr-1">
      <Pressable
        role="button"
        onPress={() => openRoute(next ? observanceRoute(next) : form)}
        className="flex-1 py-2.5 pl-4 active:opacity-60"
      >
        <Text strong>{day.name}</Text>
        <Text size="secondary" tone="quiet">
          {`${t.family.kinds[day.kind]} · ${lunarDateName(t, day, months)}`}
        </Text>
        <Text size="secondary" tone="brand" strong>
          {next ? relativeDate(t, next.date, today) : t.family.noNext}
        </Text>
      </Pressable>
      <IconButton
        icon="create-outline"
        color="brand"
        label={t.family.editName(day.name)}
        onPress={() => openRoute(form)}
      />
    </View>
  );
}
