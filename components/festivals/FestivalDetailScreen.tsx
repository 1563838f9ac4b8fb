import { useLocalSearchParams } from 'expo-router';
import { memo, type ReactElement, useMemo } from 'react';
import { PlacePage } from '@/components/day/PlacePage';
import { goBack, openRoute } from '@/components/ui/navigation';
import { Notice } from '@/components/ui/Notice';
import { observanceById } from '@/lib/rules';
import { useCalendar } from '@/lib/store/calendar';
import { useWords } from '@/lib/store/settings';
import { ObservanceDetail } from './ObservanceDetail';

export const FestivalDetailScreen = memo(function FestivalDetailScreen(): ReactElement {
  const t = useWords();
  const calendar = useCalendar();
  const id = String(useLocalSearchParams<{ id: string }>().id);
  const occurrence = useMemo(() => observanceById(id, calendar), [id, calendar]);
  return (
    <PlacePage title={t.calendar.types[occurrence?.type ?? 'festival']} onBack={goBack}>
      {occurrence ? (
        <ObservanceDetail occurrence={occurrence} />
      ) : (
        <Notice
          isProblem
          message={t.calendar.unknown}
          action={{ label: t.app.backToToday, onPress: () => openRoute('/') }}
        />
      )}
    </PlacePage>
  );
});
