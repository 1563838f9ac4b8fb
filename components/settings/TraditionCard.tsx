import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Sheet } from '@/components/frame/Sheet';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { LinkRow } from '@/components/ui/LinkRow';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { MONTH_SYSTEMS, MONTHLY_VRATS, type MonthlyVrat, TRADITIONS } from '@/lib/rules';
import { currentHousehold, setHousehold, useHousehold } from '@/lib/store/household';
import { useSettings } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';

const TRADITION_OPTIONS = ['both', ...TRADITIONS] as const;
const MONTH_OPTIONS = ['byPlace', ...MONTH_SYSTEMS] as const;

function Explained({ meaning, children }: { meaning: string; children: ReactNode }): ReactElement {
  return (
    <View className="gap-1.5 border-t border-border px-4 py-3">
      {children}
      <Text size="secondary" tone="quiet" aria-live="polite">
        {meaning}
      </Text>
    </View>
  );
}

function TraditionChoice(): ReactElement {
  const words = useWords().tradition;
  const value = useHousehold().tradition ?? 'both';
  return (
    <Explained meaning={words.meanings[value]}>
      <Choices
        inPairs
        label={words.ekadashi}
        options={TRADITION_OPTIONS}
        nameOf={(option) => (option === 'both' ? words.both : words.names[option])}
        value={value}
        onChange={(option) => setHousehold({ tradition: option === 'both' ? null : option })}
      />
    </Explained>
  );
}

function MonthChoice(): ReactElement {
  const words = useWords().tradition;
  const { months } = useHousehold();
  const chosen = useSettings((settings) => settings.household.months);
  return (
    <Explained meaning={words.systemMeanings[months]}>
      <Choices
        label={words.months}
        options={MONTH_OPTIONS}
        nameOf={(option) => (option === 'byPlace' ? words.byPlace : words.systems[option])}
        value={chosen ?? 'byPlace'}
        onChange={(option) => setHousehold({ months: option === 'byPlace' ? null : option })}
      />
    </Explained>
  );
}

function keep(vrat: MonthlyVrat, isKept: boolean): void {
  const { vratsKept } = currentHousehold();
  setHousehold({ vratsKept: MONTHLY_VRATS.filter((each) => (each === vrat ? isKept : vratsKept.includes(each))) });
}

function VratsKept(): ReactElement {
  const words = useWords().tradition;
  const { vratsKept } = useHousehold();
  const [isOpen, setIsOpen] = useState(false);
  const summary = vratsKept.map((vrat) => words.vrats[vrat]).join(', ') || words.noneKept;
  return (
    <>
      <LinkRow title={words.vratsKept} details={[summary]} onPress={() => setIsOpen(true)} />
      <Sheet title={words.vratsKept} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <ScrollView tabIndex={0}>
          <Text size="secondary" tone="quiet" className="px-4 py-3">
            {words.vratsKeptHint}
          </Text>
          {MONTHLY_VRATS.map((vrat) => (
            <SwitchRow
              key={vrat}
              title={words.vrats[vrat]}
              hint={words.vratMeanings[vrat]}
              value={vratsKept.includes(vrat)}
              onChange={(isKept) => keep(vrat, isKept)}
            />
          ))}
        </ScrollView>
      </Sheet>
    </>
  );
}

/** `children` are further rows of the same group. */
export function TraditionCard({ children }: { children?: ReactNode }): ReactElement {
  return (
    <Card title={useWords().tradition.title}>
      <TraditionChoice />
      <MonthChoice />
      <VratsKept />
      {children}
    </Card>
  );
}
