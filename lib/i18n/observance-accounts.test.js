import { WORDS } from '.';

const { en, hi } = WORDS;
const accountsOf = (t) => [...Object.values(t.observanceAccounts), ...Object.values(t.putradaAccounts)];
const everyWordOf = (t) => [
  ...accountsOf(t),
  ...Object.values(t.observanceNames),
  ...Object.values(t.pradoshNames),
  ...t.navratriGoddesses,
  ...t.navratriAccounts,
];

describe.each([
  ['English', en],
  ['Hindi', hi],
])('in %s', (_, t) => {
  test('no two observances share an account', () => {
    const accounts = [...accountsOf(t), ...t.navratriAccounts];
    expect(accounts.filter((account, i) => accounts.indexOf(account) !== i)).toEqual([]);
  });

  test('an account is two or three sentences', () => {
    expect(accountsOf(t).filter((account) => !/^([^.।]+[.।]){2,3}$/.test(account))).toEqual([]);
  });

  test('each of Navratri’s nine days tells of its own goddess', () => {
    expect(t.navratriGoddesses).toHaveLength(9);
    expect(t.navratriAccounts).toEqual(t.navratriGoddesses.map((goddess) => expect.stringContaining(goddess)));
  });
});

test('Nirjala is kept without water', () => {
  expect(en.observanceAccounts['nirjala-ekadashi']).toContain('without water');
  expect(hi.observanceAccounts['nirjala-ekadashi']).toContain('जल भी नहीं');
});

test('the Hindi has no English left in it', () => {
  expect(everyWordOf(hi).filter((text) => /[a-z]/i.test(text))).toEqual([]);
});

test('the Hindi names no deity without an honorific', () => {
  const bare =
    /(?<!(भगवान|माँ|माता) )(?<=^| )(विष्णु|शिव|गणेश|श्रीराम|श्रीकृष्ण|लक्ष्मी|पार्वती|दुर्गा|सरस्वती) (?!पूजा|सप्तशती|सहस्रनाम)/;
  expect(accountsOf(hi).filter((account) => bare.test(account))).toEqual([]);
});
