import { execFileSync } from 'node:child_process';
import { dirname } from 'node:path';
import { Platform } from 'react-native';

/** What Expo's config plugins would write into the native projects. This needs neither platform's SDK. */
const config = JSON.parse(
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'], {
    cwd: dirname(require.resolve('../../app.json')),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  }),
);

const CHECKS = {
  ios({ infoPlist, entitlements }) {
    const asked = ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription', 'NSPhotoLibraryUsageDescription'];

    test('the app starts through a scene', () => {
      expect(infoPlist.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
        UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: 'EXExpoAppSceneDelegate' }],
      });
    });

    test('it needs no entitlement, so a free account can sign it', () => {
      expect(entitlements).toEqual({});
    });

    test('it asks for the camera, the local network and photos, and nothing else', () => {
      const names = Object.keys(infoPlist).filter((name) => name.endsWith('UsageDescription'));
      expect(names.sort()).toEqual(asked);
    });

    test.each(asked)('%s says why, in English and Arabic', (name) => {
      expect(config.locales.en.ios[name]).toBe(infoPlist[name]);
      expect(infoPlist[name]).not.toContain('PRODUCT_NAME');
      expect(config.locales.ar.ios[name]).toMatch(/^[\u0600-\u06FF .]+$/);
    });
  },

  android({ manifest: { manifest }, gradleProperties, strings }) {
    const permissions = manifest['uses-permission'].map(({ $ }) => ({
      name: $['android:name'].replace('android.permission.', ''),
      isRemoved: $['tools:node'] === 'remove',
      lastSdk: $['android:maxSdkVersion'],
    }));

    test('it asks only for what it uses', () => {
      const kept = permissions.filter(({ isRemoved }) => !isRemoved);
      expect(Object.fromEntries(kept.map(({ name, lastSdk = 'any' }) => [name, lastSdk]))).toEqual({
        CAMERA: 'any',
        INTERNET: 'any',
        SCHEDULE_EXACT_ALARM: 'any',
        WRITE_EXTERNAL_STORAGE: '28',
      });
    });

    test('it takes out what libraries would add unused, and leaves what reminders need', () => {
      const removed = permissions.filter(({ isRemoved }) => isRemoved).map(({ name }) => name);
      expect(removed).toEqual(expect.arrayContaining(['READ_EXTERNAL_STORAGE', 'RECORD_AUDIO', 'USE_BIOMETRIC']));
      expect(removed).not.toContain('POST_NOTIFICATIONS');
      expect(removed).not.toContain('RECEIVE_BOOT_COMPLETED');
    });

    test('storage has room for a whole shop', () => {
      expect(gradleProperties).toContainEqual({ type: 'property', key: 'AsyncStorage_db_size_in_MB', value: '512' });
    });

    test('the shop’s records stay out of Google’s backups', () => {
      expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    });

    test('system dialogs stay light on a phone in dark mode', () => {
      const style = strings.resources.string.find(({ $ }) => $.name === 'expo_system_ui_user_interface_style');
      expect(style._).toBe('light');
    });
  },
};

CHECKS[Platform.OS](config._internal.modResults[Platform.OS]);
