// From Android 12, allowBackup=false no longer stops phone-to-phone transfer. These rules do.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const withAndroidFile = require('./withAndroidFile');

const DOMAINS = ['root', 'file', 'database', 'sharedpref'].flatMap((name) => [
  name,
  `device_${name}`,
]);
const EXCLUSIONS = [...DOMAINS, 'external']
  .map((domain) => `    <exclude domain="${domain}" path="." />`)
  .join('\n');

const RULES = `<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>`;

module.exports = (config) =>
  withAndroidManifest(withAndroidFile(config, 'main/res/xml/no_backup.xml', RULES), (modded) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modded.modResults);
    application.$['android:dataExtractionRules'] = '@xml/no_backup';
    return modded;
  });
