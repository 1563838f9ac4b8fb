// Random months of a user's life, checked after every step against a plain model of what she asked for.
// MODEL_RUNS=100 runs more of them.
import * as fc from 'fast-check';
import { observancesBetween } from '@/lib/calendar';
import { fetchCalendar } from '@/lib/device/calendar-feed';
import { addDays, DAY, dayNumberOf, HOUR, istDateAt, istInstantOf, MINUTE, solarDayOf } from '@/lib/engine';
import { REMINDER_TYPES } from '@/lib/reminders';
import { isVrat, keyTimesOf, nearestMinute, switchesOf, TRADITIONS } from '@/lib/rules';
import { scheduler } from '@/tests/support/fake-scheduler';
import { close, moveTo, reopen, row, setClock, settle, start, toggle, upcoming } from '@/tests/support/reminder-app';
import { currentCalendar, refreshCalendar } from './calendar';
import { currentHousehold, setHousehold } from './household';
import { setBell, setReminder, setReminderPref, setReminderType } from './reminder-actions';
import { useLitBells } from './reminders';
import { currentLocation, useSettings } from './settings';

jest.mock('@/lib/widget/home-screen');

const RUNS = Number(process.env.MODEL_RUNS ?? 8);

const today = () => istDateAt(Date.now());
const prefs = () => useSettings.getState().reminderPrefs;
const sunriseOn = (date) => solarDayOf(dayNumberOf(date), currentLocation()).sunrise;
const observancesIn = (from, to) =>
  observancesBetween({ from: addDays(today(), from), to: addDays(today(), to) }, currentCalendar());

// A subject is named by its kind and its id, and an Ekadashi's has one reminder for each of its fasts.
const subjectOf = ({ type, refId }) => {
  if (type === 'muhurat') return `bell ${refId}`;
  return `${type === 'vrat' || type === 'festival' ? 'eve' : type} ${refId.split('/')[0]}`;
};
const fastDateOf = ({ refId, body }) => (refId.includes('ekadashi') ? /\w{3} \d+ \w{3}/.exec(body)[0] : '');
const idOf = ({ id, key, replaces }) => (key === 'purnima' && replaces ? replaces[0] : id);
const isCall = ({ id }) => id === 'call-to-open';

/** The things of the coming weeks: each subject, how many reminders it has, and the time that they must not pass. */
function things(model) {
  const ofObservances = observancesIn(-2, 60).flatMap((occurrence) => {
    const { fasts, date } = occurrence;
    const id = idOf(occurrence);
    const [keyTime] = keyTimesOf(occurrence, currentLocation());
    const isAtItsPuja = keyTime && (!isVrat(occurrence) || /arghya/i.test(keyTime.moment));
    const begins = occurrence.eclipse?.sutakStart ?? Math.max(sunriseOn(date), isAtItsPuja ? keyTime.start : 0);
    const switches = switchesOf(occurrence, currentHousehold());
    const eve = {
      subject: `eve ${id}`,
      switches,
      times: fasts?.map(({ startsAt }) => startsAt) ?? [begins],
      lead: 2 * DAY,
    };
    const paran = fasts && {
      subject: `paran ${id}`,
      switches: ['paran'],
      times: fasts.map(({ windowStart }) => windowStart + MINUTE),
      lead: 2 * MINUTE,
    };
    return paran ? [eve, paran] : [eve];
  });
  const bells = [...model.bells].map(([subject, place]) => ({
    subject,
    switches: [],
    times: [nearestMinute(row(...place).window.start)],
    lead: MINUTE,
  }));
  return [...ofObservances, ...bells];
}

