import { cityById, gpsLocation } from './locations';
import { monthSystemOf } from './month-system';

test.each([
  [
    'amanta',
    [
      'ahmedabad',
      'mumbai',
      'bengaluru',
      'hyderabad',
      'visakhapatnam',
      'chennai',
      'kochi',
      'puducherry',
      'kolkata',
      'guwahati',
      'agartala',
      'panaji',
    ],
  ],
  ['purnimanta', ['new-delhi', 'patna', 'jaipur', 'bhopal', 'bhubaneswar']],
])('months are %s in %j', (system, ids) => {
  expect(ids.map((id) => monthSystemOf(cityById(id)))).toEqual(ids.map(() => system));
});

test('a GPS place follows the nearest listed city', () => {
  const nearPune = gpsLocation({ lat: 18.6, lon: 73.9 });
  const nearLucknow = gpsLocation({ lat: 26.9, lon: 81 });
  expect([nearPune, nearLucknow].map(monthSystemOf)).toEqual(['amanta', 'purnimanta']);
});
