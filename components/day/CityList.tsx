import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { FlatList, Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { SearchField } from '@/components/ui/SearchField';
import { Text } from '@/components/ui/Text';
import { ownName } from '@/lib/i18n';
import { prepareCitySearch, searchCities } from '@/lib/places/city-search';
import { CITIES, type City, type Location } from '@/lib/places/locations';
import { currentLocation, useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';
import { LocateButton } from './LocateButton';

const SCREENFUL = 8;
const READING_TIME = 400;

type RowProps = { city: City; isCurrent: boolean; onChoose: (location: Location) => void };

function CityRow({ city, isCurrent, onChoose }: RowProps): ReactElement {
  const t = useWords();
  const state = t.language === 'hi' ? city.stateHi : city.stateEn;
  return (
    <Pressable
      role="button"
      aria-label={`${ownName(t, city)}, ${state}`}
      onPress={() => onChoose(city)}
      className="min-h-14 flex-row items-center gap-2 border-t border-border px-4 py-2 active:bg-inset"
    >
      <View className="flex-1">
        <Text strong={isCurrent}>{ownName(t, city)}</Text>
        <Text size="secondary" tone="quiet">
          {state}
        </Text>
      </View>
      {isCurrent && <Icon name="checkmark" color="active" />}
    </Pressable>
  );
}

function citiesFromCurrent(): City[] {
  const currentId = currentLocation().id;
  return [...CITIES.filter(({ id }) => id === currentId), ...CITIES.filter(({ id }) => id !== currentId)];
}

type Props = {
  /** These two stand above and below the list until a search begins. */
  intro?: ReactNode;
  footer?: ReactNode;
  onChoose: (location: Location) => void;
};

export function CityList({ intro, footer, onChoose }: Props): ReactElement {
  const t = useWords();
  const currentId = useLocation().id;
  const list = useRef<FlatList<City>>(null);
  const [query, setQuery] = useState('');
  // The order is fixed when the list opens, so that rows do not move under the finger that chose one.
  const [allCities] = useState(citiesFromCurrent);
  const isSearching = query.trim() !== '';

  useEffect(() => {
    const timer = setTimeout(prepareCitySearch, READING_TIME);
    return () => clearTimeout(timer);
  }, []);

  const search = (text: string): void => {
    setQuery(text);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };

  return (
    <View className="flex-1">
      <SearchField label={t.places.search} value={query} onChangeText={search} className="mx-4 my-3" />
      <FlatList
        ref={list}
        data={isSearching ? searchCities(query) : allCities}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CityRow city={item} isCurrent={item.id === currentId} onChoose={onChoose} />}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-3">
            {!isSearching && intro}
            <LocateButton onFound={onChoose} />
          </View>
        }
        // The list hands this element its own props, which only a View can take.
        ListEmptyComponent={
          <View className="px-4">
            <Text tone="quiet">{t.places.noMatch}</Text>
          </View>
        }
        initialNumToRender={SCREENFUL}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
      />
      {!isSearching && footer}
    </View>
  );
}
