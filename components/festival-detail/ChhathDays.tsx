import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PermissionNotice } from '@/components/reminders/PermissionNotice';
import { RemindMe } from '@/components/reminders/RemindMe';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { FactRow } from '@/components/ui/FactRow';
import { Hero, HeroFact } from '@/components/ui/Hero';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { type ChhathDay, nextArghya } from '@/lib/calendar';
import { duration, longDate, observanceDescription, relativeDate, time } from '@/lib/i18n';
import { useNow, useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';
import { CaptionedPicture } from './CaptionedPicture';

/** It draws again each minute, so it is mounted only during the four days. */
function NextArghya({ days, today }: { days: ChhathDay[]; today: string }): ReactElement | null {
  const t = useWords();
  const now = useNow();
  const next = nextArghya(days, now);
  if (!next) return null;
  const { step, date, keyTime } = next;
  return (
    <Hero tint="plain">
      <HeroFact
        kicker={`${t.chhath.steps[step - 1]} · ${relativeDate(t, date, today)}`}
        headline={time(t, keyTime, date)}
        details={[t.chhath.timeLeft(duration(t, { start: now, end: keyTime }))]}
      />
    </Hero>
  );
}

function ChhathCard({ day, isToday }: { day: ChhathDay; isToday: boolean }): ReactElement {
  const t = useWords();
  const { step, date, keyTime, occurrence } = day;
  const name = t.chhath.steps[step - 1];
  return (
    <Card title={`${t.chhath.day(step)} · ${name}`} className={isToday ? 'border-2 border-saffron' : undefined}>
      <View className="gap-1 p-4">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text strong className="max-w-full">
            {longDate(t, date)}
          </Text>
          {isToday && <Chip label={t.dates.today} tone="active" />}
        </View>
        <Text tone="quiet">{observanceDescription(t, occurrence)}</Text>
      </View>
      {keyTime !== null && (
        <FactRow
          label={step === 4 ? t.panchang.sunrise : t.panchang.sunset}
          value={time(t, keyTime, date)}
          detail={t.chhath.fastAt[step]}
        />
      )}
      {step > 2 && keyTime !== null && <RemindMe of="ghat" occurrence={occurrence} subject={name} />}
    </Card>
  );
}

/** The four days. While they last, today's comes first, then those to come, then those that are over. */
export function ChhathDays({ days }: { days: ChhathDay[] }): ReactElement {
  const t = useWords();
  const today = useToday();
  const past = Math.max(
    0,
    days.findIndex(({ date }) => date === today),
  );
  return (
    <>
      {days[past].date === today && <NextArghya days={days} today={today} />}
      {days[2].keyTime === null && <Notice isProblem message={t.calendar.noTimes} />}
      {[...days.slice(past), ...days.slice(0, past)].map((day) => (
        <ChhathCard key={day.step} day={day} isToday={day.date === today} />
      ))}
      <PermissionNotice />
      <CaptionedPicture occurrence={days[2].occurrence} />
    </>
  );
}
