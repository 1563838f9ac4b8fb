import type { ReactElement } from 'react';
import { FactRow } from '@/components/ui/FactRow';
import { Text } from '@/components/ui/Text';
import { longDate, lunarDateName, timeRange } from '@/lib/i18n';
import type { FamilyDate, FamilyDay } from '@/lib/rules';
import { useHousehold } from '@/lib/store/household';
import { useWords } from '@/lib/store/words';

export function LunarDateRow({ day }: { day: FamilyDay }): ReactElement {
  const t = useWords();
  const { months } = useHousehold();
  return (
    <FactRow
      label={t.family.lunarDate}
      value={lunarDateName(t, day, months)}
      detail={t.family.systems[months]}
      meaning={t.family.howKept[day.kind]}
    />
  );
}

/** One of an entry's dates, with its aparahna if it is a shraddh. */
export function FamilyDateRow({ label, familyDate }: { label: string; familyDate: FamilyDate }): ReactElement {
  const t = useWords();
  const { date, aparahna, isPitruPaksha, day } = familyDate;
  return (
    <FactRow
      label={label}
      value={longDate(t, date)}
      detail={aparahna ? `${t.family.aparahna} ${timeRange(t, aparahna, date)}` : undefined}
      meaning={isPitruPaksha ? t.family.pitruPakshaMeaning : t.family.howKept[day.kind]}
    />
  );
}

export function Remark({ text }: { text: string }): ReactElement {
  return (
    <Text size="secondary" tone="quiet" className="border-t border-border px-4 py-2.5">
      {text}
    </Text>
  );
}

const CHATURDASHIS = [14, 29];

/** Where families differ about an entry's date. */
export function CustomRemarks({ day }: { day: FamilyDay }): ReactElement {
  const t = useWords();
  return (
    <>
      {day.kind === 'shraddh' && CHATURDASHIS.includes(day.tithi) && <Remark text={t.family.chaturdashi} />}
      {day.adhik && <Remark text={t.family.adhikRule} />}
    </>
  );
}
