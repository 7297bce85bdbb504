import fc from 'fast-check';

import { createStore } from '../../../src/services/store/createStore';
import { MemoryStorage } from '../../fakes/memoryStorage';
import { backUpData, importText, listEntries, sortById } from '../../domain/transfer/support';
import { buildEntry, buildUserData } from '../../support/factories';
import { listQuarantinedTexts, putEntry } from './support';

const MONTH_KEYS = ['2026-11', '2026-12', '2027-01'];

const getMonthKey = entry => entry.dateKey.slice(0, 7);

/** Drives the real Store, and keeps a model of the writes that it acknowledged. */
class Simulation {
  storage = new MemoryStorage();
  store = createStore(this.storage);
  expectedEntries = new Map();
  /** Each injected corruption, which the model treats as the loss of that month's entries. */
  corruptTexts = [];
  corruptKeys = new Set();
  backupEntries = [];
  revisionCount = 0;

  /** Each revision has its own name, so that a restore matches entries by id alone. */
  buildRevision(monthKey, fields) {
    this.revisionCount += 1;
    return buildEntry({
      ...fields,
      name: `Revision ${this.revisionCount}`,
      consumedAt: `${monthKey}-05T09:00:00`,
      updatedAt: new Date(this.revisionCount).toISOString(),
    });
  }

  pickEntry(index) {
    const entries = [...this.expectedEntries.values()];
    return entries[index % entries.length];
  }

  /** A write must succeed exactly when no injected fault stands in its way. */
  async runWrite({ write, monthKeys, isBlocked = false, fault }) {
    const keys = monthKeys.map(monthKey => `entries/${monthKey}`);
    const faultKey = `entries/${fault.monthKey}`;
    const isReadFailing = fault.kind === 'read' && this.storage.values.has(faultKey);
    if (isReadFailing) {
      this.storage.unreadableKeys.add(faultKey);
    }
    const setMany = jest.spyOn(this.storage, 'setMany');
    if (fault.kind === 'write') {
      setMany.mockRejectedValue(new Error('Injected failure in setMany'));
    }
    const isAcknowledged = await write().then(
      () => true,
      () => false,
    );
    const hasWriteFailed = fault.kind === 'write' && setMany.mock.calls.length > 0;
    setMany.mockRestore();
    this.storage.unreadableKeys.clear();

    const hasReadFailed = isReadFailing && keys.includes(faultKey);
    expect(isAcknowledged).toBe(!(isBlocked || hasReadFailed || hasWriteFailed));
    if (isAcknowledged) {
      keys.forEach(key => this.corruptKeys.delete(key));
    }
    return isAcknowledged;
  }

  async putRevision(entry, previousMonthKey, fault) {
    const write = () => putEntry(this.store, entry, previousMonthKey);
    const monthKeys = [getMonthKey(entry), previousMonthKey];
    if (await this.runWrite({ write, monthKeys, fault })) {
      this.expectedEntries.set(entry.id, entry);
    }
  }

  async saveEntry({ monthKey, fault }) {
    await this.putRevision(this.buildRevision(monthKey), undefined, fault);
  }

  /** An edit with another `monthKey` is a move. */
  async editEntry({ index, monthKey, fault }) {
    const entry = this.pickEntry(index);
    if (entry) {
      await this.putRevision(this.buildRevision(monthKey, entry), getMonthKey(entry), fault);
    }
  }

  async deleteEntry({ index, fault }) {
    const entry = this.pickEntry(index);
    if (!entry) {
      return;
    }
    const monthKey = getMonthKey(entry);
    const write = () => this.store.delete({ collection: 'entries', id: entry.id, monthKey });
    if (await this.runWrite({ write, monthKeys: [monthKey], fault })) {
      this.expectedEntries.delete(entry.id);
    }
  }

  takeBackup() {
    this.backupEntries = [...this.expectedEntries.values()];
  }

  async restoreBackup({ fault }) {
    const text = await backUpData(buildUserData({ entries: this.backupEntries }));
    const write = () => importText(this.store, text);
    const isBlocked = this.corruptKeys.size > 0;
    if (await this.runWrite({ write, monthKeys: MONTH_KEYS, isBlocked, fault })) {
      this.backupEntries
        .filter(entry => (this.expectedEntries.get(entry.id)?.updatedAt ?? '') < entry.updatedAt)
        .forEach(entry => this.expectedEntries.set(entry.id, entry));
    }
  }

  corruptMonth({ monthKey }) {
    const key = `entries/${monthKey}`;
    if (!this.corruptKeys.has(key)) {
      this.corruptKeys.add(key);
      this.corruptTexts.push(this.storage.corruptValue(key));
      [...this.expectedEntries.values()]
        .filter(entry => getMonthKey(entry) === monthKey)
        .forEach(entry => this.expectedEntries.delete(entry.id));
    }
  }

  async quarantineValues() {
    await this.store.quarantineCorruptValues();
    this.corruptKeys.clear();
  }

  restartApp() {
    this.store = createStore(this.storage);
  }

  async checkInvariants() {
    expect(listEntries(await this.store.list())).toEqual(sortById(this.expectedEntries.values()));
    const survivingTexts = [
      ...listQuarantinedTexts(this.storage),
      ...[...this.corruptKeys].map(key => this.storage.values.get(key)),
    ];
    expect(survivingTexts.sort()).toEqual([...this.corruptTexts].sort());
  }
}

const monthArbitrary = fc.constantFrom(...MONTH_KEYS);
const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...['saveEntry', 'saveEntry', 'saveEntry', 'editEntry', 'editEntry', 'deleteEntry'],
    ...['takeBackup', 'restoreBackup', 'corruptMonth', 'quarantineValues', 'restartApp'],
  ),
  index: fc.nat(),
  monthKey: monthArbitrary,
  fault: fc.record({
    kind: fc.constantFrom('none', 'none', 'read', 'write'),
    monthKey: monthArbitrary,
  }),
});

it('loses no acknowledged write or corrupt text, and shows no failed write', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 40 }), async steps => {
    const simulation = new Simulation();
    for (const step of steps) {
      await simulation[step.action](step);
      await simulation.checkInvariants();
    }
  });
  await fc.assert(property, { seed: 20270110, numRuns: 100 });
});
