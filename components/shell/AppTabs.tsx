import { useRoute } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import { Activity, type ReactElement, type ReactNode } from 'react';
import { FloatingTabBar, TAB_ICONS } from './FloatingTabBar';

/** React draws a hidden tab in idle time, so it is ready when tapped, and spares it each minute's tick. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  const { key } = useRoute();
  const isSelected = useNavigationState((state) => state.routes[state.index].key === key);
  return <Activity mode={isSelected ? 'visible' : 'hidden'}>{children}</Activity>;
}

const SCREEN_OPTIONS = { headerShown: false };

export function AppTabs(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={SCREEN_OPTIONS}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
    >
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
