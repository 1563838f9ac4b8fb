import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { Quality } from '@/lib/rules';
import { useWords } from '@/lib/store/words';

const BOXES: Record<Quality, string> = {
  shubh: 'border-shubh bg-shubh',
  neutral: 'border-dashed border-neutral bg-neutral-fill',
  ashubh: 'border-ashubh bg-ashubh-fill',
};

function Entry({ label, swatch }: { label: string; swatch: string }): ReactElement {
  return (
    <View className="max-w-full flex-row items-center gap-1">
      <View className={`rounded border ${swatch}`} />
      <Text size="caption" tone="quiet" className="shrink">
        {label}
      </Text>
    </View>
  );
}

export function AbhijitKey({ quality }: { quality: Quality }): ReactElement {
  return <Entry label={useWords().windows.abhijit[0]} swatch={`h-1.5 w-4 ${BOXES[quality]}`} />;
}

/** `barredNames` names whatever the solid red lane stands for, if there is one. */
export function BarKey({ barredNames }: { barredNames: string }): ReactElement {
  const t = useWords();
  return (
    <View className="flex-row flex-wrap gap-x-2">
      <Text size="caption" tone="quiet">{`${t.muhurat.choghadiya}:`}</Text>
      {(Object.keys(BOXES) as Quality[]).map((quality) => (
        <Entry key={quality} label={t.muhurat.qualities[quality]} swatch={`h-3 w-3 ${BOXES[quality]}`} />
      ))}
      {barredNames !== '' && <Entry label={barredNames} swatch="h-2 w-4 border-ashubh bg-ashubh" />}
    </View>
  );
}
