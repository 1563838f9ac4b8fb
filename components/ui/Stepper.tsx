import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';

/** An arrow with no `onPress` is disabled. */
type Arrow = { label: string; onPress?: () => void };
type Props = { previous: Arrow; next: Arrow; home?: Arrow; children: ReactNode };

export function Stepper({ previous, next, home, children }: Props): ReactElement {
  return (
    <View className="-mx-2 -my-1 flex-row items-center">
      <IconButton icon="chevron-back" disabled={!previous.onPress} {...previous} />
      <View className="flex-1 flex-row items-center justify-center">
        {children}
        {home?.onPress && <IconButton icon="today-outline" color="active" {...home} />}
      </View>
      <IconButton icon="chevron-forward" disabled={!next.onPress} {...next} />
    </View>
  );
}
