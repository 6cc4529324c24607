import { execFileSync } from 'node:child_process';

function introspectConfig(apiUrl) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
    {
      env: { ...process.env, KOYOMI_API_URL: apiUrl, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
      stdio: 'pipe',
    },
  );
  return JSON.parse(output)._internal.modResults;
}

let android;
let ios;

beforeAll(() => {
  ({ android, ios } = introspectConfig('https://api.example.com'));
});

test('refuses an API address that is not HTTPS', () => {
  expect(() => introspectConfig('http://api.example.com')).toThrow('KOYOMI_API_URL');
});

test('adds only the Android permissions that the app uses', () => {
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  // expo-image-picker's camera needs WRITE_EXTERNAL_STORAGE before Android 10.
  expect(permissions.sort()).toEqual([
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('applies the Android backup rules', () => {
  expect(android.manifest.manifest.application[0].$).toMatchObject({
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
});

test('has a Japanese text for each iOS permission', () => {
  const listUsageKeys = (strings) =>
    Object.keys(strings).filter((key) => key.endsWith('UsageDescription'));
  // expo-dev-client adds the local network text, and removes it from release builds.
  const expectedKeys = [
    ...listUsageKeys(require('../assets/locales/ja.json').ios),
    'NSLocalNetworkUsageDescription',
  ];

  expect(listUsageKeys(ios.infoPlist).sort()).toEqual(expectedKeys.sort());
});

test('declares no iOS entitlement or background mode', () => {
  expect(ios.entitlements).toEqual({});
  expect(ios.infoPlist.UIBackgroundModes).toBeUndefined();
});
