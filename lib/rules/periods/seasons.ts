// Runs of days in which many families put off weddings and other beginnings, and the ritu and ayana.
import {
  attempt,
  checkDate,
  checkPlace,
  DAY,
  dayAfter,
  dayNumberOf,
  indexInCycle,
  type LunarMonth,
  lunarMonthOf,
  type Place,
  sankrantiOf,
  SIGNS,
  signSerialAt,
  type SolarDay,
  solarDayAt,
  solarDayOf,
  type Span,
  TITHIS,
  tithiSerialAt,
  tithiSpanOf,
} from '@/lib/engine';
import { aparahna } from '../observances/day-parts';
import { NEW_DELHI } from '../observances/reckoning';
import { atLastSunrise, atSunrise, coveringMost, daysOfTithi, type PlainSelector } from '../observances/selectors';
import { isNearIndia } from '../today';

export type SeasonKind = 'kharmas' | 'chaturmas' | 'holashtak' | 'pitru-paksha' | 'adhik';

/** Both dates count. Kharmas starts and ends at sankrantis, and the others at sunrises. */
export type Season = Span & { kind: SeasonKind; firstDate: string; lastDate: string };

/** The day on which a season opens or closes, at a place. */
type Edge = (place: Place) => SolarDay;

/** `serials` are its first and last tithi, which tell cheaply whether it can be near a date. */
type LunarSeason = { kind: SeasonKind; serials: [number, number]; opens: Edge; closes: Edge };

const ASHADH = 4;
const BHADRAPAD = 6;
const KARTIK = 8;
const PHALGUN = 12;
const KHARMAS_SIGNS = [9, 12];
const KARKA = 4;
const MAKAR = 10;
/** Chaturmas with an adhik month in it. */
const MOST_LUNATIONS = 5;

const monthOfLunation = (lunation: number): LunarMonth => lunarMonthOf(lunation * TITHIS);
const serialOf = (lunation: number, tithi: number): number => lunation * TITHIS + tithi - 1;

function betweenTithis(kind: SeasonKind, first: number, last: number, on: PlainSelector): LunarSeason {
  const dayOfTithi =
    (serial: number): Edge =>
    (place) =>
      on(daysOfTithi(tithiSpanOf(serial), place));
  return { kind, serials: [first, last], opens: dayOfTithi(first), closes: dayOfTithi(last) };
}

/** Pitru Paksha opens and closes on festivals, which keep the national date in India. */
const asNationalShraddh: PlainSelector = ({ tithi, place }) => {
  const { date } = coveringMost(aparahna)(daysOfTithi(tithi, isNearIndia(place) ? NEW_DELHI : place));
  return solarDayOf(dayNumberOf(date), place);
};

/** Like the month's own name, it holds the days whose sunrises fall between its new moons. */
function adhikMonth(lunation: number): LunarSeason {
  const [first, last] = [serialOf(lunation, 1), serialOf(lunation, TITHIS)];
  return {
    kind: 'adhik',
    serials: [first, last],
    opens: (place) => dayAfter(solarDayAt(tithiSpanOf(first).start, place), place),
    closes: (place) => solarDayAt(tithiSpanOf(last).end, place),
  };
}

function seasonOpeningIn(lunation: number): LunarSeason | null {
  const { amanta, adhik } = monthOfLunation(lunation);
  if (adhik) return adhikMonth(lunation);
  if (amanta === PHALGUN) return betweenTithis('holashtak', serialOf(lunation, 8), serialOf(lunation, 15), atSunrise);
  if (amanta === BHADRAPAD) {
    return betweenTithis('pitru-paksha', serialOf(lunation, 16), serialOf(lunation, 30), asNationalShraddh);
  }
  if (amanta !== ASHADH) return null;
  let closing = lunation;
  while (monthOfLunation(closing).amanta < KARTIK || monthOfLunation(closing).adhik) closing += 1;
  // An Ekadashi that has two sunrises is kept on the second.
  return betweenTithis('chaturmas', serialOf(lunation, 11), serialOf(closing, 11), atLastSunrise);
}

/** A season can open or close in a polar night or summer, and then takes India's date. */
const dayOfEdge = (edge: Edge, place: Place): SolarDay => attempt(() => edge(place)).value ?? edge(NEW_DELHI);

function lunarSeasonsNear({ start, end }: Span, place: Place): Season[] {
  const [firstSerial, lastSerial] = [tithiSerialAt(start), tithiSerialAt(end)];
  const seasons: Season[] = [];
  for (
    let lunation = Math.floor(firstSerial / TITHIS) - MOST_LUNATIONS;
    lunation * TITHIS <= lastSerial;
    lunation += 1
  ) {
    const season = seasonOpeningIn(lunation);
    if (!season || season.serials[0] > lastSerial || season.serials[1] < firstSerial) continue;
    const [first, last] = [dayOfEdge(season.opens, place), dayOfEdge(season.closes, place)];
    seasons.push({
      kind: season.kind,
      firstDate: first.date,
      lastDate: last.date,
      start: first.sunrise,
      end: last.nextSunrise,
    });
  }
  return seasons;
}

function kharmasNear(span: Span, place: Place): Season[] {
  const seasons: Season[] = [];
  for (let serial = signSerialAt(span.start), last = signSerialAt(span.end); serial <= last; serial += 1) {
    if (!KHARMAS_SIGNS.includes(indexInCycle(serial, SIGNS))) continue;
    const [start, end] = [sankrantiOf(serial), sankrantiOf(serial + 1)];
    const [firstDate, lastDate] = [start, end].map((instant) => dayOfEdge((at) => solarDayAt(instant, at), place).date);
    seasons.push({ kind: 'kharmas', firstDate, lastDate, start, end });
  }
  return seasons;
}

/** Each season that holds one of the dates, whole, in the order in which they open. */
export function seasonsBetween({ from, to }: { from: string; to: string }, place: Place): Season[] {
  checkPlace(place);
  // A tithi's day may be a date or two from the tithi itself.
  const near = { start: (checkDate(from) - 2) * DAY, end: (checkDate(to) + 3) * DAY };
  return [...kharmasNear(near, place), ...lunarSeasonsNear(near, place)]
    .filter(({ firstDate, lastDate }) => firstDate <= to && from <= lastDate)
    .sort((a, b) => a.start - b.start);
}

export const seasonsOn = (date: string, place: Place): Season[] => seasonsBetween({ from: date, to: date }, place);

/** From 1, which is Vasant: Chaitra and Vaishakh. */
export const rituOf = ({ amanta }: LunarMonth): number => Math.ceil(amanta / 2);

/** It takes the Sun's sign, where 1 is Mesh. */
export const ayanaOf = (sunSign: number): 'uttarayana' | 'dakshinayana' =>
  sunSign >= KARKA && sunSign < MAKAR ? 'dakshinayana' : 'uttarayana';
