// Keeps long work in short steps, each of which tells its progress and can be cancelled.
import { createPacer } from '../utils/pacer';

const ROWS_PER_STEP = 100;
const ROWS_PER_REPORT = 100;

/** Returns `pace(progress)`, to await between steps. `progress` may be left out. */
export function followProgress({ onProgress, signal } = {}) {
  const giveWay = createPacer(signal);
  return (progress) => {
    if (progress) onProgress?.(progress);
    return giveWay();
  };
}

/** Calls `step(rows)` with a few rows at a time. */
export async function inSteps(rows, pace, step) {
  for (let start = 0; start < rows.length; start += ROWS_PER_STEP) {
    await step(rows.slice(start, start + ROWS_PER_STEP));
    await pace();
  }
}

/** Returns `advance(count)`, which paces, and tells the progress when it has moved enough. */
export function countUpTo(total, pace) {
  let [done, told] = [0, 0];
  return (count) => {
    done += count;
    return pace(done - told >= ROWS_PER_REPORT && { done: (told = Math.floor(done)), total });
  };
}
