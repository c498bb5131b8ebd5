const { mkdirSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

// Naming one folder leaves all else out of Android's backups, the key's preferences included.
const USER_DATABASE = '<include domain="file" path="SQLite/" />';

const RULES = {
  // Android 11 and older.
  backup_rules: `<full-backup-content>${USER_DATABASE}</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>${USER_DATABASE}</cloud-backup>
  <device-transfer>${USER_DATABASE}</device-transfer>
</data-extraction-rules>`,
};

function writeRuleFiles(mod) {
  const folder = join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  mkdirSync(folder, { recursive: true });
  for (const [name, xml] of Object.entries(RULES)) {
    writeFileSync(join(folder, `${name}.xml`), `<?xml version="1.0" encoding="utf-8"?>\n${xml}\n`);
  }
  return mod;
}

function pointManifestAtRules(mod) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
    'android:fullBackupContent': '@xml/backup_rules',
    'android:dataExtractionRules': '@xml/data_extraction_rules',
  });
  return mod;
}

// iOS backs up all of Documents but what is marked, and expo-file-system cannot set the mark.
const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const MARK_KEPT_DOWNLOADS = `    var kept = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("kept", isDirectory: true)
    var keptValues = URLResourceValues()
    keptValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: kept, withIntermediateDirectories: true)
    try? kept.setResourceValues(keptValues)

`;

function markKeptDownloads(mod) {
  const { contents } = mod.modResults;
  if (!LAUNCH.test(contents)) throw new Error('The AppDelegate has no launch method to add to.');
  if (!contents.includes(MARK_KEPT_DOWNLOADS)) {
    mod.modResults.contents = contents.replace(LAUNCH, (start) => start + MARK_KEPT_DOWNLOADS);
  }
  return mod;
}

module.exports = (config) => {
  const withRuleFiles = withDangerousMod(config, ['android', writeRuleFiles]);
  return withAppDelegate(
    withAndroidManifest(withRuleFiles, pointManifestAtRules),
    markKeptDownloads,
  );
};
