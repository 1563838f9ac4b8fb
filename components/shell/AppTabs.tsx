import { router, TabRouter, useFocusEffect, withLayoutContext } from 'expo-router';
import { useNavigationBuilder } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, startTransition, useEffect, useState } from 'react';
import { View } from '@/components/ui/elements';
import { FloatingTabBar, TABS } from './FloatingTabBar';
import { Scene } from './Scene';

/** Screens are drawn before they are asked for, one at a time, while the user reads the first. */
const READYING_GAP = 400;

type TabSceneProps = { position: number; isSelected: boolean; children: ReactNode };

function TabScene({ position, isSelected, children }: TabSceneProps): ReactElement | null {
  const [isDrawn, setIsDrawn] = useState(isSelected);
  if (isSelected && !isDrawn) setIsDrawn(true);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsDrawn(true)), READYING_GAP * (position + 1));
    return () => clearTimeout(timer);
  }, [position]);

  return isDrawn ? <Scene isShown={isSelected}>{children}</Scene> : null;
}

/** Going back discards the Panchang screen, so it is readied on each return. */
function readyPanchang(): () => void {
  const timer = setTimeout(() => router.prefetch('/panchang'), READYING_GAP);
  return () => clearTimeout(timer);
}

/** The router's tabs without its tab view, whose headers and animations we do not use. */
function TabNavigator(options: { children: ReactNode }): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, options);
  return (
    <NavigationContent>
      <View className="relative flex-1">
        {state.routes.map(({ key }, position) => (
          <TabScene key={key} position={position} isSelected={position === state.index}>
            {descriptors[key].render()}
          </TabScene>
        ))}
        <FloatingTabBar selectedRoute={state.routes[state.index].name} onSelect={navigation.navigate} />
      </View>
    </NavigationContent>
  );
}

const Tabs = withLayoutContext(TabNavigator);

export function AppTabs(): ReactElement {
  useFocusEffect(readyPanchang);
  return (
    <Tabs>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
