import { type ReactElement, useId } from 'react';
import { Defs, Path, Pattern } from 'react-native-svg';

/** The stripes are drawn slanted, because iOS ignores a pattern's transform. */
const STRIPES = 'M-1 1L1 -1M0 6L6 0M5 7L7 5';

/** Each drawing needs a pattern of its own, since one in a hidden screen paints nothing. */
export const useHatchingId = (): string => useId().replace(/\W/g, '');

export function Hatching({ id, color }: { id: string; color: string }): ReactElement {
  return (
    <Defs>
      <Pattern id={id} width={6} height={6} patternUnits="userSpaceOnUse">
        <Path d={STRIPES} stroke={color} strokeWidth={2} />
      </Pattern>
    </Defs>
  );
}
