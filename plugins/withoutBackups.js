const fs = require('node:fs');
const path = require('node:path');
const {
  AndroidConfig,
  withAndroidManifest,
  withAppDelegate,
  withDangerousMod,
} = require('expo/config-plugins');

// Documents holds the database and the files. AsyncStorage already excludes its own folder.
const EXCLUDE_DOCUMENTS = `
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var withoutBackup = URLResourceValues()
    withoutBackup.isExcludedFromBackup = true
    try? documents.setResourceValues(withoutBackup)
`;
const LAUNCH_METHOD = /didFinishLaunchingWithOptions launchOptions:[^{]*\{/;

const EXCLUDES = ['root', 'file', 'database', 'sharedpref', 'external']
  .map((domain) => `<exclude domain="${domain}" path="." />`)
  .join('');
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUDES}</cloud-backup>
  <device-transfer>${EXCLUDES}</device-transfer>
</data-extraction-rules>
`;

function withoutICloudBackup(config) {
  return withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (!LAUNCH_METHOD.test(contents))
      throw new Error('Cannot exclude the data from iCloud: AppDelegate changed.');
    if (!contents.includes(EXCLUDE_DOCUMENTS)) {
      mod.modResults.contents = contents.replace(LAUNCH_METHOD, `$&${EXCLUDE_DOCUMENTS}`);
    }
    return mod;
  });
}

// From Android 12, allowBackup="false" alone still lets the data be copied to another phone.
function withoutDeviceTransfer(config) {
  const pointed = withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:dataExtractionRules'] = '@xml/no_extraction';
    return mod;
  });
  const writeRules = (mod) => {
    const folder = path.join(mod.modRequest.platformProjectRoot, 'app/src/main/res/xml');
    fs.mkdirSync(folder, { recursive: true });
    fs.writeFileSync(path.join(folder, 'no_extraction.xml'), EXTRACTION_RULES);
    return mod;
  };
  return withDangerousMod(pointed, ['android', writeRules]);
}

module.exports = (config) => withoutDeviceTransfer(withoutICloudBackup(config));
