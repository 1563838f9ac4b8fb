import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Animated, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '@/lib/store/settings';
import { useToast } from '@/lib/store/toast';
import { classNames } from '@/lib/theme/class-names';
import { Pressable, View } from './elements';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { Toast } from './Toast';
import { useIsWide } from './use-is-wide';

const countSheet = (change: number): void =>
  useToast.setState(({ openSheets }) => ({ openSheets: openSheets + change }));

export type PanelProps = {
  title: string;
  onClose: () => void;
  /** Keeps its full height, so that it does not jump as its contents change. */
  isTall?: boolean;
  children: ReactNode;
};

/** `shown` runs from 0 to 1 as it opens. */
export function SheetPanel({
  title,
  onClose,
  isTall,
  children,
  shown,
}: PanelProps & { shown: Animated.Value }): ReactElement {
  const t = useWords();
  const isWide = useIsWide();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    countSheet(1);
    return () => countSheet(-1);
  }, []);

  // A notification or the browser's Back can leave the screen from under it.
  const isLeftBehind = !useIsFocused();
  useEffect(() => {
    if (isLeftBehind) onClose();
  }, [isLeftBehind, onClose]);

  const translateY = shown.interpolate({ inputRange: [0, 1], outputRange: [isWide ? 24 : 320, 0] });
  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, { opacity: shown }]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onClose} className="flex-1 bg-scrim" />
      </Animated.View>
      <KeyboardAvoidingView behavior="padding" style={styles.passThrough}>
        <Animated.View
          style={[
            styles.passThrough,
            { justifyContent: isWide ? 'center' : 'flex-end', opacity: shown, transform: [{ translateY }] },
          ]}
        >
          <View
            className={classNames(
              'max-h-[88%] w-full self-center overflow-hidden rounded-t-2xl bg-card md:w-[420px] md:rounded-2xl',
              isTall && 'h-[88%]',
            )}
            style={{ paddingBottom: isWide ? 0 : insets.bottom }}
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
      <Toast isInSheet bottom={insets.bottom + 24} />
    </>
  );
}

const styles = StyleSheet.create({ passThrough: { flex: 1, pointerEvents: 'box-none' } });
