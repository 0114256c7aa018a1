const { AndroidConfig, withAndroidManifest, withGradleProperties } = require('expo/config-plugins');

/** Android 9, the last on which expo-image-picker will not open the camera without leave to write shared storage. */
const LAST_SDK_WRITING_SHARED_STORAGE = '28';

function withStorageLimit(config, megabytes) {
  return withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(megabytes),
    );
    return mod;
  });
}

function withSharedStorageOnOldPhonesOnly(config) {
  return withAndroidManifest(config, (mod) => {
    for (const { $: permission } of mod.modResults.manifest['uses-permission'])
      if (permission['android:name'] === 'android.permission.WRITE_EXTERNAL_STORAGE')
        permission['android:maxSdkVersion'] = LAST_SDK_WRITING_SHARED_STORAGE;
    return mod;
  });
}

/** Left alone, AsyncStorage holds 6 MB on Android: less than a working shop. */
module.exports = (config, { megabytes }) => withSharedStorageOnOldPhonesOnly(withStorageLimit(config, megabytes));
