import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { classNames } from '@/lib/theme/class-names';
import { Icon, type IconName } from './Icon';
import type { Tone } from './Text';

type Props = PressableProps & { icon: IconName; label: string; color?: Tone };

export function IconButton({ icon, label, color, disabled, ...props }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      className={classNames(
        'h-11 w-11 items-center justify-center rounded-full active:opacity-50',
        disabled && 'opacity-40',
      )}
      {...props}
    >
      <Icon name={icon} color={color} size={22} />
    </Pressable>
  );
}
