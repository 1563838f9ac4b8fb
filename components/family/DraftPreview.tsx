import type { ReactElement } from 'react';
import { View } from 'react-native';
import { CustomRemarks, FamilyDateRow, LunarDateRow, Remark } from '@/components/observances/FamilyFacts';
import { Card } from '@/components/ui/Card';
import { longDate, tithisThatDay } from '@/lib/i18n';
import { comingFamilyDates, type FamilyDay, tithisOnDate } from '@/lib/rules';
import { useToday } from '@/lib/store/clock';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';

/** How the form has read the date, and when it next comes round. */
export function DraftPreview({ day }: { day: FamilyDay }): ReactElement {
  const t = useWords();
  const coming = comingFamilyDates(useToday(), [day], useLocation());
  const next = coming.find(({ isPitruPaksha }) => !isPitruPaksha);
  const inPitruPaksha = coming.find(({ isPitruPaksha }) => isPitruPaksha);
  const { origin } = day;
  const doubt = origin && !origin.time && tithisThatDay(t, origin.date, tithisOnDate(origin.date));
  return (
    <View aria-live="polite">
      <Card title={origin ? longDate(t, origin.date) : t.family.everyYear}>
        <LunarDateRow day={day} />
        {doubt && <Remark text={doubt} />}
        {next ? <FamilyDateRow label={t.family.next} familyDate={next} /> : <Remark text={t.family.noNext} />}
        {inPitruPaksha && <FamilyDateRow label={t.family.inPitruPaksha} familyDate={inPitruPaksha} />}
        <CustomRemarks day={day} />
      </Card>
    </View>
  );
}
