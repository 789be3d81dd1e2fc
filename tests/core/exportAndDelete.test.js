import * as fc from 'fast-check';

import { MINUTE, numbered, qr, saveTexts, SECOND, startRig } from './rig';
import { storable } from '../../utils/text';
import { disk } from '../support/expoFileSystem';

const guarded = (text) => (/^[=+\-@\t\r]/.test(text) ? `'${text}` : text);

describe('export', () => {
  test('the file is exactly as documented', async () => {
    const rig = await startRig();
    const [first, second] = await saveTexts(rig, [
      'Bay 4, "top"\nRänge',
      '=1+1',
      '001000000000001233',
    ]);
    await saveTexts(rig, ['040000001232'], 'upc_a');
    await rig.store.scans.attachPlace(first.id, {
      locationStatus: 'ok',
      latitude: -33.86,
      longitude: 0,
    });
    await rig.store.scans.edit(second.id, { text: '=1+2', note: '@x\ny' }, 0);

    const [{ id }] = rig.sessions();
    await rig.store.sessions.rename(id, ' Aisle/4: Süd ', 0);
    const file = await rig.exporter.scansCsv({ sessionIds: [id] });
    const time = /2026-03-14T19:02:00[+-]\d\d:\d\d/g;
    expect(file.name).toBe('scans-Aisle-4-Süd-2026-03-14-190200.csv');
    expect(disk.read(file.uri).toString().replace(time, 'T')).toBe(
      '\uFEFFscannedAt,format,text,note,latitude,longitude,edited\r\n' +
        'T,qr,"Bay 4, ""top""\nRänge",,-33.86,0,false\r\n' +
        `T,qr,"'=1+2","'@x\ny",,,true\r\n` +
        'T,qr,001000000000001233,,,,false\r\n' +
        'T,upc_a,040000001232,,,,false\r\n',
    );
  });

  test('any text and note come back through an independent parser', async () => {
    const rig = await startRig({ inMemory: true, settings: { saveThumbnails: false } });
    const awkward = fc.constantFrom(...'",\r\n\t=+-@\' \0\x1D\uFEFF', '\uD83D', 'é', '📦');
    const text = fc.string({
      unit: fc.oneof(awkward, fc.string({ unit: 'binary', maxLength: 2 })),
      maxLength: 30,
    });
    // A leading separator or byte-order mark is a reader's marker, and no part of the text.
    const scanned = text.filter((value) => /^[^\x1D\uFEFF]/.test(value));

    await fc.assert(
      fc.asyncProperty(scanned, text.map(storable), async (data, note) => {
        await rig.wait(2 * SECOND);
        await rig.scanner.sight(qr(data));
        const { id, seq, rawText } = rig.state().toast;
        await rig.store.scans.edit(id, { text: rawText, note }, 0);
        expect(await rig.exported(rig.exporter.scansCsv({ seqs: [seq] }))).toMatchObject([
          {
            text: guarded(data.toWellFormed().replaceAll('\0', '␀')),
            note: guarded(note),
            edited: 'false',
          },
        ]);
      }),
      { seed: 11, numRuns: 400 },
    );
  });

  test('a selection, a session and all history are written in chunks, and a scan gets between', async () => {
    const rig = await startRig({ inMemory: true });
    const first = await saveTexts(rig, numbered(2500));
    await rig.scanner.endSession();
    await saveTexts(rig, ['other']);
    const texts = async (scope, options) =>
      (await rig.exported(rig.exporter.scansCsv(scope, options))).map((row) => row.text);

    const chosen = first.filter((_, at) => at % 2).reverse();
    expect(await texts({ seqs: chosen.map((scan) => scan.seq) })).toEqual(
      chosen.map((scan) => scan.rawText).reverse(),
    );
    expect(await texts({ sessionIds: [rig.sessions()[0].id] })).toEqual(numbered(2500));

    const progress = [];
    function onProgress({ done, total }) {
      progress.push([done, total, rig.signals.length]);
      rig.scanner.sight(qr('meanwhile'));
    }
    expect(await texts({}, { onProgress })).toEqual([...numbered(2500), 'other']);
    expect(progress).toEqual([
      [500, 2501, 0],
      ...[1000, 1500, 2000, 2500].map((done) => [done, 2501, 1]),
      [2501, 2501, 1],
    ]);
  });

  test('a failure part-way leaves no file', async () => {
    const rig = await startRig({ inMemory: true });
    await saveTexts(rig, numbered(1500));
    const onProgress = () =>
      (rig.connection.native.beforeRun = () => Promise.reject(new Error('I/O error')));
    await expect(rig.finish(rig.exporter.scansCsv({}, { onProgress }))).rejects.toThrow(
      'I/O error',
    );
    expect(disk.files('cache')).toEqual([]);
  });

  test('a file system that never answers ends in a message', async () => {
    const rig = await startRig({ inMemory: true });
    rig.files.createTemporary = () => new Promise(() => {});
    await expect(rig.finish(rig.exporter.scansCsv({}))).rejects.toThrow('did not answer');
  });

  test('totals go by current text, most scanned first', async () => {
    const rig = await startRig({ inMemory: true });
    const [, typo] = await saveTexts(rig, ['-rare', 'bolt?']);
    await rig.wait(MINUTE);
    await saveTexts(rig, ['bolt']);
    await rig.store.scans.edit(typo.id, { text: 'bolt', note: '' }, 0);
    expect(
      await rig.exported(rig.exporter.totalsCsv({ sessionIds: [rig.sessions()[0].id] })),
    ).toEqual([
      {
        format: 'qr',
        text: 'bolt',
        count: '2',
        firstAt: expect.stringMatching('T19:02:00'),
        lastAt: expect.stringMatching('T19:03:00'),
      },
      expect.objectContaining({ text: "'-rare", count: '1' }),
    ]);
  });

  test('a session too long for shared text is refused with the way out', async () => {
    const rig = await startRig({ inMemory: true });
    await saveTexts(rig, numbered(20, 'x'.repeat(7000)));
    await expect(rig.exporter.text({ sessionIds: [rig.sessions()[0].id] })).rejects.toThrow(
      'Share it as CSV',
    );
  });
});
