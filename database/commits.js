// Commits the steps of long work. A commit writes each page that it changed, and each row changes
// several index pages, so one commit for many steps is much quicker. It is also long, so steps share
// one only while the camera is off and nothing else waits for the queue.
import { MEGABYTE } from '../utils/fileSizes';

// A commit stays bounded either way: a small file has few index pages, and 10 steps change few.
const SMALL_FILE_BYTES = 128 * MEGABYTE;
const MOST_STEPS = { smallFile: 500, largeFile: 10 };
const ROOM_TO_SHARE = 256 * MEGABYTE;

async function mostSteps(db) {
  const { bytes } = await db.first(
    'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
  );
  return bytes <= SMALL_FILE_BYTES ? MOST_STEPS.smallFile : MOST_STEPS.largeFile;
}

export function createCommits(enqueue, { files }) {
  let scanning = false;

  async function takeMore(db, steps) {
    for (let left = (await mostSteps(db)) - 1; left > 0 && !scanning && db.isAlone(); left -= 1) {
      const { value: step, done } = await steps.next();
      if (done) return;
      await step(db);
    }
  }

  return {
    setScanning: (isOn) => (scanning = isOn),

    /**
     * `steps` is a generator of `step(db)`, and must not itself wait for the queue. If it or a step
     * fails, some of the steps before may be undone too, each one whole.
     */
    async commitSteps(steps) {
      for await (const step of steps) {
        const mayShare = !scanning && (await files.freeBytes()) >= ROOM_TO_SHARE;
        await enqueue((db) =>
          db.transaction(async () => {
            await step(db);
            if (mayShare) await takeMore(db, steps);
          }),
        );
      }
    },
  };
}
