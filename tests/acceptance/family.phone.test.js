import { fireEvent } from 'expo-router/testing-library';
import { unsavedDrafts } from '@/lib/store/family';
import { ist } from '@/tests/support/examples';
import { doesNotSee, flip, openApp, pick, press, reopenApp, screen, sees, stored, wait } from '@/tests/support/phone';

const AT = '2027-01-06 09:00';

beforeEach(() => unsavedDrafts.clear());

async function fill(fields) {
  for (const [label, text] of Object.entries(fields)) fireEvent.changeText(screen.getByLabelText(label), text);
  await wait();
}

const typedIn = (...labels) => labels.map((label) => screen.getByLabelText(label).props.value);

async function openForm(options) {
  const app = await openApp('/family', AT, options);
  await press('button', 'Add a family day');
  return app;
}

async function choose(...names) {
  for (const name of names) await press('radio', name);
}

test('a shraddh entered by its tithi shows its next date, and then comes round in the calendar and on Today', async () => {
  await openApp('/festivals', AT);
  await press('button', 'Family days');
  sees('Keep your family’s tithis here');
  await press('button', 'Add a family day');
  await fill({ Name: '  Pitaji ' });
  await choose('The tithi', 'Phalgun', 'Shukla', '6 Shashthi');
  ['Month (purnimanta)', 'Saturday, 13 March 2027', /^Aparahna 1:55 – 4:05 PM$/, 'In Pitru Paksha'].forEach(sees);
  await choose('Birthday');
  sees('Sunday, 14 March 2027');
  doesNotSee('In Pitru Paksha');
  await choose('Shraddh');
  await press('button', 'Save');
  ['Shraddh · Phalgun Shukla Shashthi', 'Sat 13 Mar'].forEach(sees);
  expect(await stored('family')).toMatchObject([{ name: 'Pitaji', month: 12, tithi: 6, origin: null }]);

  await reopenApp('/', '2027-03-13 09:00');
  sees(/Pitaji · Shraddh/);
  await press('tab', 'Festivals');
  screen.getByRole('button', { name: /^Saturday, 13 March 2027\..*Pitaji · Shraddh/ });
});

test.each([
  ['new-delhi', 'Month (purnimanta)', 12],
  ['mumbai', 'Month (amanta)', 1],
])('in %s the month is asked for as %s, and stored amanta', async (locationId, label, month) => {
  await openForm({ settings: { locationId } });
  await fill({ Name: 'Dadi' });
  await choose('The tithi', 'Chaitra', 'Krishna', '14 Chaturdashi');
  [label, 'Chaitra Krishna Chaturdashi', /many families keep a Chaturdashi shraddh on Amavasya/].forEach(sees);
  await press('button', 'Save');
  expect(await stored('family')).toMatchObject([{ month, tithi: 29 }]);
});

test('a date takes its sunrise tithi and says that the day had two, until a time settles it', async () => {
  await openForm();
  // Diwali 1999. Amavasya began that morning, after sunrise.
  await fill({ Name: 'Nana', Day: '०७', Month: 'Nov', Year: ' 1999' });
  ['Sunday, 7 November 1999', 'Kartik Krishna Chaturdashi', /^That day had two tithis/].forEach(sees);
  await pick(/^Time \(IST\)/, ist('2020-01-01 20:00'));
  sees('Kartik Amavasya');
  doesNotSee(/two tithis/);
  await press('button', 'Save');
  expect(await stored('family')).toMatchObject([
    { month: 7, tithi: 30, origin: { date: '1999-11-07', time: '20:00' } },
  ]);
});

test('each fault is named, what was typed stays, and nothing is saved', async () => {
  await openForm();
  await fill({ Day: '31', Month: '2', Year: '19' });
  expect(screen.queryAllByRole('alert')).toEqual([]);
  await press('button', 'Save');
  ['Enter a name.', 'Enter the year in full, such as 1998.'].forEach(sees);
  await fill({ Name: 'x'.repeat(61), Year: '1998' });
  ['A name can have up to 60 characters.', /does not have this day/].forEach(sees);
  await fill({ Name: 'Ma', Day: '0', Month: '13', Year: '1899' });
  await press('button', 'Save');
  [/day as a number/, /month as a number/, /1900 to 2100/].forEach(sees);
  await choose('The tithi');
  ['Choose the month.', 'Choose the paksh.', 'Choose the tithi.'].forEach(sees);
  await choose('The date');
  expect(typedIn('Name', 'Day', 'Month', 'Year')).toEqual(['Ma', '0', '13', '1899']);
  expect(await stored('family')).toBeUndefined();
});

test('a double tap saves once and goes back once, and the same day is not taken twice', async () => {
  const app = await openForm();
  const fields = { Name: '<b>Ma</b>', Day: '14', Month: '3', Year: '1998' };
  await fill(fields);
  const save = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(save);
  fireEvent.press(save);
  await wait();
  expect([app.getPathname(), (await stored('family')).length]).toEqual(['/family', 1]);
  sees('<b>Ma</b>');
  await press('button', 'Add a family day');
  await fill(fields);
  await press('button', 'Save');
  sees(/already in your list/);
});

test('Back asks before it drops what was typed, and only then', async () => {
  const app = await openForm();
  await press('button', 'Back');
  expect(app.getPathname()).toBe('/family');
  await press('button', 'Add a family day');
  await fill({ Name: 'Pit' });
  await press('button', 'Back');
  await press('button', 'Keep editing');
  expect(typedIn('Name')).toEqual(['Pit']);
  await press('button', 'Back');
  await press('button', 'Discard');
  expect(app.getPathname()).toBe('/family');
});

test('an edit keeps the id and the tithi, and a delete can be undone', async () => {
  // The stored tithi is not the one that this city's sunrise gives, as after a move.
  await openApp('/family', AT, { family: [{ origin: { date: '1998-03-04', time: null }, tithi: 8 }] });
  const [before] = await stored('family');
  await press('button', 'Edit: Pitaji');
  expect(typedIn('Name', 'Day', 'Month', 'Year')).toEqual(['Pitaji', '4', '3', '1998']);
  await fill({ Name: 'Babuji' });
  await press('button', 'Save');
  expect(await stored('family')).toEqual([{ ...before, name: 'Babuji' }]);

  await press('button', /^Babuji/);
  ['Date of death', 'In Pitru Paksha', 'Next yearly shraddh'].forEach(sees);
  await press('button', 'Edit');
  await press('button', 'Delete');
  expect(await stored('family')).toEqual([]);
  sees('Keep your family’s tithis here');
  await press('button', 'Undo');
  expect(await stored('family')).toEqual([{ ...before, name: 'Babuji' }]);
});

test('an adhik month is kept, and explained', async () => {
  await openForm();
  await choose('The tithi', 'Jyeshtha', 'Krishna', '5 Panchami');
  await flip('In an adhik month', true);
  ['Adhik Jyeshtha Krishna Panchami', /otherwise in the ordinary month/].forEach(sees);
});

test('the 201st is refused before anything is typed', async () => {
  const family = Array.from({ length: 200 }, (_, i) => ({ name: `Elder ${i}` }));
  await openApp('/family-day', AT, { family });
  sees(/up to 200 family days/);
  await press('button', 'Family days');
  ['Elder 0', /up to 200 family days/].forEach(sees);
  doesNotSee('Add a family day');
});

test('a link to a deleted entry says so', async () => {
  await openApp('/family-day?id=gone', AT);
  sees('This family day is no longer in your list.');
});

test('the form says when there is no next date', async () => {
  await openForm();
  await fill({ Day: '1', Month: '12', Year: '2100' });
  sees(/No date can be worked out/);
});
