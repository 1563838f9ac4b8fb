import type { ReactElement } from 'react';
import { PlacePage } from '@/components/day/PlacePage';
import { AfterFirstPaint } from '@/components/ui/AfterFirstPaint';
import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/settings';
import { useDay } from '@/lib/store/sky';
import { ComingUp, NearEkadashi } from './ComingUp';
import { NowCard } from './NowCard';
import { TithiHero } from './TithiHero';
import { TomorrowCard } from './TomorrowCard';

export function TodayScreen(): ReactElement {
  const t = useWords();
  const { value: day, problem } = useDay(useToday());
  return (
    <PlacePage>
      {day ? (
        <>
          <TithiHero day={day} />
          <NowCard day={day} />
          <AfterFirstPaint>
            <TomorrowCard today={day.date} />
            <NearEkadashi today={day.date} />
            <ComingUp today={day.date} />
          </AfterFirstPaint>
        </>
      ) : (
        <Notice isProblem message={t.app.problems[problem]} />
      )}
    </PlacePage>
  );
}
