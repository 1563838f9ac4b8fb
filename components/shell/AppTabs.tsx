import { useRoute } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import { Activity, type ReactElement, type ReactNode } from 'react';
import { isBrowser } from '@/lib/device/system';
import { FloatingTabBar, TAB_ICONS } from './FloatingTabBar';

/** A browser leaves the other tabs in the page, where they would take focus and keep rendering. */
function OnlyWhenSelected({ children }: { children: ReactNode }): ReactElement {
  const { key } = useRoute();
  const isSelected = useNavigationState((state) => state.routes[state.index].key === key);
  return <Activity mode={isSelected ? 'visible' : 'hidden'}>{children}</Activity>;
}

export function AppTabs(): ReactElement {
  return (
    <Tabs
      tabBar={(props) => <FloatingTabBar {...props} />}
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
      screenLayout={isBrowser ? ({ children }) => <OnlyWhenSelected>{children}</OnlyWhenSelected> : undefined}
    >
      {Object.keys(TAB_ICONS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
