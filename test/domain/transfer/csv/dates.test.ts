import { readReadyFile, readRow, readText } from '../support';

const createDateFile = dates => ['date,name', ...dates.map(date => `${date},Mocha`)].join('\n');

async function readDateKeys(dates, options) {
  const file = await readReadyFile(createDateFile(dates), options);
  return file.entries.map(entry => entry.dateKey);
}

describe('dates', () => {
  it.each([
    '2026-11-30',
    '2026/11/30',
    '2026.11.30',
    '2026. 11. 30.',
    '20261130',
    '2026年11月30日',
    '26年11月30号',
    '2026年11月30日 星期一',
    '２０２６／１１／３０',
    '30/11/2026',
    '11/30/2026',
    '30.11.26',
    '11/30/26',
    '26/11/30',
    '30 Nov 2026',
    '30-Nov-26',
    '30th of November 2026',
    'Nov. 30, 2026',
    'Monday, November 30th, 2026',
    '2026-Nov-30',
    '46356',
  ])('reads %s', async date => {
    expect((await readRow({ date })).entry?.consumedAt).toBe('2026-11-30T12:00:00');
  });

  it.each([
    ['', 'missing_value'],
    ['2026-02-29', 'invalid_date'],
    ['2026-02-30T09:00:00Z', 'invalid_date'],
    ['31/04/2026', 'invalid_date'],
    ['2026-11', 'invalid_date'],
    ['yesterday', 'invalid_date'],
    ['11月30日', 'missing_year'],
    ['11/30 9:05', 'missing_year'],
    ['Nov 30 9:05', 'missing_year'],
    ['30-Nov', 'missing_year'],
    ['2027-01-12', 'future_date'],
    ['2026-11-30 lunch', 'invalid_time'],
  ])('rejects %j as %s', async (date, code) => {
    expect((await readRow({ date })).error).toMatchObject({ column: 'date', code, value: date });
  });
});

describe('day and month order', () => {
  it.each([
    ['25/11/2026', '2026-04-03'],
    ['11/25/2026', '2026-03-04'],
  ])('follows the evidence of %s', async (evidence, dateKey) => {
    expect(await readDateKeys(['03/04/2026', evidence])).toEqual([dateKey, '2026-11-25']);
  });

  it.each([
    ['day_first', '2026-04-03'],
    ['month_first', '2026-03-04'],
  ])('follows the answer %s', async (dateOrder, dateKey) => {
    expect(await readDateKeys(['03/04/2026'], { dateOrder })).toEqual([dateKey]);
  });

  it('does not ask when both orders give the same date', async () => {
    expect(await readDateKeys(['04/04/2026'])).toEqual(['2026-04-04']);
  });

  it.each([
    ['the evidence conflicts', ['25/11/2026', '11/25/2026', '03/04/2026']],
    ['an ISO date is the only other date', ['2026-11-25', '03/04/2026']],
    ['one reading is later this year', ['01/02/2027']],
    ['either end may be the year', ['25/11/26']],
  ])('asks when %s', async (_, dates) => {
    expect(await readText(createDateFile(dates))).toMatchObject({
      status: 'ambiguous_dates',
      exampleText: dates.at(-1),
    });
  });

  it('rejects a date that contradicts the answer', async () => {
    const { error } = await readRow({ date: '11/25/2026' }, { dateOrder: 'day_first' });
    expect(error.code).toBe('invalid_date');
  });
});

describe('times', () => {
  it.each([
    ['9:05', '09:05:00'],
    ['15:20:45.5', '15:20:45'],
    ['15：20', '15:20:00'],
    ['15.20', '15:20:00'],
    ['15h20', '15:20:00'],
    ['1520', '15:20:00'],
    ['3:20 PM', '15:20:00'],
    ['3:20\u202fp.m.', '15:20:00'],
    ['3pm', '15:00:00'],
    ['12:10 AM', '00:10:00'],
    ['12:10 PM', '12:10:00'],
    ['下午3:20', '15:20:00'],
    ['3:20:00 下午', '15:20:00'],
    ['晚上8点半', '20:30:00'],
    ['中午1点', '13:00:00'],
    ['15时20分', '15:20:00'],
    ['0.638888889', '15:20:00'],
    ['1899-12-30 15:20:00', '15:20:00'],
  ])('reads %s as %s', async (time, expectedTime) => {
    expect((await readRow({ time })).entry?.consumedAt).toBe(`2026-11-05T${expectedTime}`);
  });

  it.each(['24:00', '9:60', '9.3', '3', '15:20 AM', '晚上12点', 'lunch'])(
    'rejects %s',
    async time => {
      expect((await readRow({ time })).error).toMatchObject({
        column: 'time',
        code: 'invalid_time',
      });
    },
  );

  it.each([
    '2026-11-30 18:00',
    '2026-11-30T18:00:00',
    '2026-11-30T18:00:00-05:00',
    '11/30/2026, 6:00 PM',
    'Nov 30, 2026 at 6 pm',
    '2026年11月30日 周一 下午6:00',
    '46356.75',
  ])('reads the date and time in %s', async date => {
    expect((await readRow({ date })).entry?.consumedAt).toBe('2026-11-30T18:00:00');
  });

  it("converts a UTC timestamp to the device's zone", async () => {
    const { entry } = await readRow({ date: '2026-11-30T17:30:00.000Z' });
    expect(entry.consumedAt).toBe('2026-12-01T01:30:00');
  });

  it('prefers the time column to a time in the date cell', async () => {
    const { entry } = await readRow({ date: '2026-11-30 00:00:00', time: '9:05' });
    expect(entry.consumedAt).toBe('2026-11-30T09:05:00');
  });
});
