import { existsSync, readFileSync } from 'node:fs';
import { requireWithNode } from '../../dev/requireWithNode';
import { dependencies } from '../../package.json';

const { XML } = requireWithNode('expo/config-plugins');

const MAIN_DIRECTORY = 'android/app/src/main';
const MANIFEST_PATH = `${MAIN_DIRECTORY}/AndroidManifest.xml`;

function readXml(path) {
  return XML.parseXMLAsync(readFileSync(path, 'utf8'));
}

function readKotlinSource(className) {
  return readFileSync(`${MAIN_DIRECTORY}/java/app/trilane/${className}.kt`, 'utf8');
}

async function readPermissions(manifestPath) {
  const { manifest } = await readXml(manifestPath);
  return (manifest['uses-permission'] ?? []).map(({ $: attributes }) => ({
    name: attributes['android:name'].replace('android.permission.', ''),
    isRemoved: attributes['tools:node'] === 'remove',
  }));
}

function getNames(permissions) {
  return permissions.map(permission => permission.name).sort();
}

test('requests only the permissions that the app uses', async () => {
  const permissions = await readPermissions(MANIFEST_PATH);

  expect(getNames(permissions.filter(permission => !permission.isRemoved))).toEqual([
    'ACCESS_NETWORK_STATE',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test("requests or removes each permission in a direct dependency's manifest", async () => {
  const manifestPaths = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync);

  const inheritedNames = getNames((await Promise.all(manifestPaths.map(readPermissions))).flat());

  expect(inheritedNames).not.toEqual([]);
  expect(getNames(await readPermissions(MANIFEST_PATH))).toEqual(
    expect.arrayContaining(inheritedNames),
  );
});

test.each([
  ['allowBackup', 'false'],
  ['dataExtractionRules', '@xml/data_extraction_rules'],
  ['usesCleartextTraffic', 'false'],
])('sets %s to %s', async (attributeName, expectedValue) => {
  const { manifest } = await readXml(MANIFEST_PATH);

  expect(manifest.application[0].$[`android:${attributeName}`]).toBe(expectedValue);
});

test('lets a debug build reach Metro over HTTP', async () => {
  const { manifest } = await readXml('android/app/src/debug/AndroidManifest.xml');

  expect(manifest.application[0].$).toMatchObject({
    'android:usesCleartextTraffic': 'true',
    'tools:replace': 'android:usesCleartextTraffic',
  });
});

test.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', async mode => {
  const document = await readXml(`${MAIN_DIRECTORY}/res/xml/data_extraction_rules.xml`);

  const exclusions = document['data-extraction-rules'][mode][0].exclude.map(rule => rule.$);

  expect(exclusions).toEqual(
    ['root', 'database', 'file', 'sharedpref', 'external'].map(domain => ({ domain, path: '.' })),
  );
});

test('installs an HTTP client without a disk cache', () => {
  expect(readKotlinSource('MainApplication')).toMatch(
    /setOkHttpClientFactory \{\s*OkHttpClientProvider\.createClientBuilder\(\)/,
  );
});

test.each([
  ['from Android 13', 'setRecentsScreenshotEnabled(false)'],
  ['before Android 13', 'addFlags(WindowManager.LayoutParams.FLAG_SECURE)'],
])('hides the Recents snapshot %s', (_versions, expectedCall) => {
  expect(readKotlinSource('MainActivity')).toContain(expectedCall);
});

test('signs only the debug build with the debug key', () => {
  const buildScript = readFileSync('android/app/build.gradle', 'utf8');

  const otherSettings = buildScript.replace(/debug \{[^}]*\}/g, '');

  expect(otherSettings).not.toMatch(/signingConfigs\.debug|debug\.keystore/);
});

test('keeps the notification icon when resources are shrunk', async () => {
  const { resources } = await readXml(`${MAIN_DIRECTORY}/res/raw/app_trilane_keep.xml`);

  expect(resources.$['tools:keep']).toBe('@drawable/ic_notification');
  expect(existsSync(`${MAIN_DIRECTORY}/res/drawable/ic_notification.xml`)).toBe(true);
});
