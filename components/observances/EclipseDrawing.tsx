import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import type { Eclipse } from '@/lib/rules';
import { HERO_GRADIENTS, PALETTES } from '@/lib/theme/tokens';

const SIZE = 80;
const CENTRE = SIZE / 2;
const RADIUS = 28;
const SKY = HERO_GRADIENTS.plain[1];
const LIGHT = { sun: PALETTES.dark.active, moon: PALETTES.dark['on-hero-quiet'] };
/** The Moon hides the Sun wholly, but stays dimly visible in the Earth's shadow. */
const SHADOW_OPACITY = { sun: 1, moon: 0.8 };

/** The discs are to scale. The side that is covered varies with the hour, and is always drawn at the lower right. */
export function EclipseDrawing({ eclipse: { body, discs } }: { eclipse: Eclipse }): ReactElement {
  const scale = RADIUS / discs.body;
  const shadowAt = CENTRE + discs.apart * scale * Math.SQRT1_2;
  return (
    <View aria-hidden className="overflow-hidden rounded-xl">
      <Svg width={SIZE} height={SIZE}>
        <Rect width={SIZE} height={SIZE} fill={SKY} />
        <Circle cx={CENTRE} cy={CENTRE} r={RADIUS} fill={LIGHT[body]} />
        <Circle cx={shadowAt} cy={shadowAt} r={discs.shadow * scale} fill={SKY} fillOpacity={SHADOW_OPACITY[body]} />
        <Circle cx={CENTRE} cy={CENTRE} r={RADIUS} fill="none" stroke={LIGHT[body]} strokeOpacity={0.4} />
      </Svg>
    </View>
  );
}
