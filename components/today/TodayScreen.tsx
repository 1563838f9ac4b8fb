import type { ReactElement } from 'react';
import { PlacePage } from '@/components/day/PlacePage';
import { NearEkadashi } from '@/components/observances/NearEkadashi';
import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/lib/store/clock';
import { shareDay } from '@/lib/store/share-day';
import { useDay } from '@/lib/store/sky';
import { useWords } from '@/lib/store/words';
import { ComingUp } from './ComingUp';
import { NowCard } from './NowCard';
import { TithiHero } from './TithiHero';
import { TomorrowCard } from './TomorrowCard';

export function TodayScreen(): ReactElement {
  const t = useWords();
  const { value: day, problem } = useDay(useToday());
  return (
    <PlacePage onShare={day && (() => shareDay(day))}>
      {day ? (
        <>
          <TithiHero day={day} />
          <NowCard day={day} />
          <TomorrowCard today={day.date} />
          <NearEkadashi today={day.date} />
          <ComingUp today={day.date} />
        </>
      ) : (
        <Notice isProblem message={t.app.problems[problem]} />
      )}
    </PlacePage>
  );
}
