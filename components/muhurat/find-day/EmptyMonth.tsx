import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useChangeParams } from '@/components/frame/navigation';
import { usePageScroll } from '@/components/frame/ScrollingPage';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { emptyRangeNote, monthAndYear } from '@/lib/i18n';
import type { NoDays, Occasion } from '@/lib/rules';
import { useWords } from '@/lib/store/words';
import { FoundDayCard } from './FoundDayCard';
import { ObstacleList } from './ObstacleList';
import { showMonth } from './SearchControls';

export function EmptyMonth({ empty, next, occasion }: NoDays & { occasion: Occasion }): ReactElement {
  const t = useWords();
  const scroll = usePageScroll();
  const words = t.occasions.empty;
  const changeParams = useChangeParams();
  const note = emptyRangeNote(t, empty, occasion);
  const isForWeekends = empty.cause === 'never-on-weekends' || empty.cause === 'only-on-weekdays';
  return (
    <View className="gap-3">
      <Card title={words.title}>
        {empty.cause === 'conditions' && <ObstacleList obstacles={empty.obstacles} occasion={occasion} />}
        {note && <Text className="border-t border-border px-4 py-3">{note}</Text>}
      </Card>
      {isForWeekends && <Button label={words.showWeekdays} onPress={() => changeParams({ weekends: undefined })} />}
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
