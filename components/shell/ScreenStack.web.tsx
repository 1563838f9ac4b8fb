import { StackRouter, withLayoutContext } from 'expo-router';
import { useNavigationBuilder } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { View } from '@/components/ui/elements';
import { Scene } from './Scene';

/** The router's stack without its view, which in a browser throws away the layout of each hidden screen. */
function StackNavigator(options: { children: ReactNode }): ReactElement {
  const { state, descriptors, describe, NavigationContent } = useNavigationBuilder(StackRouter, options);
  return (
    <NavigationContent>
      <View className="relative flex-1 bg-page">
        {[...state.routes, ...state.preloadedRoutes].map((route, position) => (
          <Scene key={route.key} isShown={position === state.index}>
            {(descriptors[route.key] ?? describe(route, true)).render()}
          </Scene>
        ))}
      </View>
    </NavigationContent>
  );
}

export const ScreenStack = withLayoutContext(StackNavigator);
