import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { drawingOf, photographOf } from '@/components/observances/pictures';
import { Text } from '@/components/ui/Text';
import type { Occurrence } from '@/lib/rules';
import { useWords } from '@/lib/store/words';

const FRAME = { width: '100%', aspectRatio: 3 / 2, borderRadius: 12, marginBottom: 4 } as const;

export function CaptionedPicture({ occurrence }: { occurrence: Occurrence }): ReactElement {
  const { pictures } = useWords();
  const photograph = photographOf(occurrence);
  const subject = photograph && pictures.subjects[photograph.subject];
  const credit = photograph && pictures.credit(photograph.author, photograph.isCc0 ? 'CC0' : pictures.publicDomain);
  return (
    <View>
      <Image
        source={photograph?.source ?? drawingOf(occurrence)}
        style={FRAME}
        contentFit="cover"
        contentPosition="top"
        accessibilityLabel={subject ?? ''}
      />
      <Text size="caption" tone="quiet">
        {photograph ? pictures.photograph : pictures.illustration}
      </Text>
      {photograph && <Text size="caption" tone="quiet">{`${subject} · ${credit}`}</Text>}
    </View>
  );
}
