import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { Animated, Easing, KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useHasSettled } from '@/components/ui/use-has-settled';
import { useIsWide } from '@/components/ui/use-is-wide';
import { isBrowser } from '@/lib/device/platform';
import { useToast } from '@/lib/store/toast';
import { useWords } from '@/lib/store/words';
import { classNames } from '@/lib/theme/class-names';
import { Toast } from './Toast';

const OPENING_TIME = 280;
export const CLOSING_TIME = 220;

export type SheetProps = {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Keeps its full height, so that it does not jump as its contents change. */
  isTall?: boolean;
  children: ReactNode;
};

const countSheet = (change: number): void =>
  useToast.setState(({ openSheets }) => ({ openSheets: openSheets + change }));

/** Runs from 0 to 1 as the sheet opens, and back as it closes. */
function useOpening(isOpen: boolean): Animated.Value {
  const [opening] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(opening, {
      toValue: isOpen ? 1 : 0,
      duration: isOpen ? OPENING_TIME : CLOSING_TIME,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: !isBrowser,
    }).start();
  }, [isOpen, opening]);
  return opening;
}

export function SheetPanel({ title, isOpen, onClose, isTall, children }: SheetProps): ReactElement {
  const t = useWords();
  const isWide = useIsWide();
  const { bottom, left, right } = useSafeAreaInsets();
  const opacity = useOpening(isOpen);
  const takesTaps = useHasSettled() && isOpen;

  useEffect(() => {
    countSheet(1);
    return () => countSheet(-1);
  }, []);

  const translateY = opacity.interpolate({ inputRange: [0, 1], outputRange: [isWide ? 24 : 320, 0] });
  return (
    <View className="flex-1" pointerEvents={takesTaps ? 'auto' : 'none'}>
      <Animated.View style={[StyleSheet.absoluteFill, { opacity }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} className="flex-1 bg-scrim" />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <Animated.View style={[styles.passThrough, { opacity, transform: [{ translateY }] }]}>
          <View
            pointerEvents={takesTaps ? 'auto' : 'none'}
            className={classNames(
              'mt-auto max-h-[88%] w-full self-center overflow-hidden rounded-t-2xl bg-card md:mb-auto md:w-[420px] md:rounded-2xl',
              isTall && 'h-[88%]',
            )}
            style={isWide ? undefined : { paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
          >
            <View className="flex-row items-center border-b border-border py-2 pl-4 pr-2">
              <Text heading={2} size="title" strong className="flex-1">
                {title}
              </Text>
              <IconButton icon="close" label={t.app.close} onPress={onClose} />
            </View>
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
      <Toast isInSheet bottom={bottom + 24} />
    </View>
  );
}

const styles = StyleSheet.create({ passThrough: { flex: 1, pointerEvents: 'box-none' } });
