const { states, cities: rows } = require('./cities.json');

const cities = rows.map(([id, en, hi, state, lat, lon, aliases]) => ({ id, en, hi, state, lat, lon, aliases }));
const byId = Object.fromEntries(cities.map((city) => [city.id, city]));

const SLUG = /^[a-z]+(-[a-z]+)*$/;
const LATIN = /^[A-Za-z]+([ -][A-Za-z]+)*$/;
const DEVANAGARI = /^[\u0900-\u0963]+([ -][\u0900-\u0963]+)*$/;

const CAPITALS = {
  'andaman-and-nicobar-islands': 'sri-vijaya-puram',
  'andhra-pradesh': 'amaravati',
  'arunachal-pradesh': 'itanagar',
  assam: 'dispur',
  bihar: 'patna',
  chandigarh: 'chandigarh',
  chhattisgarh: 'raipur',
  'dadra-and-nagar-haveli-and-daman-and-diu': 'daman',
  delhi: 'new-delhi',
  goa: 'panaji',
  gujarat: 'gandhinagar',
  haryana: 'chandigarh',
  'himachal-pradesh': 'shimla',
  'jammu-and-kashmir': 'srinagar',
  jharkhand: 'ranchi',
  karnataka: 'bengaluru',
  kerala: 'thiruvananthapuram',
  ladakh: 'leh',
  lakshadweep: 'kavaratti',
  'madhya-pradesh': 'bhopal',
  maharashtra: 'mumbai',
  manipur: 'imphal',
  meghalaya: 'shillong',
  mizoram: 'aizawl',
  nagaland: 'kohima',
  odisha: 'bhubaneswar',
  puducherry: 'puducherry',
  punjab: 'chandigarh',
  rajasthan: 'jaipur',
  sikkim: 'gangtok',
  'tamil-nadu': 'chennai',
  telangana: 'hyderabad',
  tripura: 'agartala',
  'uttar-pradesh': 'lucknow',
  uttarakhand: 'dehradun',
  'west-bengal': 'kolkata',
};

/** The ids of the cities that break a rule, so that a failure names them. */
const breaking = (rule) => cities.filter((city) => !rule(city)).map((city) => city.id);

test('lists at least 500 places, each with seven fields', () => {
  expect(rows.length).toBeGreaterThanOrEqual(500);
  expect(rows.filter((row) => row.length !== 7)).toEqual([]);
});

test('ids are unique kebab-case slugs', () => {
  expect(breaking((city) => SLUG.test(city.id) && byId[city.id] === city)).toEqual([]);
});

test('English names have no diacritics and Hindi names are Devanagari only', () => {
  expect(breaking(({ en, hi }) => LATIN.test(en) && DEVANAGARI.test(hi))).toEqual([]);
  expect(Object.values(states).filter(([en, hi]) => !LATIN.test(en) || !DEVANAGARI.test(hi))).toEqual([]);
});

test('other names are in one script and repeat nothing', () => {
  expect(breaking(({ aliases }) => aliases.every((name) => LATIN.test(name) || DEVANAGARI.test(name)))).toEqual([]);
  expect(breaking(({ en, hi, aliases }) => new Set([en, hi, ...aliases]).size === aliases.length + 2)).toEqual([]);
});

test('coordinates lie within India and have at most two decimals', () => {
  expect(breaking(({ lat, lon }) => lat >= 6.7 && lat <= 37.1 && lon >= 68.1 && lon <= 97.4)).toEqual([]);
  expect(breaking(({ lat, lon }) => [lat, lon].every((value) => Number(value.toFixed(2)) === value))).toEqual([]);
});

test('no two places share a position', () => {
  const position = ({ lat, lon }) => `${lat},${lon}`;
  const owners = new Map(cities.map((city) => [position(city), city]));
  expect(breaking((city) => owners.get(position(city)) === city)).toEqual([]);
});

test('every place is in a known state', () => {
  expect(breaking(({ state }) => state in states)).toEqual([]);
});

test('every state and union territory is present with its capital', () => {
  expect(Object.keys(states).sort()).toEqual(Object.keys(CAPITALS).sort());
  for (const [state, id] of Object.entries(CAPITALS)) {
    // Chandigarh serves Punjab and Haryana but is a territory of its own.
    expect(byId[id]).toMatchObject({ id, state: id === 'chandigarh' ? 'chandigarh' : state });
  }
});

test('New Delhi is at its reference position', () => {
  expect(byId['new-delhi']).toMatchObject({ lat: 28.64, lon: 77.22 });
});

// A tenth of a degree of longitude moves sunrise by 24 seconds.
test.each([
  ['mumbai', 19.076, 72.878],
  ['kolkata', 22.573, 88.364],
  ['chennai', 13.083, 80.271],
  ['bhopal', 23.26, 77.413],
  ['varanasi', 25.318, 82.974],
  ['ujjain', 23.177, 75.789],
  ['leh', 34.153, 77.577],
  ['kanyakumari', 8.088, 77.539],
  ['dwarka', 22.244, 68.969],
  ['dibrugarh', 27.473, 94.912],
  // GeoNames has other places of these names.
  ['gorakhpur', 26.761, 83.373],
  ['aurangabad-bihar', 24.752, 84.374],
  ['chhatrapati-sambhajinagar', 19.876, 75.343],
  ['vijayapura', 16.83, 75.71],
])('%s is within a tenth of a degree of its known position', (id, lat, lon) => {
  expect(Math.abs(byId[id].lat - lat)).toBeLessThan(0.1);
  expect(Math.abs(byId[id].lon - lon)).toBeLessThan(0.1);
});
