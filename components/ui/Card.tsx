import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { classNames } from '@/lib/theme/class-names';
import { SHADOWS } from '@/lib/theme/tokens';
import { Text } from './Text';

const SHADOW = { boxShadow: SHADOWS.card };

type Props = { title?: string; className?: string; children: ReactNode };

export function Card({ title, className, children }: Props): ReactElement {
  return (
    <View className={classNames('overflow-hidden rounded-xl border border-border bg-card', className)} style={SHADOW}>
      {title && (
        <Text heading={2} size="secondary" tone="brand" strong className="bg-brand-fill px-4 py-2.5">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A quiet band that names the rows beneath it. */
export function Subheading({ label }: { label: string }): ReactElement {
  return (
    <Text size="caption" tone="quiet" strong className="border-t border-border bg-inset px-4 py-1.5">
      {label}
    </Text>
  );
}
