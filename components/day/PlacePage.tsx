import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Screen, type ScreenProps } from '@/components/frame/Screen';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useIsAwayFromIst } from '@/lib/store/place';
import { useWords } from '@/lib/store/words';
import { PlaceChip } from './PlaceChip';

/** `onShare` puts a Share button in the header, and `trailing` any other. */
type Props = ScreenProps & { onShare?: () => void };

/** A screen of times: it names their place and zone, and ends with the disclaimer. */
export function PlacePage({ children, trailing, onShare, ...screen }: Props): ReactElement {
  const t = useWords();
  const isAway = useIsAwayFromIst();
  const actions = (
    <View className={`max-w-full flex-row items-center ${onShare || trailing ? '-mr-2.5' : ''}`}>
      <PlaceChip />
      {trailing}
      {onShare && <IconButton icon="share-social-outline" color="brand" label={t.app.share.action} onPress={onShare} />}
    </View>
  );
  return (
    <Screen {...screen} trailing={actions}>
      {isAway && <Notice message={t.app.farFromIndia} />}
      {children}
      <Text size="caption" tone="quiet" className="px-1 text-center">
        {t.app.disclaimer}
      </Text>
    </Screen>
  );
}
