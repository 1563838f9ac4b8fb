import { type DayElement, type Element, istDateAt, type Place, solarDayAt } from '@/lib/engine';

/** A box around India. Within it, IST midnight falls in the night. */
export const isNearIndia = ({ lat, lon }: Place): boolean => lat >= 6 && lat <= 37.5 && lon >= 68 && lon <= 97.5;

/** In India the date turns at IST midnight. Far away that is an arbitrary hour, so it turns at sunrise. */
export const todayAt = (now: number, place: Place): string =>
  isNearIndia(place) ? istDateAt(now) : solarDayAt(now, place).date;

/** The element in force at an instant between the day's two sunrises. */
export const runningElement = (atSunrise: DayElement, now: number): Element =>
  [atSunrise, ...atSunrise.following].find(({ endsAt }) => now < endsAt) ?? atSunrise;

/** Beyond this latitude, some summer nights have no sunset. */
export const isPolar = ({ lat }: Place): boolean => Math.abs(lat) > 65.7;
