import { TabRouter, withLayoutContext } from 'expo-router';
import { useNavigationBuilder } from 'expo-router/react-navigation';
import { type ReactElement, type ReactNode, startTransition, useEffect, useState } from 'react';
import { View } from '@/components/ui/elements';
import { FloatingTabBar, TABS } from './FloatingTabBar';
import { Scene } from './Scene';
import { READYING_GAP, useReadiedScreens } from './use-readied-screens';

type TabSceneProps = {
  position: number;
  isSelected: boolean;
  params?: object;
  replaceParams: (params: object) => void;
  children: ReactNode;
};

function TabScene({ position, isSelected, params = {}, replaceParams, children }: TabSceneProps): ReactElement | null {
  const [isDrawn, setIsDrawn] = useState(isSelected);
  if (isSelected && !isDrawn) setIsDrawn(true);

  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setIsDrawn(true)), READYING_GAP * (position + 1));
    return () => clearTimeout(timer);
  }, [position]);

  // A tap on a tab opens it on today, so it goes back there while it is hidden.
  const isLeftOnADate = !isSelected && Object.keys(params).length > 0;
  useEffect(() => {
    if (!isLeftOnADate) return undefined;
    const timer = setTimeout(() => replaceParams({}), READYING_GAP);
    return () => clearTimeout(timer);
  }, [isLeftOnADate, replaceParams]);

  return isDrawn ? <Scene isShown={isSelected}>{children}</Scene> : null;
}

/** The router's tabs without its tab view, whose headers and animations we do not use. */
function TabNavigator(options: { children: ReactNode }): ReactElement {
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, options);
  return (
    <NavigationContent>
      <View className="relative flex-1">
        {state.routes.map(({ key, params }, position) => (
          <TabScene
            key={key}
            position={position}
            isSelected={position === state.index}
            params={params}
            replaceParams={descriptors[key].navigation.replaceParams}
          >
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
  useReadiedScreens();
  return (
    <Tabs>
      {TABS.map(({ route }) => (
        <Tabs.Screen key={route} name={route} />
      ))}
    </Tabs>
  );
}
