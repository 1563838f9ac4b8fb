import type { ReactElement } from 'react';
import { openRoute } from '@/components/frame/navigation';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Text } from '@/components/ui/Text';
import type { Day, Element } from '@/lib/engine';
import { karanName, monthName, nakshatraName, pakshName, time, tithiName, yogName } from '@/lib/i18n';
import { muhuratRoute } from '@/lib/store/routes';
import { useWords } from '@/lib/store/words';

const NAME_OF = { tithi: tithiName, nakshatra: nakshatraName, yog: yogName, karan: karanName };

function ElementRow({ day, kind }: { day: Day; kind: keyof typeof NAME_OF }): ReactElement {
  const t = useWords();
  const name = ({ index }: Element): string => NAME_OF[kind](t, index);
  const until = ({ endsAt }: Element): string => t.panchang.until(time(t, endsAt, day.date));
  return (
    <FactRow label={t.panchang[kind]} value={name(day[kind])} detail={until(day[kind])}>
      {day[kind].following.map((next, i) => (
        <Text key={i} size="secondary" tone="quiet" className="w-full text-right">
          {`${t.panchang.then(name(next))}, ${until(next)}`}
        </Text>
      ))}
    </FactRow>
  );
}

export function PanchangSections({ day }: { day: Day }): ReactElement {
  const t = useWords();
  const { panchang } = t;
  return (
    <>
      <Card title={panchang.limbs}>
        <ElementRow day={day} kind="tithi" />
        <ElementRow day={day} kind="nakshatra" />
        <ElementRow day={day} kind="yog" />
        <ElementRow day={day} kind="karan" />
        <FactRow label={panchang.weekday} value={t.dates.weekdays[day.weekday]} />
      </Card>
      <Card title={panchang.sunAndMoon}>
        <FactRow label={panchang.sunrise} value={time(t, day.sunrise, day.date)} />
        <FactRow label={panchang.sunset} value={time(t, day.sunset, day.date)} />
        <FactRow
          label={panchang.moonrise}
          value={day.moonrise === null ? panchang.noMoonrise : time(t, day.moonrise, day.date)}
        />
      </Card>
      <Card title={panchang.monthAndYear}>
        <FactRow label={panchang.paksh} value={pakshName(t, day)} />
        <FactRow label={panchang.purnimanta} value={monthName(t, day.month, 'purnimanta')} />
        <FactRow label={panchang.amanta} value={monthName(t, day.month, 'amanta')} />
        <FactRow label={panchang.vikram} value={String(day.samvat.vikram)} />
        <FactRow label={panchang.shaka} value={String(day.samvat.shaka)} />
      </Card>
      <Button icon="time-outline" label={panchang.seeMuhurat} onPress={() => openRoute(muhuratRoute(day.date))} />
    </>
  );
}
