import { indexInCycle, pakshOf } from '@/lib/engine';
import type { Words } from './catalogue';
import { bareTithiName } from './observance-wording';

/** A tithi for a square of the grid: "Shashthi", or "S 6" where there is no room. */
export const cellTithi = (t: Words, tithi: number, isShort: boolean): string =>
  isShort ? `${t.monthView.shortPakshas[pakshOf(tithi)]} ${indexInCycle(tithi - 1, 15)}` : bareTithiName(t, tithi);