function check(model) {
  const now = Date.now();
  const alarms = scheduler.reminders.filter((notice) => !isCall(notice));
  const rang = scheduler.delivered.filter((notice) => !isCall(notice));
  const listed = upcoming().map(({ reminder }) => subjectOf(reminder));

  // It rings once, unless it was asked for again.
  const counts = new Map();
  for (const notice of [...rang, ...alarms]) {
    const key = `${subjectOf(notice)} ${fastDateOf(notice)}`;
    counts.set(key, (counts.get(key) ?? 0) + 1);
    expect([key, counts.get(key) <= 1 + (model.askedAgain.get(subjectOf(notice)) ?? 0)]).toEqual([key, true]);
  }
  // It can be found.
  expect(listed).toEqual(
    expect.arrayContaining(alarms.filter(({ fireAt }) => Date.parse(fireAt) > now).map(subjectOf)),
  );

  for (const { subject, switches, times, lead } of things(model)) {
    const isBell = subject.startsWith('bell');
    const said = model.said.get(subject);
    const isWanted = isBell
      ? said && prefs().muhurat.enabled
      : (said ?? switches.some((type) => prefs()[type].enabled));
    const own = alarms.filter((notice) => subjectOf(notice) === subject && Date.parse(notice.fireAt) > now);
    if (!isWanted) {
      expect([subject, own]).toEqual([subject, []]);
      continue;
    }
    // It comes before the thing that it is for.
    own.forEach(({ fireAt }, i) =>
      expect([subject, Date.parse(fireAt) <= times[times.length - own.length + i]]).toEqual([subject, true]),
    );
    if (times[0] - lead <= now || rang.some((notice) => subjectOf(notice) === subject) || model.excused.has(subject))
      continue;
    // What the user set stays, and it is never left to chance: the device holds it, or a call to open the app.
    if (isBell) expect(useLitBells.getState().bells.has(times[0])).toBe(true);
    if (times[times.length - 1] <= now + 29 * DAY) {
      expect([subject, own.length]).toEqual([subject, times.length]);
    } else if (said && own.length === 0) {
      expect(listed).toContain(subject);
      expect(scheduler.reminders.filter(isCall).map(({ fireAt }) => Date.parse(fireAt) <= now + 30 * DAY)).toEqual([
        true,
      ]);
    }
  }

  const tomorrow = addDays(today(), 1);
  const daily = `dailyPanchang ${tomorrow}`;
  const isDailyDue =
    prefs().dailyPanchang.enabled && istInstantOf(dayNumberOf(tomorrow), prefs().dailyPanchang.time) > now;
  if (isDailyDue && model.said.get(daily) !== false) expect([...rang, ...alarms].map(subjectOf)).toContain(daily);
  expect(scheduler.mostPending).toBeLessThanOrEqual(scheduler.capacity);
}

function say(model, subject, on, isCovered) {
  if (on)
    model.askedAgain.set(
      subject,
      (model.askedAgain.get(subject) ?? 0) +
        Number(scheduler.delivered.some((notice) => subjectOf(notice) === subject)),
    );
  if (on || isCovered) model.said.set(subject, on);
  else model.said.delete(subject);
}

const pass = (minutes) => jest.advanceTimersByTimeAsync(minutes * MINUTE);

const STEPS = {
  async bell(model, days, [kind, ordinal], on) {
    const place = [addDays(today(), days), kind, ordinal];
    const target = row(...place);
    if (!prefs().muhurat.enabled || target.window.start < Date.now() + MINUTE) return;
    const subject = `bell ${place.join('/')}`;
    model.bells.set(subject, place);
    say(model, subject, on, false);
    await setBell(target, on);
  },
  async toggle(model, kind, nth, on) {
    // Which rows a Purnima has depends on the city, so its choices have a test of their own.
    const choices = observancesIn(2, 45).filter(({ fasts, key }) =>
      kind === 'eve' ? !key?.startsWith('purnima') : fasts,
    );
    const occurrence = choices[nth % choices.length];
    const switches = kind === 'eve' ? switchesOf(occurrence, currentHousehold()) : ['paran'];
    const isCovered = switches.some((type) => prefs()[type].enabled);
    say(model, `${kind} ${occurrence.id}`, on, isCovered);
    // Where there are two fasts, she flips both.
    for (let i = 0; i < (occurrence.fasts?.length ?? 1); i += 1) await toggle(kind, occurrence, on, i);
  },
  async remove(model, nth) {
    const rows = upcoming().filter(({ reminder }) => !/ekadashi|purnima/.test(reminder.refId));
    if (rows.length === 0) return;
    const { reminder } = rows[nth % rows.length];
    const subject = subjectOf(reminder);
    const switches = things(model).find((thing) => thing.subject === subject)?.switches ?? [reminder.type];
    say(
      model,
      subject,
      false,
      switches.some((type) => prefs()[type].enabled),
    );
    await setReminder(reminder, false);
  },
  flip: (_, type, on) => setReminderType(type, on),
  retime: (_, type, time) => setReminderPref(type, { time }),
  lead: (_, bellLeadMinutes) => useSettings.setState({ bellLeadMinutes }),
  move: (_, city) => moveTo(city),
  follow: (_, tradition) => setHousehold({ tradition }),
  async refresh(model, days) {
    const date = addDays(model.firstDate, 25 + days);
    fetchCalendar.mockResolvedValue([
      { date, name: 'Village Fair', type: days % 2 ? 'vrat' : 'festival', description: '' },
    ]);
    await refreshCalendar();
  },
  wait: (_, minutes) => pass(minutes),
  async restart(_, minutes) {
    close();
    await pass(minutes);
    await reopen();
  },
  async kill(model, changes, [name, ...values], minutes) {
    scheduler.changesBeforeKill = changes;
    void STEPS[name](model, ...values);
    await settle();
    close();
    await pass(minutes);
    // One that was due before the app is next opened may have been caught between the old alarm and the new.
    things(model)
      .filter(({ times }) => times[0] < Date.now() + 2 * DAY)
      .forEach(({ subject }) => model.excused.add(subject));
    await reopen();
  },
  async jump(_, hours) {
    const isAndroid = scheduler.capacity > 60;
    await setClock(Date.now() + hours * HOUR, { isAndroid });
    await setClock(Date.now() - hours * HOUR, { isAndroid });
  },
};

