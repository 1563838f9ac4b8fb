import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactElement, useEffect } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/lib/store/settings';
import { classNames } from '@/lib/theme/class-names';
import { SHADOWS } from '@/lib/theme/tokens';

export const TAB_ICONS = { index: 'sunny', muhurat: 'time', festivals: 'calendar', settings: 'settings' } as const;
type TabName = keyof typeof TAB_ICONS;

/** The other tabs are readied once the first has settled. */
const PRELOAD_DELAY = 800;

type TabProps = { name: TabName; isActive: boolean; navigation: BottomTabBarProps['navigation'] };

const Tab = memo(function Tab({ name, isActive, navigation }: TabProps): ReactElement {
  const t = useWords();
  const tone = isActive ? 'active' : 'quiet';
  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      onPress={() => navigation.navigate(name)}
      className={classNames(
        'min-h-12 flex-1 items-center justify-center rounded-[20px] pt-1 active:opacity-60',
        isActive && 'bg-active-fill',
      )}
    >
      <Icon name={isActive ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} color={tone} />
      <Text size="compact" tone={tone} strong={isActive}>
        {t.app.tabs[name]}
      </Text>
    </Pressable>
  );
});

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  useEffect(() => {
    const timer = setTimeout(() => {
      const { routes, index } = navigation.getState();
      routes.filter((_, position) => position !== index).forEach(({ name }) => navigation.preload(name));
    }, PRELOAD_DELAY);
    return () => clearTimeout(timer);
  }, [navigation]);

  return (
    <View role="navigation" className="absolute inset-x-3 items-center" style={{ bottom: Math.max(insets.bottom, 6) }}>
      <View
        role="tablist"
        className="w-full max-w-[480px] flex-row rounded-3xl border border-border bg-card p-1"
        style={{ boxShadow: SHADOWS.floating }}
      >
        {state.routes.map(({ key, name }, position) => (
          <Tab key={key} name={name as TabName} isActive={position === state.index} navigation={navigation} />
        ))}
      </View>
    </View>
  );
}
