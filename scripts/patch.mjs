// Applies patches/ to the installed packages.
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';

// Installed inside another project, this one has no packages of its own until install.mjs has run.
if (existsSync('node_modules/patch-package')) {
  // Its output goes to stderr, so that `npm run bench -- --json` prints only JSON.
  execFileSync(process.execPath, ['node_modules/patch-package', '--error-on-fail'], {
    stdio: ['ignore', 2, 2],
  });
}
