import { Stack, useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { Lagging } from '@/components/ui/Lagging';
import { usePalette } from '@/lib/theme/use-palette';

function LaggingWhenCovered({ children }: { children: ReactNode }): ReactElement {
  return <Lagging isOn={!useIsFocused()}>{children}</Lagging>;
}

function NativeStack({ children }: { children: ReactNode }): ReactElement {
  const { page } = usePalette();
  return (
    <Stack
      screenLayout={(screen) => <LaggingWhenCovered>{screen.children}</LaggingWhenCovered>}
      screenOptions={{ headerShown: false, contentStyle: { backgroundColor: page } }}
    >
      {children}
    </Stack>
  );
}

export const ScreenStack = Object.assign(NativeStack, { Screen: Stack.Screen, Protected: Stack.Protected });
