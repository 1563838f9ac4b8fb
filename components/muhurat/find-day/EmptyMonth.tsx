import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { usePageScroll } from '@/components/frame/ScrollingPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { emptyRangeNote, monthAndYear } from '@/lib/i18n';
import { type DateRange, type DaySearch, nextFoundDay, whyEmpty } from '@/lib/rules';
import { useWords } from '@/lib/store/words';
import { FoundDayCard } from './FoundDayCard';
import { ObstacleList } from './ObstacleList';
import { showMonth } from './SearchControls';

/** Why a month has no day, and the next day that there is. */
export function EmptyMonth({ range, search }: { range: DateRange; search: DaySearch }): ReactElement {
  const t = useWords();
  const scroll = usePageScroll();
  const words = t.occasions.empty;
  const empty = whyEmpty(range, search);
  const next = nextFoundDay(range.to, search);
  const note = emptyRangeNote(t, empty, search.occasion);
  const isForWeekends = empty.cause === 'never-on-weekends' || empty.cause === 'only-on-weekdays';
  return (
    <View className="gap-3">
      <Card title={words.title}>
        {empty.cause === 'conditions' && <ObstacleList obstacles={empty.obstacles} occasion={search.occasion} />}
        {note && <Text className="border-t border-border px-4 py-3">{note}</Text>}
      </Card>
      {isForWeekends && <Button label={words.showWeekdays} onPress={() => router.setParams({ weekends: undefined })} />}
      {next && (
        <>
          <Text heading={2} size="secondary" tone="brand" strong>
            {words.next}
          </Text>
          <FoundDayCard key={next.date} found={next} />
          <Button
            look="primary"
            label={words.goTo(monthAndYear(t, next.date))}
            onPress={() => {
              showMonth(next.date);
              scroll.toTop();
            }}
          />
        </>
      )}
      {!next && !isForWeekends && <Text tone="quiet">{words.noNext}</Text>}
    </View>
  );
}
