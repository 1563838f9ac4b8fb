import type { ReactElement } from 'react';
import { View } from 'react-native';
import { classNames } from '@/lib/theme/class-names';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

type Props = { message: string; isProblem?: boolean; action?: { label: string; onPress: () => void } };

export function Notice({ message, isProblem, action }: Props): ReactElement {
  const tone = isProblem ? 'ashubh' : 'neutral';
  return (
    <View className={classNames('gap-3 rounded-xl p-3', isProblem ? 'bg-ashubh-fill' : 'bg-neutral-fill')}>
      <View className="flex-row gap-2">
        <Icon name={isProblem ? 'alert-circle-outline' : 'information-circle-outline'} color={tone} />
        <Text size="secondary" tone={tone} role={isProblem ? 'alert' : undefined} className="flex-1">
          {message}
        </Text>
      </View>
      {action && <Button {...action} />}
    </View>
  );
}
