import { type ReactElement, useState } from 'react';
import { Pressable } from 'react-native';
import { Sheet } from '@/components/frame/Sheet';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { placeName } from '@/lib/i18n';
import type { Location } from '@/lib/places/locations';
import { choosePlace } from '@/lib/store/place';
import { useLocation } from '@/lib/store/settings';
import { useWords } from '@/lib/store/words';
import { CityList } from './CityList';

type SheetProps = { isOpen: boolean; setIsOpen: (isOpen: boolean) => void };

export function PlaceSheet({ isOpen, setIsOpen }: SheetProps): ReactElement {
  const t = useWords();
  const choose = (location: Location): void => {
    choosePlace(location);
    setIsOpen(false);
  };
  return (
    <Sheet isTall title={t.places.chooseCity} isOpen={isOpen} onClose={() => setIsOpen(false)}>
      <CityList onChoose={choose} />
    </Sheet>
  );
}

export function PlaceChip(): ReactElement {
  const t = useWords();
  const name = placeName(t, useLocation());
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t.places.change(name)}
        onPress={() => setIsOpen(true)}
        className="min-h-11 shrink flex-row items-center gap-1 rounded-lg border border-border bg-card px-2.5 active:opacity-70"
      >
        <Icon name="location-outline" color="brand" size={16} />
        <Text size="secondary" className="shrink">
          {name}
        </Text>
      </Pressable>
      <PlaceSheet isOpen={isOpen} setIsOpen={setIsOpen} />
    </>
  );
}
