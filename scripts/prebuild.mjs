// Generates both native projects in a scratch copy of the app, and checks what they would ask of a phone. Needs no SDK.
import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { EXPO_ENV, root, runNode } from './run.mjs';

const require = createRequire(import.meta.url);
const { AndroidConfig, XML } = require('expo/config-plugins');
const { default: plist } = require('@expo/plist');

const IDENTIFIER = 'app.mostrador.pos';
const modules = join(root, 'node_modules');
const scratch = mkdtempSync(join(tmpdir(), 'pos-prebuild-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));
const read = (path) => readFileSync(join(scratch, path), 'utf8');
const assertExists = (path) => assert.ok(existsSync(join(scratch, path)), `${path} was not generated`);

function generate() {
  for (const name of ['app.json', 'package.json', 'assets', 'plugins'])
    cpSync(join(root, 'apps/app', name), join(scratch, name), { recursive: true });
  symlinkSync(modules, join(scratch, 'node_modules'), 'junction');
  const args = ['prebuild', '--no-install', '--template', join(modules, 'expo/template.tgz')];
  runNode(join(modules, 'expo/bin/cli'), args, { cwd: scratch, env: EXPO_ENV });
}

/** Gradle merges in what each library asks for. Those that it fetches from Maven cannot be seen from here. */
async function grantedPermissions(manifest) {
  const libraries = readdirSync(modules)
    .flatMap((name) => (name.startsWith('@') ? readdirSync(join(modules, name)).map((sub) => join(name, sub)) : name))
    .map((name) => join(modules, name, 'android/src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
  const merged = [{ manifest }, ...(await Promise.all(libraries.map((path) => XML.readXMLAsync({ path }))))];
  const asked = merged.flatMap((file) => file.manifest['uses-permission'] ?? []).map(({ $ }) => $);
  const names = new Set(asked.map((permission) => permission['android:name']));
  for (const permission of asked) if (permission['tools:node'] === 'remove') names.delete(permission['android:name']);
  return [...names].map((name) => name.replace('android.permission.', '')).sort();
}

async function checkAndroid() {
  const main = 'android/app/src/main';
  const file = await AndroidConfig.Manifest.readAndroidManifestAsync(join(scratch, main, 'AndroidManifest.xml'));
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(file).$;
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(file).$;
  assert.deepEqual(await grantedPermissions(file.manifest), ['ACCESS_NETWORK_STATE', 'CAMERA', 'INTERNET']);
  assert.ok(read('android/app/build.gradle').includes(`applicationId '${IDENTIFIER}'`));

  assert.equal(application['android:allowBackup'], 'false');
  assert.equal(application['android:dataExtractionRules'], '@xml/no_backup');
  const rules = (await XML.parseXMLAsync(read(`${main}/res/xml/no_backup.xml`)))['data-extraction-rules'];
  for (const way of ['cloud-backup', 'device-transfer'])
    assert.ok(
      rules[way][0].exclude.some(({ $ }) => $.domain === 'file'),
      `${way} would copy the databases`,
    );

  assert.equal(application['android:usesCleartextTraffic'], 'true');
  assert.equal(application['android:enableOnBackInvokedCallback'], 'false');
  assert.equal(activity['android:windowSoftInputMode'], 'adjustResize');

  assert.match(read(`${main}/res/mipmap-anydpi-v26/ic_launcher.xml`), /<background.*<foreground.*<monochrome/s);
  assertExists(`${main}/res/drawable-xxhdpi/splashscreen_logo.png`);
  assert.match(read(`${main}/res/values/colors.xml`), /"splashscreen_background">#7A2E1D</i);
}

function checkIos() {
  const info = plist.parse(read('ios/Mostrador/Info.plist'));
  const reasons = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(reasons.sort(), ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
  for (const key of reasons) assert.match(info[key], /^Mostrador usa la /);
  assert.equal(info.CFBundleDevelopmentRegion, 'es');
  assert.equal(info.UIUserInterfaceStyle, 'Automatic');
  assert.deepEqual(
    { ...info.NSAppTransportSecurity },
    { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
  );
  assert.match(read('ios/Mostrador.xcodeproj/project.pbxproj'), new RegExp(`BUNDLE_IDENTIFIER = "?${IDENTIFIER}"?;`));
  assert.match(read('ios/Mostrador/AppDelegate.swift'), /isExcludedFromBackup = true.*startReactNative/s);

  const icons = 'ios/Mostrador/Images.xcassets/AppIcon.appiconset';
  assertExists(`${icons}/${JSON.parse(read(`${icons}/Contents.json`)).images[0].filename}`);
  assertExists('ios/Mostrador/Images.xcassets/SplashScreenLogo.imageset/image.png');
}

generate();
await checkAndroid();
checkIos();
