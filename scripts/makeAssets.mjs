// Draws the icon, the tones and the sample codes in assets/. Run it after changing one.
import { mkdirSync, writeFileSync } from 'node:fs';

import bwip from 'bwip-js';
import { PNG } from 'pngjs';

const SIDE = 1024;
const BLUE = [0x00, 0x66, 0xd6];
const WHITE = [0xff, 0xff, 0xff];
const YELLOW = [0xff, 0xd6, 0x0a];

// Round-ended strokes, as [x1, y1, x2, y2, width, colour] around the centre: brackets and bars.
const STROKES = [
  ...[-1, 1].flatMap((x) =>
    [-1, 1].flatMap((y) => [
      [300 * x, 300 * y, 160 * x, 300 * y, 56, YELLOW],
      [300 * x, 300 * y, 300 * x, 160 * y, 56, YELLOW],
    ]),
  ),
  ...[
    [-165, 56],
    [-80, 28],
    [5, 64],
    [95, 28],
    [170, 46],
  ].map(([x, width]) => [x, width / 2 - 170, x, 170 - width / 2, width, WHITE]),
];

const clamp = (value, a, b) => Math.min(Math.max(value, Math.min(a, b)), Math.max(a, b));

function drawMark(scale, opaque) {
  const png = new PNG({ width: SIDE, height: SIDE });
  for (let index = 0; index < SIDE * SIDE; index += 1) {
    const x = ((index % SIDE) + 0.5 - SIDE / 2) / scale;
    const y = (Math.floor(index / SIDE) + 0.5 - SIDE / 2) / scale;
    let [cover, ink] = [0, BLUE];
    for (const [x1, y1, x2, y2, width, colour] of STROKES) {
      const distance = Math.hypot(x - clamp(x, x1, x2), y - clamp(y, y1, y2));
      const strokeCover = clamp((width / 2 - distance) * scale + 0.5, 0, 1);
      if (strokeCover > cover) [cover, ink] = [strokeCover, colour];
    }
    const blended = ink.map((channel, at) => channel * cover + BLUE[at] * (1 - cover));
    png.data.set(opaque ? [...blended, 255] : [...ink, 255 * cover], index * 4);
  }
  return PNG.sync.write(png, { colorType: opaque ? 2 : 6 });
}

const RATE = 22050;

/** `notes` are [hertz, seconds]; 0 hertz is a rest. */
function makeTone(notes) {
  const samples = notes.flatMap(([hertz, seconds]) => {
    const length = Math.round(seconds * RATE);
    return Array.from({ length }, (_, at) => {
      const fade = Math.min(1, at / 100, (length - at) / 100);
      return 26000 * fade * Math.sin((2 * Math.PI * hertz * at) / RATE);
    });
  });
  const data = Buffer.from(Int16Array.from(samples).buffer);
  const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
  const [pcmMono, twoBytes16Bits] = [0x00010001, 0x00100002];
  return Buffer.concat([
    Buffer.from('RIFF'),
    words(36 + data.length),
    Buffer.from('WAVEfmt '),
    words(16, pcmMono, RATE, RATE * 2, twoBytes16Bits),
    Buffer.from('data'),
    words(data.length),
    data,
  ]);
}

// One high pip, two middle pips, a falling pair, and a low rasp.
const TONES = {
  saved: [[2200, 0.08]],
  seenBefore: [
    [1400, 0.07],
    [0, 0.06],
    [1400, 0.07],
  ],
  duplicate: [
    [740, 0.18],
    [0, 0.05],
    [520, 0.3],
  ],
  notOnList: Array(14)
    .fill([
      [400, 0.04],
      [0, 0.015],
    ])
    .flat(),
};

const SAMPLES = {
  qr: { bcid: 'qrcode', text: 'TICKET-0017', scale: 5 },
  forged: { bcid: 'qrcode', text: 'TICKET-0071', scale: 5 },
  ean13: { bcid: 'ean13', text: '2001234567893', scale: 3, height: 18, includetext: true },
  code128: { bcid: 'code128', text: 'BIN-A42', scale: 3, height: 16 },
  datamatrix: { bcid: 'datamatrix', text: 'PUMP 7 / NORTH FIELD', scale: 6 },
  pdf417: { bcid: 'pdf417', text: 'https://example.org/manual', scale: 3, columns: 2 },
};

mkdirSync('assets/tones', { recursive: true });
mkdirSync('assets/samples', { recursive: true });
writeFileSync('assets/icon.png', drawMark(1, true));
// Android masks its icon to a circle of about 60% of the side.
writeFileSync('assets/mark.png', drawMark(0.66, false));
for (const [name, notes] of Object.entries(TONES)) {
  writeFileSync(`assets/tones/${name}.wav`, makeTone(notes));
}
for (const [name, options] of Object.entries(SAMPLES)) {
  const png = await bwip.toBuffer({ ...options, padding: 12, backgroundcolor: 'FFFFFF' });
  writeFileSync(`assets/samples/${name}.png`, png);
}
