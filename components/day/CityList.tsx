import { type ReactElement, type ReactNode, useEffect, useMemo, useState } from 'react';
import { FlatList, Pressable, TextInput, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { ownName } from '@/lib/i18n';
import { prepareCitySearch, searchCities } from '@/lib/places/city-search';
import type { City, Location } from '@/lib/places/locations';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';
import { usePalette } from '@/lib/theme/use-palette';
import { LocateButton } from './LocateButton';

const LONGEST_QUERY = 60;
const SCREENFUL = 8;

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

type Props = { intro?: ReactNode; onChoose: (location: Location) => void };

export function CityList({ intro, onChoose }: Props): ReactElement {
  const t = useWords();
  const palette = usePalette();
  const currentId = useLocation().id;
  const [query, setQuery] = useState('');

  useEffect(() => {
    const timer = setTimeout(prepareCitySearch, 400);
    return () => clearTimeout(timer);
  }, []);

  const cities = useMemo(() => {
    const found = searchCities(query);
    return query
      ? found
      : [...found.filter(({ id }) => id === currentId), ...found.filter(({ id }) => id !== currentId)];
  }, [query, currentId]);

  return (
    <View className="flex-1">
      <View className="mx-4 my-3 flex-row items-center gap-2 rounded-lg border border-outline bg-card pl-3">
        <Icon name="search" color="quiet" size={18} />
        <TextInput
          role="searchbox"
          aria-label={t.places.search}
          placeholder={t.places.search}
          placeholderTextColor={palette.quiet}
          value={query}
          onChangeText={setQuery}
          maxLength={LONGEST_QUERY}
          autoCorrect={false}
          autoComplete="off"
          returnKeyType="search"
          clearButtonMode="while-editing"
          className="min-h-12 min-w-0 flex-1 rounded-lg px-1 font-regular text-[length:1rem] text-text"
        />
      </View>
      <FlatList
        data={cities}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <CityRow city={item} isCurrent={item.id === currentId} onChoose={onChoose} />}
        ListHeaderComponent={
          <View className="gap-3 px-4 pb-3">
            {!query && intro}
            <LocateButton onFound={onChoose} />
          </View>
        }
        ListEmptyComponent={
          <Text tone="quiet" className="px-4">
            {t.places.noMatch}
          </Text>
        }
        initialNumToRender={SCREENFUL}
        windowSize={3}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}
