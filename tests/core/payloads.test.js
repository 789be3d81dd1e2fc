import { qr, startRig } from './rig';
import { FORMAT_NAMES } from '../../constants/formats';
import { cameraTypesFor, normaliseSighting } from '../../scanning/normalise';
import { isBinaryText, spellBytes } from '../../utils/binary';
import { restoreControls, showControls } from '../../utils/text';

const UPC = '040000001232';
const GS1 = '011200123456789010LOT7\x1D21S42';
const WIFI = 'WIFI:T:WPA;S:Shed;P:pw123456;;';

test.each([
  [{ type: 'upc_a', data: UPC }, 'upc_a', UPC],
  [{ type: 'ean13', data: UPC }, 'upc_a', UPC],
  [{ type: 'ean13', data: `0${UPC}` }, 'upc_a', UPC],
  [{ type: 'upc_e', data: '01234531' }, 'upc_e', '01234531'],
  [{ type: 'org.iso.PDF417', data: 'x' }, 'pdf417', 'x'],
  [{ type: 'org.iso.Code39', data: ' X ' }, 'code39', ' X '],
  [{ type: 'Codabar', data: '123' }, 'codabar', '123'],
  [{ type: 'codabar', data: 'A21234000567890B' }, 'codabar', '21234000567890'],
  [{ type: 'codabar', data: 'c12-3d' }, 'codabar', '12-3'],
  [{ type: 'code39', data: 'A123B' }, 'code39', 'A123B'],
  [qr('null'), 'qr', 'null'],
  [{ ...qr('null'), raw: 'null' }, 'qr', 'null'],
  [{ ...qr('null'), raw: 'bytes' }, 'qr', 'bytes'],
  [{ ...qr(undefined), raw: 'bytes' }, 'qr', 'bytes'],
  [{ ...qr('Shed pw123456'), raw: WIFI }, 'qr', WIFI],
  [{ ...qr('Tür 3'), raw: 'T\uFFFDr 3' }, 'qr', 'Tür 3'],
  [{ ...qr('Tür pw'), raw: 'WIFI:S:T\uFFFDr;P:pw;;' }, 'qr', 'WIFI:S:T\uFFFDr;P:pw;;'],
  [{ ...qr('Tür 3'), raw: 'T\uFFFDFCr 3' }, 'qr', 'Tür 3'],
  [{ ...qr('Unknown encoding'), raw: '\uFFFDC8\uFFFDC9' }, 'qr', '\uFFFDC8\uFFFDC9'],
  [{ type: 'code128', data: GS1 }, 'code128', GS1],
  [{ type: 'code128', data: `]C1${GS1}` }, 'code128', GS1],
  [{ type: 'datamatrix', data: `\x1D${GS1}` }, 'datamatrix', GS1],
  [qr('\uFEFFmarked'), 'qr', 'marked'],
  [qr(']C1 is text here'), 'qr', ']C1 is text here'],
])('%j is %s %j', (event, format, rawText) => {
  expect(normaliseSighting(event)).toEqual({ format, rawText });
});

test('all 13 formats keep their names', () => {
  const formats = FORMAT_NAMES.map((type) => normaliseSighting({ type, data: '1' }).format);
  expect(formats).toEqual(FORMAT_NAMES);
  expect(formats).toHaveLength(13);
});

test('UPC-A alone also asks the camera for EAN-13', () => {
  expect(cameraTypesFor(['upc_a'])).toEqual(['upc_a', 'ean13']);
});

test('events that hold no code give no record and no feedback', async () => {
  const rig = await startRig();
  const empty = [qr(undefined), qr(''), qr(7), qr('\x1D'), { ...qr('null'), raw: '' }];
  const unknown = ['unknown', 'constructor', 256, undefined].map((type) => ({ type, data: 'x' }));
  for (const event of [...empty, ...unknown, null]) rig.scanner.sight(event);
  await rig.wait();
  expect([rig.scans(), rig.signals]).toEqual([[], []]);
});

test('two binary tickets that differ in one byte are two codes, and are known as binary', async () => {
  const rig = await startRig();
  for (const data of ['null', 'T\u00E9']) {
    for (const last of [0x80, 0x81]) {
      await rig.hold({ ...qr(data), raw: spellBytes([0x54, 0xe9, 0x01, data.length, last]) });
    }
  }
  expect(rig.signals).toEqual(Array(4).fill('saved'));
  expect(rig.texts()[0]).toBe('T\uFFFDE9\x01\x04\uFFFD80');
  expect(rig.texts().every(isBinaryText)).toBe(true);
  expect([GS1, 'Tür 3', '測試', 'a\r\n\tb'].some(isBinaryText)).toBe(false);
});

test('awkward text is stored whole', async () => {
  const rig = await startRig();
  const plain = ['7'.repeat(7089), GS1, "'); DROP TABLE scans; --", '0012'];
  for (const text of [...plain, 'a\0b', 'a\0c', 'x\uD83Dy']) await rig.hold(qr(text));
  expect(rig.texts()).toEqual([...plain, 'a␀b', 'a␀c', 'x\uFFFDy']);
  expect(new Set(rig.signals)).toEqual(new Set(['saved']));
});

test('a separator is shown as a symbol, and survives an edit', () => {
  expect(showControls(GS1)).toBe('011200123456789010LOT7␝21S42');
  expect(restoreControls('LOT8␝21␞', GS1)).toBe('LOT8\x1D21␞');
  expect(restoreControls('N:B\nEND', 'N:A\r\nEND')).toBe('N:B\r\nEND');
});
