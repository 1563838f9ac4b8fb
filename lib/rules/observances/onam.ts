// Onam is Shravan nakshatra with the Sun in Simha. It is the only festival that follows a nakshatra.
import {
  DAY,
  indexInCycle,
  istDayNumberAt,
  nakshatraAt,
  nakshatrasDuring,
  type Place,
  sankrantiOf,
  type SolarDay,
  type Span,
} from '@/lib/engine';
import { type Occurrence, occurrenceId } from './occurrence';
import { dateAbroad } from './reckoning';
import { dayOn } from './remembered-sky';
import { daysOfTithi, lastingFromSunrise, SHRAVAN_NAKSHATRA } from './selectors';

const KOCHI: Place = { lat: 9.93, lon: 76.27 };
const NAKSHATRAS = 27;
const SIDEREAL_MONTH = 27.32 * DAY;

/** The last Shravan to begin before an instant. */
function shravanBefore(instant: number): Span {
  const behind = indexInCycle(nakshatraAt(instant) - SHRAVAN_NAKSHATRA, NAKSHATRAS) - 1;
  // The Moon's uneven pace puts it up to two days from this estimate.
  for (let day = istDayNumberAt(instant - (behind * SIDEREAL_MONTH) / NAKSHATRAS) - 3; ; day += 1) {
    const shravan = nakshatrasDuring(dayOn(day, KOCHI)).find(({ index }) => index === SHRAVAN_NAKSHATRA);
    if (shravan) return shravan;
  }
}

const dayOfOnam = (shravan: Span, place: Place): SolarDay => lastingFromSunrise(3)(daysOfTithi(shravan, place));

/** Where Simha has two Shravans, the later. */
export function onamOf(simhaSerial: number, place: Place): Occurrence {
  const kanya = sankrantiOf(simhaSerial + 1);
  const last = shravanBefore(kanya);
  const shravan = dayOfOnam(last, KOCHI).sunset < kanya ? last : shravanBefore(last.start - 2 * DAY);
  const national = dayOfOnam(shravan, KOCHI).date;
  const own = dateAbroad(place, (at) => dayOfOnam(shravan, at).date);
  return {
    id: occurrenceId(national, 'onam'),
    key: 'onam',
    date: own ?? national,
    type: 'festival',
    keepsDate: own !== undefined,
  };
}
