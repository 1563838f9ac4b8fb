import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';
import { useToast } from '@/lib/store/toast';
import { SHADOWS } from '@/lib/theme/tokens';
import { View } from './elements';
import { Text } from './Text';

type Props = { bottom: number; isInSheet?: boolean };

export function Toast({ bottom, isInSheet = false }: Props): ReactElement {
  const message = useToast((toast) => (isInSheet || toast.openSheets === 0 ? toast.message : null));
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View
      role="status"
      aria-live="polite"
      className="pointer-events-none absolute inset-x-4 items-center"
      style={{ bottom }}
    >
      {message && (
        <View className="max-w-[480px] rounded-xl bg-text px-4 py-3" style={{ boxShadow: SHADOWS.floating }}>
          <Text size="secondary" tone="page">
            {message}
          </Text>
        </View>
      )}
    </View>
  );
}
