import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { Card, Subheading } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { SolarDay } from '@/lib/engine';
import { longDate, shownDateOf, time } from '@/lib/i18n';
import { dayWindows, type TimeWindow, type WindowKind } from '@/lib/rules';
import { useClock, useToday } from '@/lib/store/clock';
import { useWords } from '@/lib/store/words';
import { classNames } from '@/lib/theme/class-names';
import { WindowRow } from './WindowRow';

const MAIN_KINDS: WindowKind[] = ['abhijit', 'rahukaal', 'yamaganda', 'gulika'];
const LISTED_KINDS = ['choghadiya', 'hora'] as const;
type ListedKind = (typeof LISTED_KINDS)[number];

const useWindows = (day: SolarDay): TimeWindow[] => dayWindows(day);

export function MainWindows({ day }: { day: SolarDay }): ReactElement {
  const t = useWords();
  const windows = useWindows(day);
  const main = MAIN_KINDS.flatMap((kind) => windows.filter((window) => window.kind === kind));
  return (
    <Card title={t.muhurat.mainWindows}>
      {main.map((window) => (
        <WindowRow key={window.kind} date={day.date} window={window} windowsOfDay={windows} />
      ))}
    </Card>
  );
}

function KindTabs({ kind, onChange }: { kind: ListedKind; onChange: (kind: ListedKind) => void }): ReactElement {
  const t = useWords();
  return (
    <View role="tablist" className="flex-row flex-wrap">
      {LISTED_KINDS.map((each) => (
        <Pressable
          key={each}
          role="tab"
          aria-selected={each === kind}
          onPress={() => onChange(each)}
          className={classNames(
            'min-h-12 min-w-[50%] grow items-center justify-center border-b-2 px-2 active:bg-inset',
            each === kind ? 'border-active' : 'border-transparent',
          )}
        >
          <Text strong={each === kind} tone={each === kind ? 'active' : 'quiet'}>
            {t.muhurat[each]}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

/** `previousOn` is the date on which the row above starts. */
type Row = { day: SolarDay; window: TimeWindow; windowsOfDay: TimeWindow[]; previousOn: string };

function DividedRow({ day, window, windowsOfDay, previousOn }: Row): ReactElement {
  const t = useWords();
  const startsOn = shownDateOf(window.start);
  return (
    <>
      {window.start === day.sunrise && <Subheading label={t.muhurat.day} />}
      {window.start === day.sunset && <Subheading label={t.muhurat.night} />}
      {startsOn > previousOn && <Subheading label={longDate(t, startsOn)} />}
      <WindowRow isUnderDividers={startsOn >= previousOn} date={day.date} window={window} windowsOfDay={windowsOfDay} />
    </>
  );
}

type ListProps = {
  day: SolarDay;
  title?: string;
  /** The date that the first row is taken to be on. */
  dateInView?: string;
  /** Rows that end by then are left out. */
  after?: number;
};

export function WindowTabs({ day, title, dateInView = day.date, after = -Infinity }: ListProps): ReactElement {
  const [kind, setKind] = useState<ListedKind>('choghadiya');
  const windowsOfDay = useWindows(day);
  const rows = windowsOfDay
    .filter((window) => window.kind === kind && window.end > after)
    .map((window, i, all): Row => ({
      day,
      window,
      windowsOfDay,
      previousOn: i === 0 ? dateInView : shownDateOf(all[i - 1].start),
    }));
  return (
    <Card title={title}>
      <KindTabs kind={kind} onChange={setKind} />
      {rows.map((row) => (
        <DividedRow key={row.window.ordinal} {...row} />
      ))}
    </Card>
  );
}

/** What is left of yesterday's night. */
export function LastNight({ day }: { day: SolarDay }): ReactElement {
  const t = useWords();
  const windows = useWindows(day);
  const lastEnded = useClock(({ now }) => Math.max(...windows.map(({ end }) => (end <= now ? end : -Infinity))));
  const title = t.muhurat.lastNight(t.dates.weekdays[day.weekday], time(t, day.nextSunrise));
  return <WindowTabs title={title} day={day} dateInView={useToday()} after={lastEnded} />;
}
