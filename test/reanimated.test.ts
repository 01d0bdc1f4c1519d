import { PropsRegistryGarbageCollector } from 'react-native-reanimated/src/PropsRegistryGarbageCollector';
import { version } from 'react-native-reanimated/package.json';
import app from '../package.json';

// Reanimated hands a settled animation's style to React on a timer. In 4.5.1 its C++ dropped the style after
// two seconds whether or not that timer had run, and a miscount of views could stop the timer. Only the second
// half can run here.

test('settled styles still reach React after a view that was never registered is unmounted', () => {
  const sync = jest.spyOn(PropsRegistryGarbageCollector, 'syncPropsBackToReact').mockImplementation();
  PropsRegistryGarbageCollector.registerView(1, {} as any);
  PropsRegistryGarbageCollector.unregisterView(2);
  jest.advanceTimersByTime(1_000);
  expect(sync).toHaveBeenCalled();
});

test('`expo install --fix` does not go back to the release that Expo names', () => {
  expect(version.localeCompare('4.5.5', 'en', { numeric: true })).toBeGreaterThanOrEqual(0);
  expect(app.expo.install.exclude).toContain('react-native-reanimated');
});
