// When a given tithi or solar sign begins, whatever the place. Both are named by a serial: their count since J2000.
import { istDayNumberAt, type Span } from './civil-time';
import { indexInCycle, NAKSHATRAS, serialAt, startOfSerial, TITHIS } from './elements';
import { type Epoch, epochNear, epochOf } from './epoch';
import { centuriesUntil, MEAN_ELONGATION, MEAN_SUN, moonLongitudeAbout, sunLongitudeAbout } from './longitudes';
import { combine, type Polynomial } from './polynomial';

export const SIGNS = 12;
const DEGREES_PER_TITHI = 360 / TITHIS;

const elongationAbout = (epoch: Epoch): Polynomial => combine(moonLongitudeAbout(epoch), -1, sunLongitudeAbout(epoch));
const epochHolding = (instant: number): Epoch => epochOf(istDayNumberAt(instant));

/** `halfway` is where its first karan gives way to its second. */
export type TithiSpan = Span & { serial: number; halfway: number };

export function tithiSpanOf(serial: number): TithiSpan {
  const epoch = epochNear(centuriesUntil(MEAN_ELONGATION, (serial + 0.5) * DEGREES_PER_TITHI));
  const elongation = elongationAbout(epoch);
  return {
    serial,
    start: startOfSerial(elongation, TITHIS, epoch, serial),
    halfway: startOfSerial(elongation, TITHIS, epoch, serial + 0.5),
    end: startOfSerial(elongation, TITHIS, epoch, serial + 1),
  };
}

export function tithiSerialAt(instant: number): number {
  const epoch = epochHolding(instant);
  return serialAt(elongationAbout(epoch), TITHIS, epoch, instant);
}

export function nakshatraAt(instant: number): number {
  const epoch = epochHolding(instant);
  return indexInCycle(serialAt(moonLongitudeAbout(epoch), NAKSHATRAS, epoch, instant), NAKSHATRAS);
}

/** A multiple of 12 is Mesh. */
export function signSerialAt(instant: number): number {
  const epoch = epochHolding(instant);
  return serialAt(sunLongitudeAbout(epoch), SIGNS, epoch, instant);
}

export function sankrantiOf(signSerial: number): number {
  const epoch = epochNear(centuriesUntil(MEAN_SUN, (signSerial * 360) / SIGNS));
  return startOfSerial(sunLongitudeAbout(epoch), SIGNS, epoch, signSerial);
}
