// Takes INTERNET out of Android's release build only, so that development builds still reach Metro.
const withAndroidFile = require('./withAndroidFile');

// The meta-data entry would have Play services download a scanner that this app does not use.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove" />
  <application>
    <meta-data android:name="com.google.mlkit.vision.DEPENDENCIES" tools:node="remove" />
  </application>
</manifest>`;

module.exports = (config) =>
  withAndroidFile(config, 'release/AndroidManifest.xml', RELEASE_MANIFEST);
