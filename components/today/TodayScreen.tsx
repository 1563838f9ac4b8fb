import { memo, type ReactElement } from 'react';
import { PlacePage } from '@/components/day/PlacePage';
import { BelowTheFold } from '@/components/ui/BelowTheFold';
import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/settings';
import { useDay } from '@/lib/store/sky';
import { ComingUp, NearEkadashi } from './ComingUp';
import { NowCard } from './NowCard';
import { TithiHero } from './TithiHero';
import { TomorrowCard } from './TomorrowCard';

export const TodayScreen = memo(function TodayScreen(): ReactElement {
  const t = useWords();
  const { value: day, problem } = useDay(useToday());
  return (
    <PlacePage>
      {day ? (
        <>
          <TithiHero day={day} />
          <NowCard day={day} />
          <BelowTheFold>
            <TomorrowCard today={day.date} />
            <NearEkadashi today={day.date} />
            <ComingUp today={day.date} />
          </BelowTheFold>
        </>
      ) : (
        <Notice isProblem message={t.app.problems[problem]} />
      )}
    </PlacePage>
  );
});
