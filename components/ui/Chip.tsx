import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classNames } from '@/lib/theme/class-names';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const FILLS = {
  shubh: 'bg-shubh-fill',
  ashubh: 'bg-ashubh-fill',
  neutral: 'bg-neutral-fill',
  active: 'bg-active-fill',
  brand: 'bg-brand-fill',
  'on-hero': 'bg-hero-veil',
};

type Props = { label: string; tone: keyof typeof FILLS; icon?: IconName };

export function Chip({ label, tone, icon }: Props): ReactElement {
  return (
    <View className={classNames('flex-row items-center gap-1 rounded-full px-2 py-1', FILLS[tone])}>
      {icon && <Icon name={icon} color={tone} size={14} />}
      <Text size="caption" tone={tone} strong>
        {label}
      </Text>
    </View>
  );
}
