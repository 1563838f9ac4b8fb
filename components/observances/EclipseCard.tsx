import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { Text } from '@/components/ui/Text';
import { eclipseCover, eclipseName, periodMeaning, time } from '@/lib/i18n';
import type { Eclipse } from '@/lib/rules';
import { useWords } from '@/lib/store/words';
import { EclipseDrawing } from './EclipseDrawing';

export function EclipseCard({ eclipse, dateInView }: { eclipse: Eclipse; dateInView: string }): ReactElement {
  const t = useWords();
  const words = t.eclipses;
  const { body, sutakStart, start, peak, end, risesEclipsed, setsEclipsed } = eclipse;
  const when = (instant: number): string => time(t, instant, dateInView);
  return (
    <Card title={eclipseName(t, eclipse)}>
      <View accessible className="gap-2 px-4 py-3">
        <View className="flex-row items-center gap-3">
          <EclipseDrawing eclipse={eclipse} />
          <Text strong className="flex-1">
            {eclipseCover(t, eclipse)}
          </Text>
        </View>
        <Text size="secondary" tone="quiet">
          {body === 'sun' ? `${words.seenHere} ${words.protectEyes}` : words.seenHere}
        </Text>
      </View>
      <FactRow label={words.sutakBegins} value={when(sutakStart)} meaning={periodMeaning(t, 'sutak')} />
      <FactRow
        label={words.begins}
        value={when(start)}
        detail={risesEclipsed ? words.risesEclipsed(words.bodies[body]) : undefined}
        meaning={periodMeaning(t, body === 'sun' ? 'solar-eclipse' : 'lunar-eclipse')}
      />
      {start < peak && peak < end && <FactRow label={words.peak} value={when(peak)} />}
      <FactRow
        label={words.ends}
        value={when(end)}
        detail={setsEclipsed ? words.setsEclipsed(words.bodies[body]) : undefined}
      />
    </Card>
  );
}
