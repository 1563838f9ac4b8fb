import { memo, type ReactElement } from 'react';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { LinkRow } from '@/components/ui/LinkRow';
import { openRoute } from '@/components/ui/navigation';
import { Text } from '@/components/ui/Text';
import { observanceDates, observanceName, relativeDate } from '@/lib/i18n';
import type { ObservanceType, Occurrence } from '@/lib/rules';
import { useToday } from '@/lib/store/clock';
import { observanceRoute } from '@/lib/store/routes';
import { useWords } from '@/lib/store/settings';

export function TypeChip({ type }: { type: ObservanceType }): ReactElement {
  return <Chip label={useWords().calendar.types[type]} tone={type === 'vrat' ? 'brand' : 'active'} />;
}

export const ObservanceList = memo(function ObservanceList({
  title,
  occurrences,
}: {
  title: string;
  occurrences: Occurrence[];
}): ReactElement {
  const t = useWords();
  const today = useToday();
  return (
    <Card title={title}>
      {occurrences.map((occurrence, position) => (
        <LinkRow
          // Keyed by position, so that a step to another month rewrites the rows instead of building new ones.
          key={position}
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
});
