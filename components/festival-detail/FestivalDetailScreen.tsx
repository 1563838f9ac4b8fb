import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlacePage } from '@/components/day/PlacePage';
import { goBack, openRoute } from '@/components/frame/navigation';
import { Notice } from '@/components/ui/Notice';
import { observanceById } from '@/lib/calendar';
import { useCalendar } from '@/lib/store/calendar';
import { useWords } from '@/lib/store/words';
import { ObservanceDetail } from './ObservanceDetail';

export function FestivalDetailScreen(): ReactElement {
  const t = useWords();
  const calendar = useCalendar();
  const id = String(useLocalSearchParams<{ id: string }>().id);
  const occurrence = observanceById(id, calendar);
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
}
