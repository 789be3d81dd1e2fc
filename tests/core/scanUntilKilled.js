// Saves scans without end, and prints the id of each one that the scanner shows as saved.
import { writeSync } from 'node:fs';

import { startBareCore } from '../support/bareCore';
import { mixedCodes } from '../support/workload';

async function scanForever(path, seed) {
  const { scanner, scan } = await startBareCore(path);
  scanner.state.subscribe(({ lastScan }, before) => {
    if (lastScan !== before.lastScan) writeSync(1, `${lastScan.id}\n`);
  });
  const nextCode = mixedCodes(seed);
  for (let burst = 1; ; burst += 1) {
    await Promise.all([scan(nextCode()), scan(nextCode()), scan(nextCode())]);
    if (burst % 7 === 0) await scanner.endSession();
  }
}

scanForever(process.argv[2], Number(process.argv[3]));
