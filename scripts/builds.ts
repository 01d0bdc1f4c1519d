import { expo } from './expo';
import { makeInstallable } from './makeInstallable';

const STAND_IN_GEOCODER = { 'src/services/location/geocoder.ts': 'e2e/support/standInGeocoder.ts' };

/** The modules that each web build replaces. The release, like `npm start`, replaces none. */
const SWAPS = {
  release: {},
  test: STAND_IN_GEOCODER,
  bench: {
    ...STAND_IN_GEOCODER,
    'src/services/start.ts': 'bench/inPage/start.ts',
    'src/rules/shared/paths.ts': 'bench/inPage/paths.ts',
    'src/app/SettingsScreen.tsx': 'bench/inPage/EmptyScreen.tsx',
  },
};
export type BuildName = keyof typeof SWAPS;

export const folderOfBuild = (name: BuildName): string => `build/web-${name}`;

export function buildWeb(name: BuildName, folder = folderOfBuild(name)): string {
  const env = { MODULE_SWAPS: JSON.stringify(SWAPS[name]) };
  console.log(`Building ${folder}…`);
  expo(['export', '--platform', 'web', '--output-dir', folder], { env, isQuiet: true });
  return folder;
}

/** Only the release has a service worker, which would hide requests from the tests and the benchmark. */
export async function buildRelease(folder = folderOfBuild('release')): Promise<void> {
  await makeInstallable(buildWeb('release', folder));
}

async function buildAll(names: BuildName[]): Promise<void> {
  for (const name of names) {
    if (name === 'release') await buildRelease();
    else buildWeb(name);
  }
}

if (require.main === module) buildAll(process.argv.slice(2) as BuildName[]);
