import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { DateTitle } from '@/components/day/DateStepper';
import { goIfInRange } from '@/components/day/in-range';
import { useChangeParams } from '@/components/frame/navigation';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { monthStart } from '@/lib/calendar/months';
import { monthAndYear } from '@/lib/i18n';
import { type Occasion, OCCASIONS } from '@/lib/rules';
import { monthParam } from '@/lib/store/routes';
import { useWords } from '@/lib/store/words';
import type { Question } from './use-day-search';
import { WhyNot } from './WhyNot';

export const showMonth = (date: string): void => router.setParams({ month: monthParam(date) });

export function OccasionChoice({ occasion }: { occasion: Occasion | null }): ReactElement {
  const t = useWords();
  return (
    <View className="p-3">
      <Choices
        inPairs
        hidesLabel
        label={t.occasions.occasion}
        options={OCCASIONS}
        nameOf={(each) => t.occasions.names[each][0]}
        value={occasion}
        onChange={(chosen) => router.setParams({ occasion: chosen })}
      />
    </View>
  );
}

/** The question lives in the route, so that Back from a day returns to the same list. */
export function SearchControls({ question, month }: { question: Question; month: string }): ReactElement {
  const t = useWords();
  const changeParams = useChangeParams();
  return (
    <>
      <Card>
        <OccasionChoice occasion={question.occasion} />
        <SwitchRow
          title={t.occasions.weekendsOnly}
          value={question.isWeekendsOnly}
          onChange={(isOn) => changeParams({ weekends: isOn ? '1' : undefined })}
        />
        <WhyNot question={question} month={month} />
      </Card>
      <Stepper
        previous={{ label: t.dates.previousMonth, onPress: () => goIfInRange(monthStart(month, -1), showMonth) }}
        next={{ label: t.dates.nextMonth, onPress: () => goIfInRange(monthStart(month, 1), showMonth) }}
      >
        <DateTitle title={monthAndYear(t, month)} date={month} onChange={showMonth} />
      </Stepper>
    </>
  );
}
