import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';
import { openRoute } from '@/components/frame/navigation';
import { Card, Subheading } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { foundDayLines, foundDayNotes, relativeDate } from '@/lib/i18n';
import { type FoundDay, overlaps, type Stretch } from '@/lib/rules';
import { useToday } from '@/lib/store/clock';
import { dayMuhuratRoute } from '@/lib/store/routes';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';
import { ClearWindowRow } from '../ClearWindowRow';

function Windows({ found, windows }: { found: FoundDay; windows: Stretch[] }): ReactElement[] {
  return windows.map((window) => {
    const within = found.spans.filter((span) => overlaps(span, window))[0];
    return (
      <ClearWindowRow key={window.end} clear={window} dateInView={found.date} limits={{ kind: 'found', within }} />
    );
  });
}

/** The night's windows wait for a tap, unless the daytime has none. */
export function FoundDayCard({ found }: { found: FoundDay }): ReactElement {
  const t = useWords();
  const today = useToday();
  const location = useLocation();
  const [isNightAsked, setIsNightAsked] = useState(false);
  const byDay = found.windows.filter(({ start }) => start < found.day.sunset);
  const atNight = found.windows.slice(byDay.length);
  const showsNight = isNightAsked || byDay.length === 0;
  return (
    <Card>
      <LinkRow
        isFirst
        title={relativeDate(t, found.date, today)}
        details={foundDayLines(t, found)}
        onPress={() => openRoute(dayMuhuratRoute(found.date))}
      />
      {foundDayNotes(t, found, location).map((note) => (
        <FactRow key={note.label + note.value} {...note} />
      ))}
      {byDay.length > 0 && <Subheading label={t.occasions.clearWindows} />}
      <Windows found={found} windows={byDay} />
      {atNight.length > 0 && showsNight && (
        <>
          <Subheading label={t.occasions.atNight} />
          <Windows found={found} windows={atNight} />
        </>
      )}
      {atNight.length > 0 && !showsNight && (
        <Pressable
          role="button"
          onPress={() => setIsNightAsked(true)}
          className="min-h-11 justify-center border-t border-border px-4 active:bg-inset"
        >
          <Text size="secondary" tone="brand" strong>
            {t.occasions.showNight(atNight.length)}
          </Text>
        </Pressable>
      )}
    </Card>
  );
}
