const { writeAppFile } = require('./write-app-file');

// Debug builds load their scripts from Metro, so only the release manifest drops the network.
const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android"
  xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <uses-permission android:name="android.permission.ACCESS_NETWORK_STATE" tools:node="remove"/>
</manifest>
`;

module.exports = (config) => writeAppFile(config, 'release/AndroidManifest.xml', RELEASE_MANIFEST);
