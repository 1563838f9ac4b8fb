import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { indexInCycle, type SolarDay, TITHIS } from '@/lib/engine';
import { dateAndTime, placeName, time, tithiName, type Words } from '@/lib/i18n';
import type { KeyTime, Occurrence } from '@/lib/rules';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';
import { KeyTimeRow } from './KeyTimeRow';

/** The ends of the tithi; failing that, the day's sunrise and sunset. */
function factsOf(t: Words, { tithi }: Occurrence, day: SolarDay | undefined): [label: string, value: string][] {
  if (!tithi) {
    return day
      ? (['sunrise', 'sunset'] as const).map((event) => [t.panchang[event], time(t, day[event], day.date)])
      : [];
  }
  const name = tithiName(t, indexInCycle(tithi.serial, TITHIS));
  return [
    [t.calendar.begins(name), dateAndTime(t, tithi.start)],
    [t.calendar.ends(name), dateAndTime(t, tithi.end)],
  ];
}

type Props = { occurrence: Occurrence; times: KeyTime[]; day: SolarDay | undefined };

/** The times that the head of the page has no room for. */
export function Timings({ occurrence, times, day }: Props): ReactElement | null {
  const t = useWords();
  const location = useLocation();
  const facts = factsOf(t, occurrence, day);
  if (times.length + facts.length === 0) return null;
  return (
    <Card title={t.calendar.timingsFor(placeName(t, location))}>
      {times.map((keyTime) => (
        <KeyTimeRow key={keyTime.moment} occurrence={occurrence} keyTime={keyTime} />
      ))}
      {facts.map(([label, value]) => (
        <FactRow key={label} label={label} value={value} />
      ))}
    </Card>
  );
}
