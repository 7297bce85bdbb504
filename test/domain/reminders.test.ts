import { toWallClockTime } from '../../src/domain/dates';
import { planReminders } from '../../src/domain/reminders';
import { addUtcDays } from './support';

const SETTINGS = { notLoggedReminder: true, reminderTime: '20:00' };

/** `localTime` has no zone, so it is read in the project's time zone. */
function planTimes(localTime, { hasEntryToday = false, reminderTime = '20:00' } = {}) {
  return planReminders(new Date(localTime), { ...SETTINGS, reminderTime }, hasEntryToday).map(
    reminder => toWallClockTime(new Date(reminder.timestamp)),
  );
}

function listNextDates(dateKey) {
  return Array.from({ length: 30 }, (_, index) => addUtcDays(dateKey, index + 1));
}

test('nothing is planned while the reminder is off', () => {
  expect(
    planReminders(new Date(2027, 0, 10), { ...SETTINGS, notLoggedReminder: false }, false),
  ).toEqual([]);
});

test('without an entry today, the first reminder is today', () => {
  expect(planTimes('2027-01-10T09:00')[0]).toBe('2027-01-10T20:00:00');
});

test('after a drink at 09:00 there is none today and one tomorrow', () => {
  expect(planTimes('2027-01-10T09:00', { hasEntryToday: true })[0]).toBe('2027-01-11T20:00:00');
});

test.each([
  ['19:59:00', '2027-01-10'],
  ['19:59:01', '2027-01-11'],
  ['21:00:00', '2027-01-11'],
])('at %s the first reminder at least a minute ahead is on %s', (time, dateKey) => {
  expect(planTimes(`2027-01-10T${time}`)[0]).toBe(`${dateKey}T20:00:00`);
});

// The first two ranges hold the daylight-saving changes of March and April, the others those of
// September and November.
test.each(['2027-03-01', '2027-03-20', '2027-08-25', '2027-10-25'])(
  'the 30 days after %s each have one at 20:00',
  dateKey => {
    expect(planTimes(`${dateKey}T22:00`)).toEqual(
      listNextDates(dateKey).map(key => `${key}T20:00:00`),
    );
  },
);

test.each([
  ['2027-03-01', '02:30'],
  ['2027-08-25', '00:30'],
])(
  'after %s, a reminder at %s stays on its date when the clock skips that time',
  (dateKey, reminderTime) => {
    expect(planTimes(`${dateKey}T22:00`, { reminderTime }).map(time => time.slice(0, 10))).toEqual(
      listNextDates(dateKey),
    );
  },
);

test('a date keeps its own id from one plan to the next', () => {
  const today = planReminders(new Date(2027, 0, 10, 9), SETTINGS, false);
  const tomorrow = planReminders(new Date(2027, 0, 11, 9), SETTINGS, false);
  expect(tomorrow.slice(0, -1)).toEqual(today.slice(1));
  expect(new Set(today.map(reminder => reminder.id)).size).toBe(today.length);
});
