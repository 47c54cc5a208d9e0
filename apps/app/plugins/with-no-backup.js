// A restored phone would come back with another's identity and an old queue of sales, so nothing is ever copied off it.
const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { AndroidConfig, withAndroidManifest, withAppDelegate, withDangerousMod } = require('expo/config-plugins');

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUDE_ALL = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`).join('\n');
const RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

/** From Android 12, `allowBackup` does not stop the move to a new phone; these rules do. */
function withAndroidRules(config) {
  const withFile = withDangerousMod(config, [
    'android',
    (mod) => {
      const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, 'no_backup.xml'), RULES);
      return mod;
    },
  ]);
  return withAndroidManifest(withFile, (mod) => {
    AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$['android:dataExtractionRules'] =
      '@xml/no_backup';
    return mod;
  });
}

const LAUNCH = '    let delegate = ReactNativeDelegate()\n';
const EXCLUDE_DATABASES = `    var databases = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(noBackup)

`;

/** iOS has no setting for it: at each launch the app marks expo-sqlite's folder, which holds all that it stores. */
function withIosMark(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(EXCLUDE_DATABASES)) return mod;
    if (!contents.includes(LAUNCH)) throw new Error("Expo's AppDelegate has changed: update with-no-backup.js");
    mod.modResults.contents = contents.replace(LAUNCH, EXCLUDE_DATABASES + LAUNCH);
    return mod;
  });
}

module.exports = (config) => withIosMark(withAndroidRules(config));
