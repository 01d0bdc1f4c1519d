import assert from 'node:assert/strict';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { generateSW } from 'workbox-build';
import config from '../app.json';
import { palette } from '../src/theme/colors';

const ICON_SIZES = [192, 512];
const iconName = (size: number): string => `icon-${size}.png`;

const MANIFEST = {
  name: config.expo.web.name,
  short_name: config.expo.name,
  start_url: '/',
  display: 'standalone',
  background_color: palette.navy,
  theme_color: palette.navy,
  icons: ICON_SIZES.map((size) => ({ src: iconName(size), sizes: `${size}x${size}`, type: 'image/png' })),
};
const HEAD_TAGS = [
  '<link rel="manifest" href="/manifest.json" />',
  `<link rel="apple-touch-icon" href="/${iconName(192)}" />`,
  `<meta name="theme-color" content="${palette.navy}" />`,
].join('');

/** Writes the service worker that holds every file of the folder. */
export async function precache(folder: string): Promise<void> {
  const { warnings } = await generateSW({
    swDest: path.join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out node_modules, under which Expo puts the fonts and SQLite.
    globIgnores: ['metadata.json'],
    maximumFileSizeToCacheInBytes: 20e6,
    // The query string names the screen.
    ignoreURLParametersMatching: [/./],
    // The page that installs the worker loads the PDF writer later, when the server may be gone.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    mode: 'production',
  });
  assert.deepEqual(warnings, [], 'Some files would be missing offline');
}

/** Lets an exported web build start with no server, and be added to a home screen. */
export async function makeInstallable(folder: string): Promise<void> {
  for (const size of ICON_SIZES) {
    await sharp(config.expo.icon)
      .resize(size)
      .toFile(path.join(folder, iconName(size)));
  }
  writeFileSync(path.join(folder, 'manifest.json'), JSON.stringify(MANIFEST));
  const page = path.join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${HEAD_TAGS}</head>`));
  await precache(folder);
}
