import { memo, type ReactElement, type ReactNode } from 'react';
import { View } from './elements';
import { Text } from './Text';

type Props = { label: string; value: string; detail?: string; children?: ReactNode };

/** A label with its value, which drops beneath it when there is no room beside. */
export const FactRow = memo(function FactRow({ label, value, detail, children }: Props): ReactElement {
  return (
    <View
      accessible
      className="flex-row flex-wrap items-start justify-between gap-x-3 border-t border-border px-4 py-3"
    >
      <Text size="secondary" tone="quiet" className="max-w-full pt-1">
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
    </View>
  );
});
