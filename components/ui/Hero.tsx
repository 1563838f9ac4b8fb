import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { HERO_GRADIENTS } from '@/lib/theme/tokens';
import { Text } from './Text';
import { withNumbersUnbroken } from './unbroken';

const TOP_LEFT = { x: 0, y: 0 };
const BOTTOM_RIGHT = { x: 1, y: 1 };
const ROUNDED = { borderRadius: 12 };

export type HeroTint = keyof typeof HERO_GRADIENTS;

export function Hero({ tint, children }: { tint: HeroTint; children: ReactNode }): ReactElement {
  return (
    <LinearGradient colors={HERO_GRADIENTS[tint]} start={TOP_LEFT} end={BOTTOM_RIGHT} style={ROUNDED}>
      {children}
    </LinearGradient>
  );
}

export type HeroFactProps = { kicker: string; badge?: ReactNode; headline: string; details: string[] };

/** A small kicker, one large fact, and quiet detail. */
export function HeroFact({ kicker, badge, headline, details }: HeroFactProps): ReactElement {
  return (
    <View className="gap-0.5 p-4">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text size="secondary" tone="on-hero-quiet" className="max-w-full">
          {kicker}
        </Text>
        {badge}
      </View>
      <Text size="headline" tone="on-hero" strong>
        {withNumbersUnbroken(headline)}
      </Text>
      {/* A line keeps its place as its words change each minute, so its place is its key. */}
      {details.map((detail, place) => (
        <Text key={place} size="secondary" tone="on-hero-quiet">
          {detail}
        </Text>
      ))}
    </View>
  );
}
