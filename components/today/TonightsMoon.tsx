import type { ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import type { Day } from '@/lib/engine';
import { nightOf, partOf, runningElement } from '@/lib/rules';
import { useLocation } from '@/lib/store/settings';
import { MOON, VEILS } from '@/lib/theme/tokens';

const RADIUS = 22;
const DEGREES_PER_KARAN = 6;

/** The lit part is half the rim, closed by the edge of the shadow, which is half an ellipse. */
function litPart(elongationDegrees: number, isSouthern: boolean): string {
  const bulge = Math.cos((elongationDegrees * Math.PI) / 180);
  const isLitOnTheRight = elongationDegrees < 180 !== isSouthern;
  const rim = `A${RADIUS} ${RADIUS} 0 0 ${Number(isLitOnTheRight)} 0 ${RADIUS}`;
  const edge = `A${Math.abs(bulge * RADIUS).toFixed(1)} ${RADIUS} 0 0 ${Number(bulge < 0 === isLitOnTheRight)} 0 ${-RADIUS}`;
  return `M0 ${-RADIUS}${rim}${edge}z`;
}

/** The Moon's phase in the middle of the day's night. The tithi beside it says the same in words. */
export function TonightsMoon({ day }: { day: Day }): ReactElement {
  const { lat } = useLocation();
  const karan = runningElement(day.karan, partOf(nightOf(day), 2, 1).start);
  return (
    <Svg
      aria-hidden
      width={2 * RADIUS}
      height={2 * RADIUS}
      viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}
    >
      <Circle r={RADIUS} fill={VEILS['hero-veil']} />
      <Path d={litPart((karan.index - 0.5) * DEGREES_PER_KARAN, lat < 0)} fill={MOON} />
    </Svg>
  );
}
