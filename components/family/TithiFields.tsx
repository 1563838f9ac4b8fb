import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Choices } from '@/components/ui/Choices';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { type FamilyDraft, type LunarField, TITHIS_A_PAKSH } from '@/lib/calendar/family-draft';
import { SIGNS } from '@/lib/engine';
import { useHousehold } from '@/lib/store/household';
import { useWords } from '@/lib/store/words';

const countTo = (last: number): number[] => Array.from({ length: last }, (_, i) => i + 1);
const MONTHS = countTo(SIGNS);
const TITHI_NUMBERS = countTo(TITHIS_A_PAKSH);
const PAKSHAS = ['Shukla', 'Krishna'] as const;

type Props = { draft: FamilyDraft; unchosen: LunarField[]; onChange: (change: Partial<FamilyDraft>) => void };

export function TithiFields({ draft, unchosen, onChange }: Props): ReactElement {
  const t = useWords();
  const { months } = useHousehold();
  const { purnima, amavasya, tithis } = t.panchang;
  const lastTithi = draft.paksh ? { Shukla: purnima, Krishna: amavasya }[draft.paksh] : `${purnima} / ${amavasya}`;
  const errorOf = (field: LunarField): string | undefined =>
    unchosen.includes(field) ? t.familyForm.unchosen[field] : undefined;
  return (
    <View className="gap-3">
      <View className="gap-1.5">
        <Choices
          label={t.familyForm.lunarMonths[months]}
          options={MONTHS}
          nameOf={(month) => t.panchang.months[month - 1]}
          value={draft.lunarMonth}
          onChange={(lunarMonth) => onChange({ lunarMonth })}
          error={errorOf('lunarMonth')}
        />
        <Text size="caption" tone="quiet">
          {t.familyForm.systems[months]}
        </Text>
      </View>
      <Choices
        label={t.panchang.paksh}
        options={PAKSHAS}
        nameOf={(paksh) => t.panchang.pakshas[paksh]}
        value={draft.paksh}
        onChange={(paksh) => onChange({ paksh })}
        error={errorOf('paksh')}
      />
      <Choices
        label={t.panchang.tithi}
        options={TITHI_NUMBERS}
        nameOf={(number) => (number === TITHIS_A_PAKSH ? lastTithi : `${number} ${tithis[number - 1]}`)}
        value={draft.tithiNumber}
        onChange={(tithiNumber) => onChange({ tithiNumber })}
        error={errorOf('tithiNumber')}
      />
      <Card>
        <View className="-mt-px">
          <SwitchRow
            title={t.familyForm.adhik}
            hint={t.familyForm.adhikMeaning}
            value={draft.adhik}
            onChange={(adhik) => onChange({ adhik })}
          />
        </View>
      </Card>
    </View>
  );
}
