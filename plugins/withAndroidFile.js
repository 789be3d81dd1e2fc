// Writes a file under android/app/src when the native project is generated.
const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const { withDangerousMod } = require('expo/config-plugins');

module.exports = (config, relativePath, content) =>
  withDangerousMod(config, [
    'android',
    async (modded) => {
      const file = path.join(modded.modRequest.platformProjectRoot, 'app/src', relativePath);
      await mkdir(path.dirname(file), { recursive: true });
      await writeFile(file, `<?xml version="1.0" encoding="utf-8"?>\n${content}\n`);
      return modded;
    },
  ]);
