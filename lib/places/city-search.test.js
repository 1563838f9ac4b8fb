import { searchCities } from './city-search';
import { CITIES, gpsLocation } from './locations';

test.each([
  ['allahabad', 'prayagraj'],
  [' PATNA ', 'patna'],
  ['पटना', 'patna'],
  ['Bombay', 'mumbai'],
  ['Bhopāl', 'bhopal'],
  ['newdelhi', 'new-delhi'],
  ['new   delhi', 'new-delhi'],
  ['मुम्बई', 'mumbai'],
  ['मुज़फ़्फ़रपुर', 'muzaffarpur'],
  ['गुड़गाँव', 'gurugram'],
  ['puri', 'puri'],
  ['Patna, Bihar', 'patna'],
  ['Banglore', 'bengaluru'],
  ['Benaras', 'varanasi'],
  ['कानपूर', 'kanpur'],
  ['देहली', 'delhi'],
  ['हरद्वार', 'haridwar'],
  ['Lukcnow', 'lucknow'],
  ['Jaipoor', 'jaipur'],
  ['new dehli', 'new-delhi'],
  ['ＰＡＴＮＡ', 'patna'],
])('%j finds %s first', (query, id) => {
  expect(searchCities(query)[0].id).toBe(id);
});

test('both Aurangabads are found, and the state tells them apart', () => {
  const states = (query) => searchCities(query).map(({ stateEn }) => stateEn);
  expect([states('aurangabad'), states('aurangabad bihar')]).toEqual([['Maharashtra', 'Bihar'], ['Bihar']]);
});

test('no text lists every city, and nonsense lists none', () => {
  expect(['  ', 'zzzz', '(.*', 'xyz', 'Gahmar'].map((query) => searchCities(query).length)).toEqual([
    CITIES.length,
    0,
    0,
    0,
    0,
  ]);
});

test('a town stays listed while any of its names is typed, a letter at a time', () => {
  const otherSpellings = { indore: ['इन्दौर'], chandigarh: ['चण्डीगढ़'], ambala: ['अम्बाला'] };
  const lost = CITIES.flatMap((city) =>
    [city.nameHi, ...city.otherNames, ...(otherSpellings[city.id] ?? [])]
      .flatMap((name) => [...name].map((_, i) => name.slice(0, i + 1)))
      .filter((typed) => !searchCities(typed).includes(city)),
  );
  expect(lost).toEqual([]);
});

test('a GPS place keeps two decimals, in its id too', () => {
  expect(gpsLocation({ lat: 28.636789, lon: -77.224 })).toMatchObject({
    id: 'gps:28.64,-77.22',
    lat: 28.64,
    lon: -77.22,
  });
});
