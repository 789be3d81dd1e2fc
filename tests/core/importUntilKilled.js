// Imports an archive into a phone's folder, and is killed at its nth statement or stored image.
import fs from 'node:fs';

import { startPhone } from '../support/phones';

async function importUntilKilled(root, archivePath, steps) {
  const phone = await startPhone({ root, onDisk: true });
  const { merge } = await phone.open(fs.readFileSync(archivePath));
  let left = steps;
  const step = () => (left -= 1) === 0 && process.kill(process.pid, 'SIGKILL');
  const { writeBytes } = phone.files;
  phone.connection.native.beforeRun = step;
  phone.files.writeBytes = async (path, bytes) => {
    await writeBytes(path, bytes.subarray(0, 2));
    step();
    await writeBytes(path, bytes);
  };
  await merge({});
  fs.writeSync(1, String(steps - left));
}

importUntilKilled(process.argv[2], process.argv[3], Number(process.argv[4]));
