import type { ReactElement } from 'react';
import { View } from 'react-native';
import { openRoute } from '@/components/frame/navigation';
import { AddToCalendar } from '@/components/observances/AddToCalendar';
import { EclipseCard } from '@/components/observances/EclipseCard';
import { EkadashiCard } from '@/components/observances/EkadashiCard';
import { FamilyDetail } from '@/components/observances/FamilyDetail';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { RemindMe } from '@/components/reminders/RemindMe';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { chhathSeasonOf, hasEkadashi } from '@/lib/calendar';
import { attempt, dayNumberOf, solarDayOf, yearOf } from '@/lib/engine';
import { longDate, monthlyNote, observanceDescription, observanceName } from '@/lib/i18n';
import { keyTimesOf, type Occurrence, timesOf } from '@/lib/rules';
import { chhathRoute, vratYearRoute } from '@/lib/store/routes';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';
import { CaptionedPicture } from './CaptionedPicture';
import { DetailHero } from './DetailHero';
import { RunDays } from './RunDays';
import { Timings } from './Timings';

type Props = { occurrence: Occurrence };

function Account({ occurrence }: Props): ReactElement {
  const t = useWords();
  const note = monthlyNote(t, occurrence);
  return (
    <Card>
      <View className="gap-2 p-4">
        <Text>{observanceDescription(t, occurrence)}</Text>
        {note && (
          <Text size="secondary" tone="quiet">
            {note}
          </Text>
        )}
      </View>
      <RemindMe of="eve" occurrence={occurrence} subject={observanceName(t, occurrence)} />
    </Card>
  );
}

function OtherDate({ occurrence: { feed, keepsDate } }: Props): ReactElement | null {
  const t = useWords();
  if (!feed?.otherDate) return null;
  return <Notice message={t.calendar[keepsDate ? 'feedDate' : 'calculatedDate'](longDate(t, feed.otherDate))} />;
}

function OtherDays({ occurrence }: Props): ReactElement | null {
  const t = useWords();
  const { run, date } = occurrence;
  if (run !== 'chhath' && run !== 'chaiti-chhath') return run ? <RunDays occurrence={occurrence} run={run} /> : null;
  const route = chhathRoute(yearOf(date), chhathSeasonOf(occurrence));
  return <Button icon="sunny-outline" label={t.calendar.chhathHint} onPress={() => openRoute(route)} />;
}

function YearLink({ occurrence: { monthly, date } }: Props): ReactElement | null {
  const t = useWords();
  if (!monthly) return null;
  const year = yearOf(date);
  const label = t.monthView.vratYear(t.tradition.vrats[monthly], year);
  return <Button icon="list-outline" label={label} onPress={() => openRoute(vratYearRoute(monthly, year))} />;
}

export function ObservanceDetail({ occurrence }: Props): ReactElement {
  const t = useWords();
  const place = useLocation();
  const { date, eclipse, family } = occurrence;
  const day = attempt(() => solarDayOf(dayNumberOf(date), place)).value;
  // An Ekadashi's card gives its Paran.
  const times = hasEkadashi(occurrence) ? [] : timesOf(occurrence, place);
  const keyCount = keyTimesOf(occurrence, place).length;
  return (
    <>
      <DetailHero occurrence={occurrence} keyTimes={times.slice(0, keyCount)} />
      {!day && <Notice isProblem message={t.calendar.noTimes} />}
      <OtherDate occurrence={occurrence} />
      <PermissionNotice />
      {hasEkadashi(occurrence) && <EkadashiCard title={t.ekadashi.title} occurrence={occurrence} />}
      {eclipse && <EclipseCard eclipse={eclipse} dateInView={date} />}
      <Account occurrence={occurrence} />
      {!eclipse && !family && <CaptionedPicture occurrence={occurrence} />}
      {!eclipse && <Timings occurrence={occurrence} times={times.slice(keyCount)} day={day} />}
      {family && <FamilyDetail familyDate={family} />}
      <OtherDays occurrence={occurrence} />
      <YearLink occurrence={occurrence} />
      <AddToCalendar occurrence={occurrence} />
    </>
  );
}
