import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { obstacleWords } from '@/lib/i18n';
import type { Obstacle, Occasion } from '@/lib/rules';
import { useWords } from '@/lib/store/words';

/** Each reason, with its meaning beneath. */
export function ObstacleList({ obstacles, occasion }: { obstacles: Obstacle[]; occasion: Occasion }): ReactElement[] {
  const t = useWords();
  return obstacles.map((obstacle) => {
    const [reason, meaning] = obstacleWords(t, obstacle, occasion);
    return (
      <View key={reason} accessible className="border-t border-border px-4 py-2.5">
        <Text strong>{reason}</Text>
        <Text size="secondary" tone="quiet">
          {meaning}
        </Text>
      </View>
    );
  });
}
