import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useHasSettled } from '@/components/ui/use-has-settled';
import { dismissStorageTrouble, useStorageNotice } from '@/lib/store/persistence';
import { useWords } from '@/lib/store/words';
import { classNames } from '@/lib/theme/class-names';
import { ScrollingPage } from './ScrollingPage';

/** The room that the floating tab bar needs above the safe area. */
export const TAB_CLEARANCE = 84;

function StorageNotice({ className }: { className?: string }): ReactElement | null {
  const t = useWords();
  const message = useStorageNotice();
  const action = { label: t.app.close, onPress: dismissStorageTrouble };
  return message ? (
    <View className={className}>
      <Notice isProblem message={message} action={action} />
    </View>
  ) : null;
}

/** It is smaller on a narrow phone, to leave room for the city and Share beside it. */
function Wordmark(): ReactElement {
  const [first, second] = useWords().app.name;
  const size = useWindowDimensions().width < 400 ? 'body' : 'title';
  return (
    <Text heading={1} size={size} strong className="max-w-full">
      <Text size={size} tone="brand" strong>
        {first}
      </Text>
      {` ${second}`}
    </Text>
  );
}

export type ScreenProps = {
  /** Without one, the header shows the wordmark. */
  title?: string;
  onBack?: () => void;
  trailing?: ReactNode;
  hasColumns?: boolean;
  /** Set it where the contents are a list that does its own scrolling. */
  scrollsItself?: boolean;
  children: ReactNode;
};

export function Screen({ title, onBack, trailing, hasColumns, scrollsItself, children }: ScreenProps): ReactElement {
  const t = useWords();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const hasSettled = useHasSettled();
  const width = classNames('w-full self-center', hasColumns ? 'max-w-[1040px]' : 'max-w-[640px]');
  return (
    <View
      pointerEvents={hasSettled ? 'auto' : 'none'}
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <View role="banner" className="border-b border-border">
        <View className={classNames(width, 'min-h-16 flex-row items-center px-4 py-2', onBack && 'pl-1')}>
          {onBack && <IconButton icon="arrow-back" label={t.app.back} onPress={onBack} />}
          <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2">
            {title === undefined ? (
              <Wordmark />
            ) : (
              <Text heading={1} size="title" strong className="max-w-full">
                {title}
              </Text>
            )}
            {trailing}
          </View>
        </View>
      </View>
      {scrollsItself ? (
        <View role="main" className={classNames(width, 'flex-1')} style={{ paddingBottom: bottom }}>
          <StorageNotice className="px-4 pt-3" />
          {children}
        </View>
      ) : (
        <ScrollingPage
          className={classNames(width, 'gap-3 px-4 py-3')}
          paddingBottom={bottom + (onBack ? 8 : TAB_CLEARANCE)}
        >
          <StorageNotice />
          {children}
        </ScrollingPage>
      )}
    </View>
  );
}
