// Checks what `expo prebuild` and `expo export` generate for phones. `npm run test:native` runs all three.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { readdirSync, readFileSync, statSync } = require('node:fs');
const { test } = require('node:test');
const { AndroidConfig } = require('expo/config-plugins');

const MAIN = 'android/app/src/main';
const read = (path) => readFileSync(path, 'utf8');
const manifest = () => AndroidConfig.Manifest.readAndroidManifestAsync(`${MAIN}/AndroidManifest.xml`);

async function permissions(isRemoved) {
  const all = (await manifest()).manifest['uses-permission'].map(({ $ }) => $);
  const names = all
    .filter((each) => (each['tools:node'] === 'remove') === isRemoved)
    .map((each) => each['android:name']);
  return names.map((name) => name.split('.').pop()).sort();
}

test('Android asks only for what the app uses', async () => {
  assert.deepEqual(await permissions(false), [
    'ACCESS_COARSE_LOCATION',
    'INTERNET',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
  ]);
  const removed = await permissions(true);
  for (const name of [
    'ACCESS_FINE_LOCATION',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
  ]) {
    assert.ok(removed.includes(name), name);
  }
});

test('Android neither backs up nor transfers stored data', async () => {
  const { $ } = (await manifest()).manifest.application[0];
  assert.deepEqual(
    [$['android:allowBackup'], $['android:dataExtractionRules']],
    ['false', '@xml/data_extraction_rules'],
  );
  const rules = read(`${MAIN}/res/xml/data_extraction_rules.xml`);
  for (const way of ['cloud-backup', 'device-transfer']) {
    assert.match(rules, new RegExp(`<${way}>[^]*<exclude domain="database" path="." />[^]*</${way}>`));
  }
});

test('the widget is registered where its alarm looks, with its period, fonts and link', async () => {
  const [application] = (await manifest()).manifest.application;
  assert.ok(application.receiver.some(({ $ }) => $['android:name'] === '.widget.Panchang'));
  assert.match(read(`${MAIN}/res/xml/widgetprovider_panchang.xml`), /updatePeriodMillis="1800000"/);
  assert.deepEqual(readdirSync(`${MAIN}/assets/fonts`), [
    'NotoSansDevanagari_400Regular.ttf',
    'NotoSansDevanagari_600SemiBold.ttf',
  ]);
  assert.match(read(`${MAIN}/AndroidManifest.xml`), /android:scheme="panchangmuhurat"/);
});

test('the alarm module is linked', () => {
  const linked = execFileSync('npx', ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json']);
  assert.match(String(linked), /expo\.modules\.widgetalarm\.WidgetAlarmModule/);
});

test('iOS asks only for coarse location while in use, and has no push or backup', () => {
  const plist = read('ios/PanchangMuhurat/Info.plist');
  assert.deepEqual(plist.match(/NS\w+UsageDescription/g), ['NSLocationWhenInUseUsageDescription']);
  for (const key of ['NSLocationDefaultAccuracyReduced', 'RCTAsyncStorageExcludeFromBackup']) {
    assert.match(plist, new RegExp(`<key>${key}</key>\\s*<true/>`));
  }
  assert.doesNotMatch(read('ios/PanchangMuhurat/PanchangMuhurat.entitlements'), /aps-environment/);
});

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle is under 5.5 MB of bytecode`, (t) => {
    const folder = `build/phones/_expo/static/js/${platform}`;
    const { size } = statSync(`${folder}/${readdirSync(folder).find((name) => name.endsWith('.hbc'))}`);
    t.diagnostic(`${platform}: ${(size / 1e6).toFixed(2)} MB`);
    assert.ok(size < 5.5e6);
  });
}
