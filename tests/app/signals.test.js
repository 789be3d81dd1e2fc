// What each of a scan's four states feels and sounds like.
import { Platform } from 'react-native';

import { faults, phone, wait } from './support/app';
import { createSignal } from '../../services/signal';

const OUTCOMES = ['saved', 'seenBefore', 'duplicate', 'notOnList'];
const BOTH = { vibrate: true, sound: true };

beforeEach(() => jest.useFakeTimers());

/** What reaches the phone in the next `milliseconds`. */
async function output(milliseconds) {
  await wait(milliseconds);
  return { buzzes: phone.buzzes.splice(0), tones: phone.tones.splice(0) };
}

async function outputOfEach() {
  const signal = createSignal();
  const outputs = {};
  for (const outcome of OUTCOMES) {
    signal(outcome, BOTH);
    outputs[outcome] = await output(3000);
  }
  return outputs;
}

test('each state has its own tone, and its own buzz even where haptics are silenced', async () => {
  const outputs = Object.values(await outputOfEach());
  const patterns = outputs.map(({ buzzes }) => buzzes.find(Array.isArray));
  expect(new Set(outputs.flatMap(({ tones }) => tones)).size).toBe(4);
  expect(new Set(patterns.map(String)).size).toBe(4);
  expect(outputs.filter(({ buzzes }) => buzzes.length === 0)).toEqual([]);

  // Android's haptics are too faint to feel. iOS merges buzzes that start under 500 ms apart.
  const least = Platform.select({ android: 70, ios: 500 });
  const lengths = patterns.flatMap((pattern) => pattern?.slice(1) ?? []);
  expect(Math.min(...lengths)).toBeGreaterThanOrEqual(least);
  expect(patterns.filter(Boolean)).toHaveLength(Platform.select({ android: 4, ios: 3 }));
});

test.each([
  ['duplicate', ['saved', 'seenBefore'], 'seenBefore'],
  ['notOnList', ['duplicate', 'saved'], 'duplicate'],
])('%s plays to its end; of %j, %s follows it', async (warning, meanwhile, following) => {
  const alone = await outputOfEach();
  const signal = createSignal();
  signal(warning, BOTH);
  await wait(100);
  for (const outcome of meanwhile) signal(outcome, BOTH);
  expect(await output(1000)).toEqual(alone[warning]);
  expect(await output(5000)).toEqual(alone[following]);
});

test('ordinary scans never wait for each other', async () => {
  const signal = createSignal();
  for (const outcome of ['saved', 'seenBefore', 'saved']) signal(outcome, BOTH);
  expect((await output(50)).tones).toHaveLength(3);
});

test.each([
  [{ vibrate: false, sound: true }, null, 0, 1],
  [{ vibrate: true, sound: false }, null, 1, 0],
  [BOTH, 'haptics', 0, 1],
  [BOTH, 'sound', 1, 0],
])('with %j and %s failing: %i buzz, %i tone', async (settings, failing, buzzCount, toneCount) => {
  faults[failing] = 'fail';
  createSignal()('saved', settings);
  const { buzzes, tones } = await output(50);
  expect([buzzes.length, tones.length]).toEqual([buzzCount, toneCount]);
});
