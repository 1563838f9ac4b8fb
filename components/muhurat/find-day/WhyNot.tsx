import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { DateStepper } from '@/components/day/DateStepper';
import { Sheet } from '@/components/frame/Sheet';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { monthStart } from '@/lib/calendar/months';
import { findDays, whyNot } from '@/lib/rules';
import { useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';
import { FoundDayCard } from './FoundDayCard';
import { ObstacleList } from './ObstacleList';
import { type Question, useDaySearch } from './use-day-search';

type Props = { question: Question; month: string };

function Reasons({ question, month }: Props): ReactElement {
  const t = useWords();
  const today = useToday();
  const [date, setDate] = useState(monthStart(today) === month ? today : month);
  const search = useDaySearch(question, date);
  const [found] = findDays({ from: date, to: date }, search);
  return (
    <ScrollView tabIndex={0}>
      <View className="gap-3 p-4">
        <Text size="secondary" tone="quiet" className="text-center">
          {t.occasions.names[question.occasion][1]}
        </Text>
        <DateStepper date={date} onChange={setDate} />
        {found ? (
          <>
            <Text tone="shubh" strong>
              {t.occasions.whyNot.listed}
            </Text>
            <FoundDayCard key={date} found={found} />
          </>
        ) : (
          <Card title={t.occasions.whyNot.notListed}>
            <ObstacleList obstacles={whyNot(date, search)} occasion={question.occasion} />
          </Card>
        )}
      </View>
    </ScrollView>
  );
}

/** A row that opens a sheet, which says of any date what it fails. */
export function WhyNot(props: Props): ReactElement {
  const t = useWords();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <LinkRow title={t.occasions.whyNot.action} onPress={() => setIsOpen(true)} />
      <Sheet isTall title={t.occasions.whyNot.title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Reasons {...props} />
      </Sheet>
    </>
  );
}
