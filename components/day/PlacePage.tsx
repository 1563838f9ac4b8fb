import type { ReactElement } from 'react';
import { Screen, type ScreenProps } from '@/components/frame/Screen';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useIsAwayFromIst } from '@/lib/store/place';
import { useWords } from '@/lib/store/words';
import { PlaceChip } from './PlaceChip';

/** A screen of times: it names their place and zone, and ends with the disclaimer. */
export function PlacePage({ children, ...screen }: Omit<ScreenProps, 'trailing'>): ReactElement {
  const t = useWords();
  const isAway = useIsAwayFromIst();
  return (
    <Screen {...screen} trailing={<PlaceChip />}>
      {isAway && <Notice message={t.app.farFromIndia} />}
      {children}
      <Text size="caption" tone="quiet" className="px-1 text-center">
        {t.app.disclaimer}
      </Text>
    </Screen>
  );
}
