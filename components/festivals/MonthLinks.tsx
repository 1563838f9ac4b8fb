import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openRoute } from '@/components/frame/navigation';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { chhathRoute, vratYearRoute } from '@/lib/store/routes';
import { useWords } from '@/lib/store/words';

export function SearchAndFamily(): ReactElement {
  const t = useWords();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        icon="search"
        label={t.festivalSearch.title}
        onPress={() => openRoute('/search')}
        className="min-h-11 grow py-1"
      />
      <Button
        icon="people-outline"
        label={t.family.title}
        onPress={() => openRoute('/family')}
        className="min-h-11 grow py-1"
      />
    </View>
  );
}

/** From the present month Chhath is the next one. From any other, it is that of the year in view. */
export function YearLinks({ year, isThisMonth }: { year: number; isThisMonth: boolean }): ReactElement {
  const t = useWords();
  return (
    <Card>
      <LinkRow
        isFirst
        title={t.monthView.yearLists}
        details={[t.monthView.yearListsHint]}
        onPress={() => openRoute(vratYearRoute('ekadashi', year))}
      />
      <LinkRow
        title={t.calendar.chhath}
        details={[t.calendar.chhathHint]}
        onPress={() => openRoute(isThisMonth ? '/chhath' : chhathRoute(year))}
      />
    </Card>
  );
}
