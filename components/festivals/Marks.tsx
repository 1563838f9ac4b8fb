import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/lib/store/words';
import { PALETTES } from '@/lib/theme/tokens';

/** Each has its own shape, so that they differ by more than colour. */
const DOTS = {
  vrat: 'h-2 w-2 rounded-full border-2 border-brand',
  festival: 'h-2 w-2 rounded-full bg-active',
  family: 'h-2 w-2 bg-shubh',
};

export type DotKind = keyof typeof DOTS;

export function Dot({ kind }: { kind: DotKind }): ReactElement {
  return <View className={DOTS[kind]} />;
}

// The full Moon is pale and the new Moon dark, on a light page and on a dark one.
const MOONS = {
  full: { backgroundColor: PALETTES.light['active-fill'], borderColor: PALETTES.light.saffron },
  new: { backgroundColor: PALETTES.light.text, borderColor: PALETTES.dark.outline },
};

export function Moon({ phase }: { phase: keyof typeof MOONS }): ReactElement {
  return <View className="h-3 w-3 rounded-full border" style={MOONS[phase]} />;
}

function KeyItem({ mark, label }: { mark: ReactElement; label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-1">
      {mark}
      <Text size="caption" tone="quiet">
        {label}
      </Text>
    </View>
  );
}

export function GridKey({ hasFamily, hasShortTithis }: { hasFamily: boolean; hasShortTithis: boolean }): ReactElement {
  const t = useWords();
  return (
    <View aria-hidden className="-mt-1 flex-row flex-wrap justify-center gap-x-3">
      <KeyItem mark={<Dot kind="vrat" />} label={t.calendar.types.vrat} />
      <KeyItem mark={<Dot kind="festival" />} label={t.calendar.types.festival} />
      {hasFamily && <KeyItem mark={<Dot kind="family" />} label={t.family.type} />}
      <KeyItem mark={<Moon phase="full" />} label={t.panchang.purnima} />
      <KeyItem mark={<Moon phase="new" />} label={t.panchang.amavasya} />
      {hasShortTithis && (
        <Text size="caption" tone="quiet" className="w-full text-center">
          {t.monthView.tithiKey}
        </Text>
      )}
    </View>
  );
}
