const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.resolver.assetExts.push('wasm');

// Set only by scripts/builds.ts, for the builds that tests, the demo and the benchmark drive.
const swaps = JSON.parse(process.env.MODULE_SWAPS ?? '{}');
config.resolver.resolveRequest = (context, name, platform) => {
  const resolved = context.resolveRequest(context, name, platform);
  const swap = swaps[path.relative(__dirname, resolved.filePath ?? '').replaceAll(path.sep, '/')];
  const standIn = swap && path.join(__dirname, swap);
  return standIn && standIn !== context.originModulePath
    ? { type: 'sourceFile', filePath: standIn }
    : resolved;
};

module.exports = config;
