import { spawnSync } from 'node:child_process';

/** Runs Expo's command line without its online services, on any operating system. */
export function expo(args: string[], { env = {}, isQuiet = false } = {}): void {
  const { status } = spawnSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: ['inherit', isQuiet ? 'ignore' : 'inherit', 'inherit'],
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', MODULE_SWAPS: '{}', ...env },
  });
  if (status !== 0) process.exit(status ?? 1);
}

if (require.main === module) {
  // Without a terminal there is nobody to open a browser or DevTools for.
  expo(process.argv.slice(2), {
    env: process.stdout.isTTY ? {} : { EXPO_UNSTABLE_HEADLESS: '1', BROWSER: 'none' },
  });
}
