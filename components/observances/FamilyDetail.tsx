import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { addDays, dayNumberOf, istInstantOf } from '@/lib/engine';
import { longDate, time } from '@/lib/i18n';
import { comingFamilyDates, type FamilyDate } from '@/lib/rules';
import { familyFormRoute } from '@/lib/store/routes';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';
import { CustomRemarks, FamilyDateRow, LunarDateRow } from './FamilyFacts';

/** What a family day's detail has in place of a festival's account and picture. */
export function FamilyDetail({ familyDate }: { familyDate: FamilyDate }): ReactElement {
  const t = useWords();
  const place = useLocation();
  const { day, date } = familyDate;
  const { origin } = day;
  const later = comingFamilyDates(addDays(date, 1), [day], place);
  const yearly = later.find(({ isPitruPaksha }) => !isPitruPaksha);
  const inPitruPaksha = later.find(({ isPitruPaksha }) => isPitruPaksha);
  return (
    <>
      <Card title={t.family.everyYear}>
        <LunarDateRow day={day} />
        {origin && (
          <FactRow
            label={t.family.origins[day.kind]}
            value={longDate(t, origin.date)}
            detail={origin.time ? time(t, istInstantOf(dayNumberOf(origin.date), origin.time), origin.date) : undefined}
          />
        )}
        {inPitruPaksha && <FamilyDateRow label={t.family.inPitruPaksha} familyDate={inPitruPaksha} />}
        {yearly && (
          <FamilyDateRow label={inPitruPaksha ? t.family.nextYearly : t.family.yearAfter} familyDate={yearly} />
        )}
        <CustomRemarks day={day} />
      </Card>
      {/* The form takes this page's place, as an edit may move or delete the date that it shows. */}
      <Button icon="create-outline" label={t.family.edit} onPress={() => router.replace(familyFormRoute(day.id))} />
    </>
  );
}
