// Keeps the ledger out of Google's and Apple's cloud backups and phone-to-phone transfers.
const {
  AndroidConfig,
  CodeGenerator,
  withAndroidManifest,
  withAppDelegate,
} = require('expo/config-plugins');
const { writeAppFile } = require('./write-app-file');

// From Android 12, `allowBackup: false` no longer stops a transfer. Each domain is walked apart
// from the others, so excluding `root` alone would not do.
const EXCLUSIONS = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `    <exclude domain="${domain}" path="."/>`)
  .join('\n');

const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUSIONS}
  </cloud-backup>
  <device-transfer>
${EXCLUSIONS}
  </device-transfer>
</data-extraction-rules>
`;

// The mark is on expo-sqlite's folder, so it covers every file in it, and is set before any exists.
const EXCLUDE_FOLDER = `    do {
      let documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      var folder = documents.appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try folder.setResourceValues(values)
    } catch {
      NSLog("Could not exclude the ledger from backups: %@", error.localizedDescription)
    }`;

const withAndroidRules = (config) =>
  withAndroidManifest(
    writeAppFile(config, 'main/res/xml/data_extraction_rules.xml', EXTRACTION_RULES),
    (mod) => {
      Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults).$, {
        'android:fullBackupContent': 'false',
        'android:dataExtractionRules': '@xml/data_extraction_rules',
      });
      return mod;
    },
  );

const withIosExclusion = (config) =>
  withAppDelegate(config, (mod) => {
    // This throws if a new template has no such line, so the exclusion can't be lost silently.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_FOLDER,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'no-system-backup',
      comment: '//',
    }).contents;
    return mod;
  });

module.exports = (config) => withIosExclusion(withAndroidRules(config));
