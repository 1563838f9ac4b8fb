import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useWords } from '@/lib/store/words';
import { Chip } from './Chip';
import { IconButton } from './IconButton';

/** An arrow with no `onPress` is disabled, and the way home is then left out. */
type Arrow = { label: string; onPress?: () => void };
type Props = { previous: Arrow; next: Arrow; home?: Arrow; children: ReactNode };

export function Stepper({ previous, next, home, children }: Props): ReactElement {
  const t = useWords();
  return (
    <View className="-mx-2 -my-1 flex-row items-center">
      <IconButton icon="chevron-back" disabled={!previous.onPress} {...previous} />
      <View className="flex-1 flex-row flex-wrap items-center justify-center gap-x-2">
        {children}
        {home?.onPress && (
          <Pressable
            role="button"
            aria-label={home.label}
            onPress={home.onPress}
            className="min-h-11 min-w-11 items-center justify-center active:opacity-60"
          >
            <Chip icon="arrow-undo" tone="active" label={t.dates.today} />
          </Pressable>
        )}
      </View>
      <IconButton icon="chevron-forward" disabled={!next.onPress} {...next} />
    </View>
  );
}
