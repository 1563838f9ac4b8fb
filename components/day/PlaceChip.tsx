import { memo, type ReactElement, useCallback, useState } from 'react';
import { Pressable } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { placeName } from '@/lib/i18n';
import type { Location } from '@/lib/places/locations';
import { choosePlace } from '@/lib/store/place';
import { useLocation, useWords } from '@/lib/store/settings';
import { CityList } from './CityList';

type SheetProps = { isOpen: boolean; setIsOpen: (isOpen: boolean) => void; isRehearsed?: boolean };

export function PlaceSheet({ isOpen, setIsOpen, isRehearsed }: SheetProps): ReactElement {
  const t = useWords();
  const choose = useCallback(
    (location: Location) => {
      choosePlace(location);
      setIsOpen(false);
    },
    [setIsOpen],
  );
  return (
    <Sheet
      isTall
      isRehearsed={isRehearsed}
      title={t.places.chooseCity}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
    >
      <CityList onChoose={choose} />
    </Sheet>
  );
}

export const PlaceChip = memo(function PlaceChip(): ReactElement {
  const t = useWords();
  const name = placeName(t, useLocation());
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label={t.places.change(name)}
        onPress={() => setIsOpen(true)}
        className="min-h-11 max-w-full flex-row items-center gap-1 rounded-lg border border-border bg-card px-2.5 active:opacity-70"
      >
        <Icon name="location-outline" color="brand" size={16} />
        <Text size="secondary" className="shrink">
          {name}
        </Text>
      </Pressable>
      <PlaceSheet isOpen={isOpen} setIsOpen={setIsOpen} />
    </>
  );
});
