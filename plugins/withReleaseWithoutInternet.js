const fs = require('node:fs/promises');
const path = require('node:path');
const { withDangerousMod } = require('expo/config-plugins');

const RELEASE_MANIFEST = `<manifest xmlns:android="http://schemas.android.com/apk/res/android" xmlns:tools="http://schemas.android.com/tools">
  <uses-permission android:name="android.permission.INTERNET" tools:node="remove"/>
  <application>
    <meta-data android:name="com.google.mlkit.vision.DEPENDENCIES" tools:node="remove"/>
  </application>
</manifest>
`;

/**
 * Removes INTERNET from the Android release build only. `blockedPermissions` edits the main
 * manifest, which would also cut development builds off from Metro. Also removes expo-camera's
 * request that Google Play download its scanner screen: the app uses the bundled ML Kit model.
 */
module.exports = function withReleaseWithoutInternet(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const directory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/release');
      await fs.mkdir(directory, { recursive: true });
      await fs.writeFile(path.join(directory, 'AndroidManifest.xml'), RELEASE_MANIFEST);
      return modConfig;
    },
  ]);
};
