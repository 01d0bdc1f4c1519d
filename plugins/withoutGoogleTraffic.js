const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const META_DATA = {
  // expo-camera's manifest asks Play Services to download a barcode scanner. Its prebuilt library also
  // links Google's ML Kit whatever `barcodeScannerEnabled` says, so package.json has it built from source.
  'com.google.mlkit.vision.DEPENDENCIES': { 'tools:node': 'remove' },
  // The WebView that prints and previews the report would otherwise report to Google.
  'android.webkit.WebView.MetricsOptOut': { 'android:value': 'true' },
  'android.webkit.WebView.EnableSafeBrowsing': { 'android:value': 'false' },
};

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    application['meta-data'] = [
      ...(application['meta-data'] ?? []).filter(({ $ }) => !($['android:name'] in META_DATA)),
      ...Object.entries(META_DATA).map(([name, attributes]) => ({
        $: { 'android:name': name, ...attributes },
      })),
    ];
    return mod;
  });
