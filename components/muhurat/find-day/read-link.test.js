import { readMonth, readOccasion } from './read-link';

test.each(['2027-02', '2027-2', '2/2027', 'Feb 2027', '2027 February', ' 2027-02 ', '2027-02-18', '२०२७-०२'])(
  '%j is February 2027',
  (spelling) => expect(readMonth(spelling)).toEqual({ first: '2027-02-01' }),
);

test.each([
  ['2101-01', 'out-of-range'],
  ['1899-12-31', 'out-of-range'],
  ['2027-13', 'invalid'],
  ['2027-00', 'invalid'],
  ['2027', 'invalid'],
  ['03/04/2027', 'invalid'],
  ['soon', 'invalid'],
])('the month %j is %s', (spelling, problem) => expect(readMonth(spelling)).toEqual({ problem }));

test.each([
  ['Wedding', 'wedding'],
  ['griha_pravesh', 'griha-pravesh'],
  ['वाहन', 'vehicle'],
  ['mundan', undefined],
  ['constructor', undefined],
])('the occasion %j is %s', (spelling, occasion) => expect(readOccasion(spelling)).toBe(occasion));
