// When scripts/install.mjs installs again. It runs in a scratch project, with a stand-in for npm.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, rmSync, utimesSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join, resolve } from 'node:path';

const INSTALLED = 'node_modules/.package-lock.json';
const FILES = ['package-lock.json', 'patches/a.patch', INSTALLED];

let project;
const inProject = (path) => join(project, path);

beforeEach(() => {
  project = mkdtempSync(join(tmpdir(), 'install-'));
  for (const folder of ['patches', 'node_modules']) mkdirSync(inProject(folder));
  for (const file of FILES) writeFileSync(inProject(file), '');
  for (const path of [...FILES, 'patches']) utimesSync(inProject(path), 1000, 1000);
  writeFileSync(inProject('npm'), '#!/bin/sh\n: > reinstalled\n', { mode: 0o755 });
});
afterEach(() => rmSync(project, { recursive: true }));

test.each([
  ['nothing has changed', false, () => {}],
  ['the lockfile has changed', true, () => writeFileSync(inProject('package-lock.json'), '{}')],
  ['a patch has changed', true, () => writeFileSync(inProject('patches/a.patch'), 'new')],
  ['a patch was removed', true, () => rmSync(inProject('patches/a.patch'))],
])('when %s, installing again is %s', (_, expected, change) => {
  change();
  execFileSync(process.execPath, [resolve('scripts/install.mjs')], {
    cwd: project,
    env: { ...process.env, PATH: project + delimiter + process.env.PATH },
  });
  expect(existsSync(inProject('reinstalled'))).toBe(expected);
});
