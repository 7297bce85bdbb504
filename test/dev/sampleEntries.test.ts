import { createSampleEntries } from '../../dev/sampleEntries';
import { isEntry } from '../../src/domain/records';
import { restrictServingToType } from '../../src/domain/serving';

const NOW = new Date(2027, 0, 10, 12, 30);

test.each([0, 1, 60, 2000, 20_000])(
  'a count of %i gives exactly that many valid, distinct entries',
  entryCount => {
    const entries = createSampleEntries(entryCount, NOW);
    expect(entries).toHaveLength(entryCount);
    expect(new Set(entries.map(entry => entry.id)).size).toBe(entryCount);
    expect(entries.filter(entry => !isEntry(entry))).toEqual([]);
  },
);

test('every add-on and syrup fits the type of its entry', () => {
  const entries = createSampleEntries(500, NOW);
  expect(entries.map(entry => restrictServingToType(entry, entry.type))).toEqual(entries);
});

describe.each(['2027-01-10T00:00:00', '2027-01-10T12:30:00', '2027-01-10T23:59:59'])(
  'at %s',
  localTime => {
    const now = new Date(localTime);
    const entries = Array.from({ length: 20 }, (_, index) =>
      createSampleEntries(10, now, 7_654_321 * (index + 1)),
    ).flat();

    test('no entry is drunk in the future', () => {
      expect(entries.filter(entry => entry.consumedAt > localTime)).toEqual([]);
    });

    test('no entry is created or updated in the future', () => {
      const timestamps = entries.flatMap(entry => [entry.createdAt, entry.updatedAt]);
      expect(timestamps.filter(timestamp => new Date(timestamp) > now)).toEqual([]);
    });
  },
);

test('the seed determines the log', () => {
  expect(createSampleEntries(50, NOW, 7)).toEqual(createSampleEntries(50, NOW, 7));
  expect(createSampleEntries(50, NOW, 7)).not.toEqual(createSampleEntries(50, NOW, 8));
});
