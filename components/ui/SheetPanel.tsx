import { useIsFocused } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '@/lib/store/settings';
import { useToast } from '@/lib/store/toast';
import { classNames } from '@/lib/theme/class-names';
import { Pressable, View } from './elements';
import { IconButton } from './IconButton';
import { SheetMotion } from './SheetMotion';
import { Text } from './Text';
import { Toast } from './Toast';
import { useIsWide } from './use-is-wide';

const countSheet = (change: number): void =>
  useToast.setState(({ openSheets }) => ({ openSheets: openSheets + change }));

export type PanelProps = {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** Keeps its full height, so that it does not jump as its contents change. */
  isTall?: boolean;
  children: ReactNode;
};

export function SheetPanel({ title, isOpen, onClose, isTall, children }: PanelProps): ReactElement {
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

  const scrim = <Pressable accessible={false} tabIndex={-1} onPress={onClose} className="flex-1 bg-scrim" />;
  return (
    <>
      <SheetMotion isOpen={isOpen} rise={isWide ? 24 : 320} scrim={scrim}>
        <View
          className={classNames(
            'mt-auto max-h-[88%] w-full self-center overflow-hidden rounded-t-2xl bg-card web:pointer-events-auto md:mb-auto md:w-[420px] md:rounded-2xl',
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
      </SheetMotion>
      <Toast isInSheet bottom={insets.bottom + 24} />
    </>
  );
}
