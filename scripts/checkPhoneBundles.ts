import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { expo } from './expo';

const FOLDER = 'build/phones';
// Strings found only in browser-only code and in test stand-ins.
const STRAYS = ['begincodespacerange', 'html2canvas', 'geocoderScript', 'transferToImageBitmap'];

// Hermes's compiler is not built for Arm Linux.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
expo(['export', '--platform', 'android', '--platform', 'ios', '--output-dir', FOLDER, ...bytecode], {
  isQuiet: true,
});

for (const platform of ['android', 'ios']) {
  const folder = path.join(FOLDER, '_expo/static/js', platform);
  const bundle = Buffer.concat(readdirSync(folder).map((name) => readFileSync(path.join(folder, name))));
  assert.ok(bundle.includes('useRenderInContext'), `The ${platform} bundle lacks the phone's stamping code`);
  assert.deepEqual(
    STRAYS.filter((stray) => bundle.includes(stray)),
    [],
    `The ${platform} bundle has stray code`,
  );
  console.log(`${platform} bundle: ${(bundle.length / 1e6).toFixed(2)} MB`);
}
