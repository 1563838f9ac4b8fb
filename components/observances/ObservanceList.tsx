import type { ReactElement } from 'react';
import { openRoute } from '@/components/frame/navigation';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { observanceKind, observanceLines, observanceName, relativeDate } from '@/lib/i18n';
import { keyTimesOf, type Occurrence } from '@/lib/rules';
import { useToday } from '@/lib/store/clock';
import { observanceRoute } from '@/lib/store/routes';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';

const TONES = { vrat: 'brand', festival: 'active', chhath: 'active', eclipse: 'ashubh', family: 'neutral' } as const;

export function TypeChip({ type, run }: Pick<Occurrence, 'type' | 'run'>): ReactElement {
  return <Chip label={observanceKind(useWords(), { type, run })} tone={TONES[type]} />;
}

/** An observance with its date and key times. It opens the detail. */
export function ObservanceRow({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const t = useWords();
  const today = useToday();
  const place = useLocation();
  return (
    <LinkRow
      title={observanceName(t, occurrence)}
      details={observanceLines(t, occurrence, keyTimesOf(occurrence, place), (date) => relativeDate(t, date, today))}
      badge={<TypeChip type={occurrence.type} run={occurrence.run} />}
      onPress={() => openRoute(observanceRoute(occurrence))}
    />
  );
}

export function ObservanceList({ title, occurrences }: { title: string; occurrences: Occurrence[] }): ReactElement {
  const t = useWords();
  return (
    <Card title={title}>
      {occurrences.map((occurrence) => (
        <ObservanceRow key={occurrence.id} occurrence={occurrence} />
      ))}
      {occurrences.length === 0 && (
        <Text tone="quiet" className="p-4">
          {t.calendar.nothing}
        </Text>
      )}
    </Card>
  );
}
