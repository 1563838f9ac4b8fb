import type { Place } from '@/lib/engine';
import type { MonthSystem } from '@/lib/rules';
import { CITIES, type City, cityById, type Location } from './locations';

const AMANTA_STATES = [
  'andhra-pradesh',
  'assam',
  'goa',
  'gujarat',
  'karnataka',
  'kerala',
  'maharashtra',
  'puducherry',
  'tamil-nadu',
  'telangana',
  'tripura',
  'west-bengal',
];

function nearestCity({ lat, lon }: Place): City {
  const eastwardScale = Math.cos((lat * Math.PI) / 180);
  const distanceTo = (city: City): number => Math.hypot(city.lat - lat, (city.lon - lon) * eastwardScale);
  return CITIES.reduce((nearest, city) => (distanceTo(city) < distanceTo(nearest) ? city : nearest));
}

/** Finding the nearest city is slow enough to be worth remembering for the place in use. */
const nearestCities = new WeakMap<Location, City>();

/** How months are named at a place. A GPS place follows the state of the nearest listed city. */
export function monthSystemOf(location: Location): MonthSystem {
  const city = cityById(location.id) ?? nearestCities.get(location) ?? nearestCity(location);
  nearestCities.set(location, city);
  return AMANTA_STATES.includes(city.state) ? 'amanta' : 'purnimanta';
}
