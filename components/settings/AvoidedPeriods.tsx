import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { Sheet } from '@/components/frame/Sheet';
import { LinkRow } from '@/components/ui/LinkRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { periodMeaning, periodName, windowNames } from '@/lib/i18n';
import { AVOIDABLE_PERIODS, type AvoidablePeriod } from '@/lib/rules';
import { currentHousehold, setHousehold, useHousehold } from '@/lib/store/household';
import { useWords } from '@/lib/store/words';

function setAvoided(period: AvoidablePeriod, isAvoided: boolean): void {
  const { avoids } = currentHousehold();
  setHousehold({ avoids: AVOIDABLE_PERIODS.filter((each) => (each === period ? isAvoided : avoids.includes(each))) });
}

function Switches(): ReactElement {
  const t = useWords();
  const words = t.muhurat.avoids;
  const { avoids, countsChalAsGood } = useHousehold();
  return (
    <ScrollView tabIndex={0}>
      <Text size="secondary" tone="quiet" className="px-4 py-2.5">
        {words.about}
      </Text>
      {AVOIDABLE_PERIODS.map((period) => (
        <SwitchRow
          key={period}
          title={periodName(t, period)}
          label={words.avoid(periodName(t, period))}
          hint={periodMeaning(t, period)}
          value={avoids.includes(period)}
          onChange={(isAvoided) => setAvoided(period, isAvoided)}
        />
      ))}
      <SwitchRow
        title={words.chal}
        hint={words.chalHint}
        value={countsChalAsGood}
        onChange={(isGood) => setHousehold({ countsChalAsGood: isGood })}
      />
    </ScrollView>
  );
}

/** The household's say in the verdict. */
export function AvoidedPeriods(): ReactElement {
  const t = useWords();
  const words = t.muhurat.avoids;
  const { avoids, countsChalAsGood } = useHousehold();
  const [isOpen, setIsOpen] = useState(false);
  const summary = [windowNames(t, ['rahukaal', ...avoids]), ...(countsChalAsGood ? [words.chalIsGood] : [])];
  return (
    <>
      <LinkRow title={words.title} details={summary} onPress={() => setIsOpen(true)} />
      <Sheet title={words.title} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <Switches />
      </Sheet>
    </>
  );
}
