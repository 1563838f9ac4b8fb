// Checks what `expo prebuild` and `expo export` generate for phones. `npm run test:native` runs all three.
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const { readdirSync, readFileSync, statSync } = require('node:fs');
const { extname } = require('node:path');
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

test('the widget picker has a picture and a description', () => {
  const provider = read(`${MAIN}/res/xml/widgetprovider_panchang.xml`);
  assert.match(provider, /android:previewImage="@drawable\/panchang_preview"/);
  assert.ok(statSync(`${MAIN}/res/drawable/panchang_preview.png`).size > 0);
  assert.match(provider, /android:description="@string\/widget_panchang_description"/);
  assert.match(read(`${MAIN}/res/values/strings.xml`), /widget_panchang_description[^<]*Rahukaal[^<]*राहुकाल/);
});

test('the app’s name and the location prompt are in Hindi too', () => {
  assert.match(read(`${MAIN}/res/values-b+hi/strings.xml`), /name="app_name">"पंचांग मुहूर्त"/);
  const strings = read('ios/PanchangMuhurat/Supporting/hi.lproj/InfoPlist.strings');
  assert.match(strings, /CFBundleDisplayName"? = "पंचांग मुहूर्त"/);
  assert.match(strings, /NSLocationWhenInUseUsageDescription"? = "सूर्योदय/);
});

test('iOS has a scene manifest, and no entitlement but the one that lets a Paran through Sleep Focus', () => {
  assert.match(read('ios/PanchangMuhurat/Info.plist'), /UIApplicationSceneManifest[^]*UISceneDelegateClassName/);
  const entitlements = read('ios/PanchangMuhurat/PanchangMuhurat.entitlements');
  assert.deepEqual(entitlements.match(/(?<=<key>)[^<]+/g), ['com.apple.developer.usernotifications.time-sensitive']);
});

test('iOS keeps the app’s files out of the Files app', () => {
  assert.doesNotMatch(read('ios/PanchangMuhurat/Info.plist'), /UIFileSharingEnabled|OpeningDocumentsInPlace/);
});

test('the alarm module is linked', () => {
  const linked = execFileSync('npx', ['expo-modules-autolinking', 'resolve', '--platform', 'android', '--json']);
  assert.match(String(linked), /expo\.modules\.widgetalarm\.WidgetAlarmModule/);
});

test('iOS asks only for coarse location while in use, and has no backup', () => {
  const plist = read('ios/PanchangMuhurat/Info.plist');
  assert.deepEqual(plist.match(/NS\w+UsageDescription/g), [
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  assert.match(plist, /NSMotionUsageDescription<\/key>\s*<string>[^<]*never/);
  for (const key of ['NSLocationDefaultAccuracyReduced', 'RCTAsyncStorageExcludeFromBackup']) {
    assert.match(plist, new RegExp(`<key>${key}</key>\\s*<true/>`));
  }
});

function bytecodeOf(platform) {
  const folder = `build/phones/_expo/static/js/${platform}`;
  return readFileSync(`${folder}/${readdirSync(folder).find((name) => name.endsWith('.hbc'))}`);
}

for (const platform of ['android', 'ios']) {
  test(`the ${platform} bundle is under 6 MB of bytecode`, (t) => {
    const size = bytecodeOf(platform).length;
    t.diagnostic(`${platform}: ${(size / 1e6).toFixed(2)} MB`);
    assert.ok(size < 6e6);
  });
}

test('the widget’s code is in the Android bundle alone', () => {
  for (const text of ['RNWidgetBackgroundTask', 'panchangmuhurat://panchang']) {
    assert.deepEqual([bytecodeOf('android').includes(text), bytecodeOf('ios').includes(text)], [true, false], text);
  }
});

// Metro tries every .ts file before any .tsx, so `a.ts` would hide `a.android.tsx`. Jest does the opposite.
test('platform twins share one extension', () => {
  const files = ['app', 'components', 'lib'].flatMap((folder) =>
    readdirSync(folder, { recursive: true }).map((name) => `${folder}/${name}`),
  );
  const stemOf = (file) => file.replace(/(\.(android|ios|native|web))?\.tsx?$/, '');
  const twins = files.filter((file) => /\.(android|ios|native|web)\.tsx?$/.test(file));
  assert.ok(twins.length > 0);
  const hides = (twin) => (file) => stemOf(file) === stemOf(twin) && extname(file) !== extname(twin);
  assert.deepEqual(
    twins.filter((twin) => files.some(hides(twin))),
    [],
  );
});
