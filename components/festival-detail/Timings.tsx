import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { attempt, dayNumberOf, indexInCycle, solarDayOf, TITHIS } from '@/lib/engine';
import { dateAndTime, keyTimeWords, placeName, time, tithiName, type Words } from '@/lib/i18n';
import type { Location } from '@/lib/places/locations';
import { keyTimeOf, type Occurrence } from '@/lib/rules';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';

function factsOf(t: Words, occurrence: Occurrence, location: Location): [label: string, value: string][] {
  const { tithi, sankranti, date } = occurrence;
  const facts: [string, string][] = [];
  const keyTime = keyTimeOf(occurrence, location);
  if (keyTime) facts.push(keyTimeWords(t, keyTime, date));
  if (sankranti) facts.push([t.calendar.sankranti, dateAndTime(t, sankranti)]);
  if (tithi) {
    const name = tithiName(t, indexInCycle(tithi.serial, TITHIS));
    facts.push(
      [t.calendar.begins(name), dateAndTime(t, tithi.start)],
      [t.calendar.ends(name), dateAndTime(t, tithi.end)],
    );
  }
  if (facts.length > 0) return facts;
  const day = attempt(() => solarDayOf(dayNumberOf(date), location)).value;
  return day ? (['sunrise', 'sunset'] as const).map((event) => [t.panchang[event], time(t, day[event], date)]) : [];
}

/** What the observance turns on; failing that, the day's sunrise and sunset. */
export function Timings({ occurrence }: { occurrence: Occurrence }): ReactElement | null {
  const t = useWords();
  const location = useLocation();
  const facts = factsOf(t, occurrence, location);
  if (facts.length === 0) return null;
  return (
    <Card title={t.calendar.timingsFor(placeName(t, location))}>
      {facts.map(([label, value]) => (
        <FactRow key={label} label={label} value={value} />
      ))}
    </Card>
  );
}
