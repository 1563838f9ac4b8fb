import type { ReactElement } from 'react';
import { PlacePage } from '@/components/day/PlacePage';
import { RouteDay } from '@/components/day/RouteDay';
import { useRouteDay } from '@/components/day/use-route-day';
import { goBack, openRoute } from '@/components/frame/navigation';
import { EclipseCard } from '@/components/observances/EclipseCard';
import { Button } from '@/components/ui/Button';
import { type Day, moonOn, sunOn } from '@/lib/engine';
import { eclipsesOnPage, listedPeriods } from '@/lib/rules';
import { useHousehold } from '@/lib/store/household';
import { dayMuhuratRoute } from '@/lib/store/routes';
import { useLocation } from '@/lib/store/settings';
import { shareDay } from '@/lib/store/share-day';
import { useWords } from '@/lib/store/words';
import { DayLinks } from './DayLinks';
import { Limbs, MonthAndYear, SunAndMoon } from './FactCards';
import { PeriodCard } from './PeriodCard';
import { Timeline } from './Timeline';

function DayPage({ day }: { day: Day }): ReactElement {
  const t = useWords();
  const location = useLocation();
  const household = useHousehold();
  const moon = moonOn(day.date, location);
  const sun = sunOn(day.date, location);
  const periods = listedPeriods(day, location, household);
  return (
    <>
      <DayLinks day={day} />
      {eclipsesOnPage(day, location).map((eclipse) => (
        <EclipseCard key={eclipse.start} eclipse={eclipse} dateInView={day.date} />
      ))}
      <Timeline day={day} moonset={moon.moonset} />
      <Limbs day={day} />
      <SunAndMoon day={day} sunSign={sun.sign} moonSign={moon.sign} moonset={moon.moonset} />
      <PeriodCard title={t.panchang.periodLists.shubh} date={day.date} list={periods.shubh} />
      <PeriodCard title={t.panchang.periodLists.ashubh} date={day.date} list={periods.ashubh} />
      <MonthAndYear day={day} sunSign={sun.sign} />
      <Button icon="time-outline" label={t.panchang.seeMuhurat} onPress={() => openRoute(dayMuhuratRoute(day.date))} />
    </>
  );
}

export function PanchangScreen(): ReactElement {
  const t = useWords();
  const { day } = useRouteDay();
  return (
    <PlacePage title={t.panchang.title} onBack={goBack} onShare={day && (() => shareDay(day))}>
      <RouteDay>{(shown) => <DayPage day={shown} />}</RouteDay>
    </PlacePage>
  );
}
