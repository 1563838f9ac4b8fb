import { type ReactElement, useDeferredValue, useEffect, useRef, useState } from 'react';
import { FlatList, View } from 'react-native';
import { AboveKeyboard } from '@/components/frame/AboveKeyboard';
import { goBack, openRoute } from '@/components/frame/navigation';
import { Screen } from '@/components/frame/Screen';
import { ObservanceRow } from '@/components/observances/ObservanceList';
import { Subheading } from '@/components/ui/Card';
import { LinkRow } from '@/components/ui/LinkRow';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { coverageOn } from '@/lib/calendar';
import { yearOf } from '@/lib/engine';
import { festivalSearchOn, type SearchResult, YEAR_LISTS } from '@/lib/search/festival-search';
import { useCalendar } from '@/lib/store/calendar';
import { useToday } from '@/lib/store/clock';
import { vratYearRoute } from '@/lib/store/routes';
import { useWords } from '@/lib/store/words';

const SCREENFUL = 8;
/** The screen is drawn first, and the search is made ready while the keyboard rises. */
const PREPARE_DELAY = 100;

function ResultRow({ result }: { result: SearchResult }): ReactElement {
  const t = useWords();
  const today = useToday();
  if ('occurrence' in result) return <ObservanceRow occurrence={result.occurrence} />;
  if ('vrat' in result) {
    return (
      <LinkRow
        title={t.tradition.vrats[result.vrat]}
        details={[result.vrat === 'ekadashi' ? t.monthView.allDatesWithParan : t.monthView.allDates]}
        onPress={() => openRoute(vratYearRoute(result.vrat, yearOf(today)))}
      />
    );
  }
  return (
    <View accessible className="border-t border-border px-4 py-2.5">
      <Text strong>{t.observanceNames[result.undated]}</Text>
      <Text size="secondary" tone="quiet">
        {t.festivalSearch.noneUntil(yearOf(coverageOn(today).to))}
      </Text>
    </View>
  );
}

export function SearchScreen(): ReactElement {
  const t = useWords();
  const today = useToday();
  const calendar = useCalendar();
  const list = useRef<FlatList<SearchResult>>(null);
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed.trim());
  const search = festivalSearchOn(today, calendar);

  useEffect(() => {
    const timer = setTimeout(search.prepare, PREPARE_DELAY);
    return () => clearTimeout(timer);
  }, [search]);

  const type = (text: string): void => {
    setTyped(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <AboveKeyboard>
      <Screen scrollsItself title={t.festivalSearch.title} onBack={goBack}>
        <SearchField autoFocus label={t.festivalSearch.label} value={typed} onChangeText={type} className="mx-4 my-3" />
        <FlatList
          ref={list}
          data={query ? search.find(query) : YEAR_LISTS}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => <ResultRow result={item} />}
          ListHeaderComponent={<View>{!query && <Subheading label={t.monthView.yearLists} />}</View>}
          ListEmptyComponent={
            <View className="px-4">
              <Text role="status" tone="quiet">
                {t.festivalSearch.noMatch}
              </Text>
            </View>
          }
          initialNumToRender={SCREENFUL}
          windowSize={3}
          keyboardShouldPersistTaps="handled"
          automaticallyAdjustKeyboardInsets
        />
      </Screen>
    </AboveKeyboard>
  );
}
