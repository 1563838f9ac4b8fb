import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, Platform, Pressable, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { hideToast, useToast } from '@/lib/store/toast';
import { SHADOWS } from '@/lib/theme/tokens';

type Props = { bottom: number; isInSheet?: boolean };

export function Toast({ bottom, isInSheet = false }: Props): ReactElement {
  const message = useToast((toast) => (isInSheet || toast.openSheets === 0 ? toast.message : null));
  const action = useToast((toast) => toast.action);
  useEffect(() => {
    // iOS has no live regions.
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  const act = (): void => {
    hideToast();
    action?.onPress();
  };
  return (
    <View
      role="status"
      aria-live="polite"
      pointerEvents={action ? 'box-none' : 'none'}
      className="absolute inset-x-4 items-center"
      style={{ bottom }}
    >
      {message && (
        <View
          className="w-auto max-w-full flex-row flex-wrap items-center justify-end rounded-xl bg-text md:max-w-[480px]"
          style={{ boxShadow: SHADOWS.floating }}
        >
          <Text size="secondary" tone="page" className="max-w-full grow px-4 py-3">
            {message}
          </Text>
          {action && (
            <Pressable
              role="button"
              onPress={act}
              className="min-h-11 min-w-11 max-w-full justify-center px-4 active:opacity-60"
            >
              <Text size="secondary" tone="page" strong className="underline">
                {action.label}
              </Text>
            </Pressable>
          )}
        </View>
      )}
    </View>
  );
}
