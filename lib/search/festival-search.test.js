import { WORDS } from '@/lib/i18n';
import { DEFAULT_HOUSEHOLD, OBSERVANCE_KEYS } from '@/lib/rules';
import { NEW_DELHI } from '@/tests/support/examples';
import { festivalSearchOn } from './festival-search';

const familyDay = (id, name, month) => ({ id, name, kind: 'birthday', month, adhik: false, tithi: 6, origin: null });
const { find } = festivalSearchOn('2027-01-06', {
  place: NEW_DELHI,
  household: DEFAULT_HOUSEHOLD,
  remote: [
    {
      id: '2027-01-26_republic-day',
      nameEn: 'Republic Day',
      nameHi: null,
      date: '2027-01-26',
      type: 'festival',
      description: '',
    },
  ],
  familyDays: [
    familyDay('a', 'दादी माँ', 12),
    familyDay('b', 'Meera', 3),
    familyDay('c', 'Meera', 1),
    familyDay('d', 'முருகன்', 2),
    { ...familyDay('e', 'Arjun and Tara', 11), kind: 'anniversary', origin: { date: '2028-02-02', time: null } },
  ],
});

const nameOf = ({ vrat, undated, occurrence }) =>
  vrat ? `year of ${vrat}` : (undated ?? occurrence.key ?? occurrence.family?.day.id ?? occurrence.feed.name);
const found = (query) => find(query).map(nameOf);

test.each(
  Object.entries({
    diwali: ['dipawali', 'Deepawali', 'DIWALI ', 'divali', 'diwlai', 'दिवाली', 'दीवाली', 'दीपावली'],
    'karwa-chauth': ['करवा', 'karva', 'karwachauth', 'karva choth', 'करवाचौथ'],
    holi: ['holi', 'होली'],
    dussehra: ['dashera', 'dusshera', 'dasara', 'vijayadashami', 'दशहरा'],
    janmashtami: ['janmastami', 'krishna janm', 'जन्माष्टमी'],
    'raksha-bandhan': ['rakhi', 'rakshabandhan', 'राखी', 'रक्षा बन्धन'],
    'maha-shivaratri': ['mahashivratri', 'महाशिवरात्रि'],
    chhath: ['chhath', 'chath', 'छठ'],
    'vasant-panchami': ['basant', 'बसंत पंचमी', 'saraswati puja'],
    'nirjala-ekadashi': ['nirjala', 'निर्जला'],
    'year of ekadashi': ['ekadashi', 'ekadasi', 'एकादशी', 'gyaras'],
    'year of purnima': ['poornima', 'पूर्णिमा'],
    'Republic Day': ['republic'],
    a: ['दादी'],
    d: ['முருகன்'],
  }).flatMap(([first, queries]) => queries.map((query) => [query, first])),
)('%j finds %s first', (query, first) => expect(found(query)[0]).toBe(first));

test('"grahan" finds both eclipses, though one is nearly two years off', () => {
  for (const query of ['grahan', 'ग्रहण']) expect(found(query).sort()).toEqual(['lunar-eclipse', 'solar-eclipse']);
});

test('namesakes are both found, the sooner first', () => expect(found('meera').slice(0, 2)).toEqual(['c', 'b']));

test('a wedding that is still to come is found by its first anniversary, two years off', () => {
  expect(find('arjun')[0].occurrence).toMatchObject({
    date: expect.stringMatching(/^2029-01/),
    family: { day: { id: 'e' } },
  });
});

test('a Pradosh is found by its weekday’s name', () => {
  expect(new Date(find('shani pradosh')[0].occurrence.date).getUTCDay()).toBe(6);
});

test.each(['en', 'hi'])('every observance is found by its name in %s', (language) => {
  const lost = OBSERVANCE_KEYS.filter((key) =>
    find(WORDS[language].observanceNames[key]).every(
      ({ occurrence, undated }) =>
        undated !== key && occurrence?.key !== key && !occurrence?.replaces?.some((id) => id.endsWith(key)),
    ),
  );
  expect(lost).toEqual([]);
});

test.each(['qqqq', '???', '(['])('%j finds nothing', (query) => expect(find(query)).toEqual([]));