const step = (name, ...values) => fc.tuple(fc.constant(name), ...values);
const upTo = (max, min = 0) => fc.noBias(fc.integer({ min, max }));
const mostlyOn = fc.constantFrom(true, true, false);
const city = fc.constantFrom('new-delhi', 'patna', 'kolkata', 'guwahati', 'ahmedabad', 'chennai');
const minutes = fc.oneof(upTo(90, 1), upTo(24 * 60, 60));
const longer = fc.oneof(minutes, upTo(12 * 24 * 60, 60));
// No two of these start together.
const rows = fc.constantFrom(['abhijit', 0], ['hora', 0], ['hora', 1], ['choghadiya', 7], ['hora', 20]);

const move = step('move', city);
const flip = step('flip', fc.constantFrom(...REMINDER_TYPES), mostlyOn);
const follow = step('follow', fc.constantFrom(...TRADITIONS));
const retime = step(
  'retime',
  fc.constantFrom('dailyPanchang', 'tomorrow', 'vrat', 'festival'),
  fc.constantFrom('04:30', '06:00', '12:00', '19:00', '23:30'),
);

const anyStep = fc.oneof(
  { weight: 3, arbitrary: step('bell', fc.oneof(upTo(2), upTo(45)), rows, mostlyOn) },
  {
    weight: 3,
    arbitrary: step('toggle', fc.constantFrom('eve', 'eve', 'paran'), fc.oneof(upTo(2), upTo(40)), mostlyOn),
  },
  { weight: 3, arbitrary: flip },
  { weight: 2, arbitrary: step('wait', minutes) },
  { weight: 5, arbitrary: step('restart', longer) },
  { weight: 2, arbitrary: move },
  { weight: 2, arbitrary: retime },
  ...[
    step('remove', upTo(20)),
    step('lead', fc.constantFrom(0, 10, 30)),
    follow,
    step('refresh', upTo(2)),
    step('kill', fc.oneof(upTo(3), upTo(30)), fc.oneof(move, flip, retime, follow), longer),
    step('jump', fc.oneof(upTo(30, 1), upTo(24 * 400, 24))),
  ].map((arbitrary) => ({ weight: 1, arbitrary })),
);

test.each([
  ['Android', 400],
  ['iOS', 60],
])('the five promises hold within %s’s limit of %i', async (_, capacity) => {
  let rung = 0;
  let mostPending = 0;
  const switches = fc.noBias(fc.oneof(fc.constant(REMINDER_TYPES), fc.subarray([...REMINDER_TYPES])));
  const steps = fc.noBias(fc.array(anyStep, { minLength: 40, maxLength: 40 }));
  const property = fc.asyncProperty(upTo(700), switches, steps, async (days, typesOn, life) => {
    const firstDate = addDays('2027-01-06', days);
    await start(`${firstDate} 09:00`, { capacity, typesOn });
    const model = { firstDate, said: new Map(), bells: new Map(), askedAgain: new Map(), excused: new Set() };
    for (const [name, ...values] of life) {
      await STEPS[name](model, ...values);
      await settle();
      check(model);
    }
    rung += scheduler.delivered.length;
    mostPending = Math.max(mostPending, scheduler.mostPending);
  });
  await fc.assert(property, { numRuns: RUNS, seed: capacity, endOnFailure: true });
  // The lives were busy enough to mean something.
  expect(rung).toBeGreaterThan(200);
  expect(mostPending).toBeGreaterThanOrEqual(60);
});
