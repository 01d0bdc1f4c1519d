import { execFileSync } from 'node:child_process';
import sharp from 'sharp';

// Remakes the README's pictures. It runs the demo itself, so that they can only be of its drawn scenes.
const DEMO_FOLDER = 'build/screens';
const HEIGHT_PX = 1000;
const PICTURES = {
  camera: 'screen-camera',
  review: 'screen-review',
  compare: 'screen-compare',
  mark: 'screen-mark',
  repeat: 'screen-repeat-camera',
  'report-details': 'repeat-page-1',
  'report-photos': 'page-2',
  'report-pairs': 'repeat-page-3',
};

async function main(): Promise<void> {
  execFileSync(process.execPath, ['--import', 'tsx', 'scripts/demo.ts', '--out', DEMO_FOLDER], {
    stdio: 'inherit',
  });
  for (const [name, source] of Object.entries(PICTURES)) {
    await sharp(`${DEMO_FOLDER}/${source}.png`)
      .resize({ height: HEIGHT_PX })
      .jpeg({ quality: 78, mozjpeg: true })
      .toFile(`docs/screens/${name}.jpg`);
  }
}

main();
