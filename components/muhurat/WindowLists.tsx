import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { openRoute } from '@/components/frame/navigation';
import { Card, Subheading } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import type { SolarDay } from '@/lib/engine';
import { longDate, spokenDateOf, time } from '@/lib/i18n';
import { type Avoided, dayWindows, holds, type TimeWindow, type WindowKind } from '@/lib/rules';
import { useClock, useToday } from '@/lib/store/clock';
import { panchangRoute } from '@/lib/store/routes';
import { useWords } from '@/lib/store/words';
import { classNames } from '@/lib/theme/class-names';
import { PickedWindow } from './PickedWindow';
import { useAvoided } from './use-avoided';
import { WindowRow } from './WindowRow';

const MAIN_KINDS: WindowKind[] = ['abhijit', 'rahukaal', 'yamaganda', 'gulika'];
const LISTED_KINDS = ['choghadiya', 'hora'] as const;
type ListedKind = (typeof LISTED_KINDS)[number];

/** A day with the bad periods that decide it, which every list of its rows shares. */
type JudgedDay = { day: SolarDay; avoided: Avoided[] };

export function MainWindows({ day, avoided }: JudgedDay): ReactElement {
  const t = useWords();
  const windows = dayWindows(day);
  const main = MAIN_KINDS.flatMap((kind) => windows.filter((window) => window.kind === kind));
  const [title, detail] = t.muhurat.morePeriods;
  return (
    <Card title={t.muhurat.mainWindows}>
      {main.map((window) => (
        <WindowRow key={window.kind} date={day.date} window={window} avoided={avoided} />
      ))}
      <LinkRow title={title} details={[detail]} onPress={() => openRoute(panchangRoute(day.date))} />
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
type RowProps = JudgedDay & { window: TimeWindow; previousOn: string; pickedAt?: number };

function DividedRow({ day, avoided, window, previousOn, pickedAt }: RowProps): ReactElement {
  const t = useWords();
  const startsOn = spokenDateOf(t, window.start);
  return (
    <>
      {window.start === day.sunrise && <Subheading label={t.muhurat.day} />}
      {window.start === day.sunset && <Subheading label={t.muhurat.night} />}
      {startsOn > previousOn && <Subheading label={longDate(t, startsOn)} />}
      {pickedAt !== undefined && holds(window, pickedAt) && <PickedWindow date={day.date} at={pickedAt} />}
      <WindowRow isUnderDividers={startsOn >= previousOn} date={day.date} window={window} avoided={avoided} />
    </>
  );
}

type ListProps = JudgedDay & {
  title?: string;
  /** The date that the first row is taken to be on. */
  dateInView?: string;
  /** Rows that end by then are left out. */
  after?: number;
  /** The clear window that holds this instant is shown above the row that does. */
  pickedAt?: number;
};

export function WindowTabs({ title, dateInView, after = -Infinity, ...shared }: ListProps): ReactElement {
  const t = useWords();
  const [kind, setKind] = useState<ListedKind>('choghadiya');
  const windows = dayWindows(shared.day).filter((window) => window.kind === kind && window.end > after);
  const firstOn = dateInView ?? shared.day.date;
  return (
    <Card title={title}>
      <KindTabs kind={kind} onChange={setKind} />
      {windows.map((window, i) => (
        <DividedRow
          key={window.ordinal}
          window={window}
          previousOn={i === 0 ? firstOn : spokenDateOf(t, windows[i - 1].start)}
          {...shared}
        />
      ))}
    </Card>
  );
}

/** What is left of yesterday's night. */
export function LastNight({ day }: { day: SolarDay }): ReactElement {
  const t = useWords();
  const today = useToday();
  const avoided = useAvoided(day);
  const windows = dayWindows(day);
  const lastEnded = useClock(({ now }) => Math.max(...windows.map(({ end }) => (end <= now ? end : -Infinity))));
  const title = t.muhurat.lastNight(t.dates.weekdays[day.weekday], time(t, day.nextSunrise));
  return <WindowTabs title={title} day={day} avoided={avoided} dateInView={today} after={lastEnded} />;
}
