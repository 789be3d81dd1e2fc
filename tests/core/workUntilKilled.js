// Does one job on a device's folder, and kills itself just before its nth step on the disk.
// If it lives, it prints how many steps there were.
import fs from 'node:fs';

import { withCore } from '../support/damage';
import { disk } from '../support/expoFileSystem';

const [root, job, fatalStep] = process.argv.slice(2);
const WRITES_PER_STEP = 101;
const { writeSync } = fs;
let steps = 0;

function countCalls(name, callsPerStep = 1) {
  const call = fs[name];
  let calls = 0;
  fs[name] = (...values) => {
    const isStep = (calls += 1) % callsPerStep === 0;
    if (isStep && (steps += 1) === Number(fatalStep)) process.kill(process.pid, 'SIGKILL');
    return call(...values);
  };
}

const everySecondSeq = (sql) =>
  sql('SELECT seq FROM scans WHERE seq % 2 = 0').map(({ seq }) => seq);

const JOBS = {
  open: () => withCore({}, () => {}),
  session: () => withCore({}, ({ history }) => history.removeScans({ sessionId: 'long' })),
  selection: () =>
    withCore({}, ({ history, sql }) => history.removeScans({ seqs: everySecondSeq(sql) })),
  all: () => withCore({}, ({ history }) => history.removeAllHistory()),
  rescuing: () => withCore({ job }, () => {}),
  erasing: () => withCore({ job }, () => {}),
};

disk.root = root;
countCalls('writeSync', WRITES_PER_STEP);
for (const name of ['fsyncSync', 'ftruncateSync', 'renameSync', 'rmSync', 'unlinkSync'])
  countCalls(name);
JOBS[job]().then(() => writeSync(1, String(steps)));
