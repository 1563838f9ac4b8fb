// Onam is Shravan nakshatra with the Sun in Simha. It is the only festival that follows a nakshatra.
import {
  DAY,
  dayOf,
  istDayNumberAt,
  nakshatraAt,
  type Place,
  sankrantiOf,
  type SolarDay,
  type Span,
} from '@/lib/engine';
import { type Occurrence, occurrenceId } from './occurrence';
import { dateAbroad } from './reckoning';
import { daysOfTithi, lastingFromSunrise, SHRAVAN_NAKSHATRA } from './selectors';

const KOCHI: Place = { lat: 9.93, lon: 76.27 };
const NAKSHATRAS = 27;
const SIDEREAL_MONTH = 27.32 * DAY;

/** The last Shravan to begin before an instant, or within a day or so after it. */
function shravanBefore(instant: number): Span {
  const behind = (nakshatraAt(instant) - SHRAVAN_NAKSHATRA + NAKSHATRAS) % NAKSHATRAS;
  let dayNumber = istDayNumberAt(instant - (behind * SIDEREAL_MONTH) / NAKSHATRAS) - 4;
  for (; ; dayNumber += 1) {
    const { nakshatra } = dayOf(dayNumber, KOCHI);
    const all = [nakshatra, ...nakshatra.following];
    const at = all.findIndex(({ index }) => index === SHRAVAN_NAKSHATRA);
    if (at > 0) return { start: all[at - 1].endsAt, end: all[at].endsAt };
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
