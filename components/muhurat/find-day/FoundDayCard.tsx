import { type ReactElement, useState } from 'react';
import { Pressable, View } from 'react-native';
import { openRoute } from '@/components/frame/navigation';
import { Card } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { type DayNote, foundDayLines, foundDayNotes, relativeDate } from '@/lib/i18n';
import { type FoundDay, overlaps, type Stretch } from '@/lib/rules';
import { useToday } from '@/lib/store/clock';
import { dayMuhuratRoute } from '@/lib/store/routes';
import { useWords } from '@/lib/store/words';
import { ClearWindowRow } from '../ClearWindowRow';

/** A tap on it gives its meaning. */
function Note({ note }: { note: DayNote }): ReactElement {
  const [isExplained, setIsExplained] = useState(false);
  return (
    <Pressable
      role="button"
      aria-expanded={isExplained}
      onPress={() => setIsExplained(!isExplained)}
      className="mx-4 min-h-11 justify-center py-1.5 active:opacity-60"
    >
      <Text size="secondary" tone="quiet">
        <Text size="secondary" tone={note.quality} strong className="underline decoration-dotted">
          {note.name}
        </Text>
        {` · ${note.detail}`}
      </Text>
      {isExplained && <Text size="secondary">{note.meaning}</Text>}
    </Pressable>
  );
}

function Windows({ found, windows, label }: { found: FoundDay; windows: Stretch[]; label: string }): ReactElement[] {
  return windows.map((window, i) => (
    <ClearWindowRow
      key={window.end}
      label={i === 0 ? label : undefined}
      clear={window}
      dateInView={found.date}
      limits={{ kind: 'found', within: found.spans.filter((span) => overlaps(span, window))[0] }}
    />
  ));
}

/** The night's windows wait for a tap, unless the daytime has none. */
export function FoundDayCard({ found }: { found: FoundDay }): ReactElement {
  const t = useWords();
  const today = useToday();
  const [isNightAsked, setIsNightAsked] = useState(false);
  const byDay = found.windows.filter(({ start }) => start < found.day.sunset);
  const atNight = found.windows.slice(byDay.length);
  const hidesNight = !isNightAsked && byDay.length > 0 && atNight.length > 0;
  return (
    <Card>
      <View className="bg-brand-fill">
        <LinkRow
          isFirst
          title={relativeDate(t, found.date, today)}
          details={foundDayLines(t, found)}
          onPress={() => openRoute(dayMuhuratRoute(found.date))}
        />
      </View>
      {foundDayNotes(t, found).map((note) => (
        <Note key={note.name + note.detail} note={note} />
      ))}
      <Windows found={found} windows={byDay} label={t.occasions.clearWindows} />
      {hidesNight ? (
        <Pressable
          role="button"
          onPress={() => setIsNightAsked(true)}
          className="mx-4 min-h-11 justify-center border-t border-border active:opacity-60"
        >
          <Text size="secondary" tone="brand" strong>
            {t.occasions.showNight(atNight.length)}
          </Text>
        </Pressable>
      ) : (
        <Windows found={found} windows={atNight} label={t.occasions.atNight} />
      )}
    </Card>
  );
}
