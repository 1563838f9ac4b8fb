import type { ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Text } from '@/components/ui/Text';
import { type Day, type Element, indexInCycle, SIGNS } from '@/lib/engine';
import {
  ELEMENT_KINDS,
  elementName,
  monthName,
  moonTime,
  pakshName,
  signName,
  time,
  untilEnd,
  type Words,
} from '@/lib/i18n';
import { ayanaOf, MONTH_SYSTEMS, rituOf } from '@/lib/rules';
import { useHousehold } from '@/lib/store/household';
import { useWords } from '@/lib/store/words';

type TermProps = {
  term: keyof Words['panchang']['meanings'];
  value: string;
  detail?: string;
  /** What follows it before the next sunrise, a line each. */
  later?: string[];
};

/** A term of the almanac with its value. A tap gives its meaning. */
function TermRow({ term, value, detail, later = [] }: TermProps): ReactElement {
  const { panchang } = useWords();
  return (
    <FactRow label={panchang[term]} value={value} detail={detail} meaning={panchang.meanings[term]}>
      {later.map((line) => (
        <Text key={line} size="secondary" tone="quiet" className="w-full text-right">
          {line}
        </Text>
      ))}
    </FactRow>
  );
}

/** The sign that is entered before the next sunrise, if one is. */
const nextSignOf = ({ index, endsAt }: Element, day: Day): number[] =>
  endsAt < day.nextSunrise ? [indexInCycle(index, SIGNS)] : [];

export function Limbs({ day }: { day: Day }): ReactElement {
  const t = useWords();
  return (
    <Card title={t.panchang.limbs}>
      {ELEMENT_KINDS.map((kind) => (
        <TermRow
          key={kind}
          term={kind}
          value={elementName(t, kind, day[kind].index)}
          detail={untilEnd(t, day[kind], day)}
          later={day[kind].following.map(
            (next) => `${t.panchang.then(elementName(t, kind, next.index))}, ${untilEnd(t, next, day)}`,
          )}
        />
      ))}
      <TermRow term="weekday" value={t.dates.weekdays[day.weekday]} />
    </Card>
  );
}

function SignRow({ term, sign, day }: { term: 'sunSign' | 'moonSign'; sign: Element; day: Day }): ReactElement {
  const t = useWords();
  const later = nextSignOf(sign, day).map((next) => t.panchang.then(signName(t, next)));
  return <TermRow term={term} value={signName(t, sign.index)} detail={untilEnd(t, sign, day)} later={later} />;
}

type SkyProps = { day: Day; sunSign: Element; moonSign: Element; moonset: number | null };

export function SunAndMoon({ day, sunSign, moonSign, moonset }: SkyProps): ReactElement {
  const t = useWords();
  const { panchang } = t;
  return (
    <Card title={panchang.sunAndMoon}>
      <FactRow label={panchang.sunrise} value={time(t, day.sunrise, day.date)} />
      <FactRow label={panchang.sunset} value={time(t, day.sunset, day.date)} />
      <FactRow label={panchang.moonrise} value={moonTime(t, day.moonrise, day.date)} />
      <FactRow label={panchang.moonset} value={moonTime(t, moonset, day.date)} />
      <SignRow term="sunSign" sign={sunSign} day={day} />
      <SignRow term="moonSign" sign={moonSign} day={day} />
    </Card>
  );
}

export function MonthAndYear({ day, sunSign }: { day: Day; sunSign: Element }): ReactElement {
  const t = useWords();
  const { months } = useHousehold();
  const { ayanas, ritus } = t.panchang;
  const ayana = ayanaOf(sunSign.index);
  const turnsTo = nextSignOf(sunSign, day)
    .map(ayanaOf)
    .filter((next) => next !== ayana);
  return (
    <Card title={t.panchang.monthAndYear}>
      {[months, ...MONTH_SYSTEMS.filter((system) => system !== months)].map((system) => (
        <TermRow key={system} term={system} value={monthName(t, day.month, system)} />
      ))}
      <TermRow term="paksh" value={pakshName(t, day)} />
      <TermRow term="vikram" value={String(day.samvat.vikram)} />
      <TermRow term="shaka" value={String(day.samvat.shaka)} />
      <TermRow term="ritu" value={ritus[rituOf(day.month) - 1]} />
      <TermRow
        term="ayana"
        value={ayanas[ayana]}
        detail={turnsTo.length > 0 ? untilEnd(t, sunSign, day) : undefined}
        later={turnsTo.map((next) => t.panchang.then(ayanas[next]))}
      />
    </Card>
  );
}
