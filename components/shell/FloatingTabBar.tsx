import { memo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pressable, View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useWords } from '@/lib/store/settings';
import { classNames } from '@/lib/theme/class-names';
import { SHADOWS } from '@/lib/theme/tokens';

const TAB_ICONS = { index: 'sunny', muhurat: 'time', festivals: 'calendar', settings: 'settings' } as const;
export type TabName = keyof typeof TAB_ICONS;
export const TAB_NAMES = Object.keys(TAB_ICONS) as TabName[];

type TabProps = { name: TabName; isActive: boolean; onSelect: (name: TabName) => void };

const Tab = memo(function Tab({ name, isActive, onSelect }: TabProps): ReactElement {
  const t = useWords();
  const tone = isActive ? 'active' : 'quiet';
  return (
    <Pressable
      role="tab"
      aria-selected={isActive}
      onPress={() => onSelect(name)}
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

type Props = { selected: TabName; onSelect: TabProps['onSelect'] };

export function FloatingTabBar({ selected, onSelect }: Props): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View role="navigation" className="absolute inset-x-3 items-center" style={{ bottom: Math.max(insets.bottom, 6) }}>
      <View
        role="tablist"
        className="w-full max-w-[480px] flex-row rounded-3xl border border-border bg-card p-1"
        style={{ boxShadow: SHADOWS.floating }}
      >
        {TAB_NAMES.map((name) => (
          <Tab key={name} name={name} isActive={name === selected} onSelect={onSelect} />
        ))}
      </View>
    </View>
  );
}
