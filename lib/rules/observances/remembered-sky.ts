// Many rules ask for the same tithi or sunrise, so each is worked out once.
import {
  DAY,
  daysAheadOfUt,
  dayNumberOf,
  moonriseOn,
  type Place,
  type SolarDay,
  solarDayOf,
  type TithiSpan,
  tithiSpanOf,
} from '@/lib/engine';

/** About five years of days or tithis. */
const MOST_ENTRIES = 2000;
/** The chosen place, the one before it, and the two that national dates are worked for. */
const MOST_PLACES = 4;

function recall<Value>(memory: Map<number, Value>, key: number, work: (key: number) => Value): Value {
  let value = memory.get(key);
  if (value === undefined) {
    if (memory.size >= MOST_ENTRIES) memory.clear();
    memory.set(key, (value = work(key)));
  }
  return value;
}

const tithis = new Map<number, TithiSpan>();

export const tithiOf = (serial: number): TithiSpan => recall(tithis, serial, tithiSpanOf);

type PlaceMemory = Place & { days: Map<number, SolarDay>; moonrises: Map<number, number | null> };

let places: PlaceMemory[] = [];

function memoryOf({ lat, lon }: Place): PlaceMemory {
  for (const known of places) if (known.lat === lat && known.lon === lon) return known;
  places = [{ lat, lon, days: new Map(), moonrises: new Map() }, ...places.slice(0, MOST_PLACES - 1)];
  return places[0];
}

export const dayOn = (dayNumber: number, place: Place): SolarDay =>
  recall(memoryOf(place).days, dayNumber, () => solarDayOf(dayNumber, place));

export const dayFrom = (day: SolarDay, days: number, place: Place): SolarDay =>
  dayOn(dayNumberOf(day.date) + days, place);

/** The number of the sunrise-to-sunrise day that holds an instant. */
export function dayNumberAt(instant: number, place: Place): number {
  // This guess turns at six in the morning, so it is right for nearly every instant.
  const guess = Math.floor(instant / DAY + daysAheadOfUt(place) - 1 / 4);
  const { sunrise, nextSunrise } = dayOn(guess, place);
  return instant < sunrise ? guess - 1 : instant < nextSunrise ? guess : guess + 1;
}

export const moonriseOf = ({ date }: SolarDay, place: Place): number | null =>
  recall(memoryOf(place).moonrises, dayNumberOf(date), (dayNumber) => moonriseOn(dayNumber, place));
