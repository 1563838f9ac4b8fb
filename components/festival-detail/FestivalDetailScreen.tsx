import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PlacePage } from '@/components/day/PlacePage';
import { goBack, openRoute } from '@/components/frame/navigation';
import { Notice } from '@/components/ui/Notice';
import { observanceById } from '@/lib/calendar';
import { observanceKind, observanceMessage } from '@/lib/i18n';
import { type Occurrence, timesOf } from '@/lib/rules';
import { useCalendar } from '@/lib/store/calendar';
import { currentLocation } from '@/lib/store/settings';
import { shareMessage } from '@/lib/store/share';
import { currentWords, useWords } from '@/lib/store/words';
import { ObservanceDetail } from './ObservanceDetail';

function share(occurrence: Occurrence): void {
  const location = currentLocation();
  void shareMessage(observanceMessage(currentWords(), occurrence, timesOf(occurrence, location), location));
}

export function FestivalDetailScreen(): ReactElement {
  const t = useWords();
  const calendar = useCalendar();
  const id = String(useLocalSearchParams<{ id: string }>().id).trim();
  const occurrence = observanceById(id, calendar);
  return (
    <PlacePage
      title={occurrence ? observanceKind(t, occurrence) : t.calendar.types.festival}
      onBack={goBack}
      onShare={occurrence && (() => share(occurrence))}
    >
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
