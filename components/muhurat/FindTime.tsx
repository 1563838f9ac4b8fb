import type { ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { TimeField } from '@/components/day/TimeField';
import { Choices } from '@/components/ui/Choices';
import { LinkRow } from '@/components/ui/LinkRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { attempt } from '@/lib/engine';
import { hoursNote, relativeDate, shortDate, spokenDateOf, timeRange } from '@/lib/i18n';
import { findTimes, type FoundTime, nearestMinute, openingOf, shared } from '@/lib/rules';
import { HOUR_MODES, LENGTHS } from '@/lib/saved/find-time';
import { useClock, useToday } from '@/lib/store/clock';
import { useTimeSearch } from '@/lib/store/find-time';
import { useHousehold } from '@/lib/store/household';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';
import { ClearWindowRow } from './ClearWindowRow';

function SearchForm({ heading }: { heading: string }): ReactElement {
  const t = useWords();
  const { find } = t.muhurat;
  const { minutes, mode, from, to } = useTimeSearch();
  const change = useTimeSearch.setState;
  const note = hoursNote(t, from, to);
  return (
    <View className="gap-3 p-4 pb-2">
      <Choices
        label={find.length}
        options={LENGTHS}
        nameOf={t.dates.minutes}
        value={minutes}
        onChange={(chosen) => change({ minutes: chosen })}
      />
      <Choices
        label={find.hours}
        options={HOUR_MODES}
        nameOf={(each) => find[each]}
        value={mode}
        onChange={(chosen) => change({ mode: chosen })}
      />
      {mode === 'chosenHours' && (
        <>
          <TimeField label={find.from} value={from} onChange={(chosen) => change({ from: chosen })} />
          <TimeField label={find.to} value={to} onChange={(chosen) => change({ to: chosen })} />
          {note && <Notice message={note} />}
        </>
      )}
      <Text heading={3} size="secondary" tone="brand" strong>
        {heading}
      </Text>
    </View>
  );
}

/** It names the whole window, as Muhurat, Share and the reminder do, and then the part that was asked for. */
function FoundRow({ found, onPress }: { found: FoundTime; onPress: () => void }): ReactElement {
  const t = useWords();
  const today = useToday();
  const mode = useTimeSearch((search) => search.mode);
  const { whole, limits } = found;
  const date = spokenDateOf(t, found.start);
  const asked = shared(whole, limits);
  const opensEarlier = nearestMinute(whole.start) < nearestMinute(asked.start);
  const closesLater = nearestMinute(whole.end) > nearestMinute(asked.end);
  return (
    <ClearWindowRow
      label={relativeDate(t, date, today)}
      clear={whole}
      dateInView={date}
      note={opensEarlier || closesLater ? t.muhurat.find.part[mode](timeRange(t, asked)) : undefined}
      limits={mode === 'chosenHours' || opensEarlier ? { kind: 'clear', within: limits } : undefined}
      onPress={onPress}
    />
  );
}

type Props = { date: string; onPick: (found: FoundTime) => void; onFindDay: () => void };

/** It searches from the date in view, or from now if that has begun. */
export function FindTime({ date, onPick, onFindDay }: Props): ReactElement {
  const t = useWords();
  const { find } = t.muhurat;
  const location = useLocation();
  const household = useHousehold();
  const today = useToday();
  const { minutes, mode, from, to } = useTimeSearch();
  const isLater = date > today;
  const opening = isLater ? openingOf(date, location) : -Infinity;
  const start = useClock(({ now }) => Math.max(now, opening));
  const hours = mode === 'daytime' ? mode : { from, to };
  const { value: found, problem } = attempt(() => findTimes(start, location, minutes, hours, household));
  return (
    <FlatList
      data={found}
      keyExtractor={({ limits, whole }) => `${limits.start}/${whole.start}`}
      renderItem={({ item }) => <FoundRow found={item} onPress={() => onPick(item)} />}
      ListHeaderComponent={
        <SearchForm heading={isLater ? find.resultsFrom(shortDate(t, date, today)) : find.results} />
      }
      ListEmptyComponent={
        <View className="px-4 pb-4">
          <Text tone="quiet">{problem ? t.app.problems[problem] : find.none}</Text>
        </View>
      }
      ListFooterComponent={<LinkRow title={t.occasions.title} details={[find.dayMatters]} onPress={onFindDay} />}
    />
  );
}
