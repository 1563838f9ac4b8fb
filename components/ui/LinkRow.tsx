import type { ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { classNames } from '@/lib/theme/class-names';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { title: string; details?: string[]; badge?: ReactNode; isFirst?: boolean; onPress: () => void };

export function LinkRow({ title, details = [], badge, isFirst, onPress }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={classNames(
        'min-h-12 flex-row items-center border-border py-2.5 pl-4 pr-1.5 active:bg-inset',
        !isFirst && 'border-t',
      )}
    >
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View className="max-w-full">
          <Text strong>{title}</Text>
          {details.map((detail) => (
            <Text key={detail} size="secondary" tone="quiet">
              {detail}
            </Text>
          ))}
        </View>
        {badge}
      </View>
      <Icon name="chevron-forward" color="quiet" size={18} />
    </Pressable>
  );
}
