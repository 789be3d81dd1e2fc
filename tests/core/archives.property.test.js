// Seeded properties of backing up and of exchanging archives.
import * as fc from 'fast-check';

import { FORMAT_NAMES } from '../../constants/formats';
import { storable } from '../../utils/text';
import { unzipped } from '../support/archives';
import { startPhone, stopPhones } from '../support/phones';

const text = fc.string({ unit: 'binary', maxLength: 12 }).map(storable);
const filled = text.filter((value) => value.trim() !== '');
const degrees = (most) => fc.double({ min: -most, max: most, noNaN: true }).map((n) => n + 0);

const edit = fc.record(
  { text: filled, note: text, quantity: fc.integer({ min: 1, max: 99999 }) },
  { requiredKeys: [] },
);
const extras = fc.record(
  {
    format: fc.constantFrom(...FORMAT_NAMES, 'typed'),
    photo: fc.uint8Array({ minLength: 1 }),
    place: fc.record({ latitude: degrees(90), longitude: degrees(180), accuracyM: fc.nat(500) }),
  },
  { requiredKeys: [] },
);

const one = (rows, at) => rows[at % rows.length];
const scansOf = (phone) => phone.sql('SELECT id FROM scans ORDER BY scannedAt, rawText');

/** What a user can do, as `(phone) => promise`. Clocks often agree, so that edits tie. */
const action = fc.oneof(
  {
    weight: 4,
    arbitrary: fc
      .tuple(fc.oneof(fc.constantFrom('A', 'B'), text.filter(Boolean)), extras)
      .map((scan) => (phone) => phone.scan(...scan)),
  },
  {
    weight: 3,
    arbitrary: fc.tuple(fc.nat(2), edit).map(([at, change]) => (phone) => {
      const scan = one(scansOf(phone), at);
      return scan && phone.store.scans.edit(scan.id, change, phone.now);
    }),
  },
  fc.tuple(fc.nat(2), text).map(([at, name]) => (phone) => {
    const session = one(phone.sessions(), at);
    return session && phone.store.sessions.rename(session.id, name, phone.now);
  }),
  fc.constant((phone) => phone.store.sessions.end(phone.now)),
  fc.nat().map((at) => (phone) => {
    const session = one(phone.sessions(), at);
    return session && phone.store.sessions.resume(session.id, phone.now);
  }),
  fc.nat(5).map((seconds) => (phone) => (phone.now -= seconds * 1000)),
  fc.nat().map((number) => (phone) => phone.makeCode(`code ${number}`)),
);

const listing = fc.tuple(filled, fc.option(fc.nat(50)), fc.nat(1)).map(
  ([name, expected, usedOnce]) =>
    (phone) =>
      phone.list(name, [['A', name, expected], ['b']], usedOnce),
);

test('a backup, imported into an empty app and backed up again, is the same', async () => {
  const actions = fc.array(fc.oneof({ weight: 8, arbitrary: action }, listing), {
    maxLength: 30,
    size: 'max',
  });
  const settings = fc.record({ sound: fc.boolean(), duplicateWindowSec: fc.nat(3600) });

  await fc.assert(
    fc
      .asyncProperty(actions, settings, async (steps, chosen) => {
        const [old, fresh] = [await startPhone(), await startPhone()];
        for (const step of steps) await step(old);
        Object.assign(old.values, chosen);
        const first = await old.exported('backup');
        await fresh.take(first);
        fresh.now = old.now;
        expect(unzipped(await fresh.exported('backup'))).toEqual(unzipped(first));

        await old.store.sessions.end();
        expect(fresh.contents()).toEqual(old.contents());
        expect(fresh.values).toEqual(old.values);
      })
      .afterEach(stopPhones),
    { seed: 11, numRuns: 30 },
  );
});

test('exchanges in any order and number leave the phones with one history', async () => {
  const side = fc.nat(2);
  const step = fc.oneof(
    { weight: 4, arbitrary: fc.record({ side, act: action }) },
    fc.record({ side, makes: fc.constant(true) }),
    { weight: 2, arbitrary: fc.record({ side, takes: fc.nat() }) },
  );

  await fc.assert(
    fc
      .asyncProperty(fc.array(step, { maxLength: 50, size: 'max' }), async (steps) => {
        const phones = [await startPhone(), await startPhone(), await startPhone()];
        await phones[0].session(null, ['shared']);
        const archives = [await phones[0].exported('backup')];
        for (const phone of phones) await phone.take(archives[0]);

        for (const { side: at, act, makes, takes } of steps) {
          if (act) await act(phones[at]);
          else if (makes) archives.push(await phones[at].exported('backup'));
          else await phones[at].take(one(archives, takes));
        }

        const latest = [];
        for (const phone of phones) {
          await phone.store.sessions.end(phone.now);
          latest.push(await phone.exported('backup'));
        }
        for (const [at, phone] of phones.entries())
          for (const next of [1, 2]) await phone.take(one(latest, at + next));
        expect(phones[1].contents()).toEqual(phones[0].contents());
        expect(phones[2].contents()).toEqual(phones[0].contents());
      })
      .afterEach(stopPhones),
    { seed: 12, numRuns: 30 },
  );
});
