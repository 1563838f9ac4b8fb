import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/lib/store/words';
import { classNames } from '@/lib/theme/class-names';
import { SHADOWS } from '@/lib/theme/tokens';

export const TABS = [
  { name: 'today', route: 'index', icon: 'sunny' },
  { name: 'muhurat', route: 'muhurat', icon: 'time' },
  { name: 'festivals', route: 'festivals', icon: 'calendar' },
  { name: 'settings', route: 'settings', icon: 'settings' },
] as const;

type TabProps = (typeof TABS)[number] & { isActive: boolean; onSelect: (route: string) => void };

function Tab({ name, route, icon, isActive, onSelect }: TabProps): ReactElement {
  const t = useWords();
  const tone = isActive ? 'active' : 'quiet';
  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      onPress={() => onSelect(route)}
      className={classNames(
        'min-h-12 flex-1 items-center justify-center rounded-[20px] pt-1 active:opacity-60',
        isActive && 'bg-active-fill',
      )}
    >
      <Icon name={isActive ? icon : `${icon}-outline`} color={tone} />
      <Text size="compact" tone={tone} strong={isActive}>
        {t.app.tabs[name]}
      </Text>
    </Pressable>
  );
}

type Props = { selectedRoute: string; onSelect: TabProps['onSelect'] };

export function FloatingTabBar({ selectedRoute, onSelect }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" className="absolute inset-x-3 items-center" style={{ bottom: Math.max(insets.bottom, 6) }}>
      <View
        role="tablist"
        className="w-full max-w-[480px] flex-row rounded-3xl border border-border bg-card p-1"
        style={{ boxShadow: SHADOWS.floating }}
      >
        {TABS.map((tab) => (
          <Tab key={tab.name} {...tab} isActive={tab.route === selectedRoute} onSelect={onSelect} />
        ))}
      </View>
    </View>
  );
}
