import { type ReactElement, type ReactNode, useState } from 'react';
import { Pressable, View } from 'react-native';
import { classNames } from '@/lib/theme/class-names';
import { Text } from './Text';

type Props = {
  label: string;
  value: string;
  detail?: string;
  /** What the label means, in one line. A tap on the row shows it. */
  meaning?: string;
  children?: ReactNode;
};

const ROW = 'flex-row flex-wrap items-start justify-between gap-x-3 border-t border-border px-4 py-3';

/** A label with its value, which drops beneath it when there is no room beside. */
export function FactRow({ label, value, detail, meaning, children }: Props): ReactElement {
  const [isExplained, setIsExplained] = useState(false);
  const fact = (
    <>
      <Text
        size="secondary"
        tone="quiet"
        className={classNames('max-w-full pt-1', meaning && 'underline decoration-dotted')}
      >
        {label}
      </Text>
      <View className="max-w-full grow items-end">
        <Text strong className="text-right">
          {value}
        </Text>
        {detail && (
          <Text size="secondary" tone="quiet" className="text-right">
            {detail}
          </Text>
        )}
      </View>
      {children}
    </>
  );
  if (!meaning) {
    return (
      <View accessible className={ROW}>
        {fact}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-expanded={isExplained}
      onPress={() => setIsExplained(!isExplained)}
      className={`${ROW} active:bg-inset`}
    >
      {fact}
      {isExplained && (
        <Text size="secondary" className="w-full pt-1">
          {meaning}
        </Text>
      )}
    </Pressable>
  );
}
