import type { ReactElement } from 'react';
import { openRoute } from '@/components/frame/navigation';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { observanceDates, observanceName, relativeDate } from '@/lib/i18n';
import type { OccurrenceType, Occurrence } from '@/lib/rules';
import { useToday } from '@/lib/store/clock';
import { observanceRoute } from '@/lib/store/routes';
import { useWords } from '@/lib/store/words';

export function TypeChip({ type }: { type: OccurrenceType }): ReactElement {
  return <Chip label={useWords().calendar.types[type]} tone={type === 'vrat' ? 'brand' : 'active'} />;
}

export function ObservanceList({ title, occurrences }: { title: string; occurrences: Occurrence[] }): ReactElement {
  const t = useWords();
  const today = useToday();
  return (
    <Card title={title}>
      {occurrences.map((occurrence) => (
        <LinkRow
          key={occurrence.id}
          title={observanceName(t, occurrence)}
          details={observanceDates(t, occurrence, (date) => relativeDate(t, date, today))}
          badge={<TypeChip type={occurrence.type} />}
          onPress={() => openRoute(observanceRoute(occurrence))}
        />
      ))}
      {occurrences.length === 0 && (
        <Text tone="quiet" className="p-4">
          {t.calendar.nothing}
        </Text>
      )}
    </Card>
  );
}
