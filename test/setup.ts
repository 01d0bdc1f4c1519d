import { phone as mockPhone, resetPhone, storageStep as mockStep } from './phone/state';
import { resetDatabase } from './phone/sqlite';

jest.mock('@/services/startOnce', () => jest.requireActual('./phone/runtime'));
jest.mock('expo-camera', () => jest.requireActual('./phone/camera'));
jest.mock('expo-file-system', () => jest.requireActual('./phone/fileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./phone/fileSystem'));
jest.mock('expo-image-manipulator', () => jest.requireActual('./phone/imaging'));
jest.mock('react-native-view-shot', () => jest.requireActual('./phone/imaging'));
jest.mock('expo-keep-awake', () => jest.requireActual('./phone/keepAwake'));
jest.mock('expo-location', () => jest.requireActual('./phone/location'));
jest.mock('expo-media-library', () => jest.requireActual('./phone/output'));
jest.mock('expo-print', () => jest.requireActual('./phone/output'));
jest.mock('expo-sharing', () => jest.requireActual('./phone/output'));
jest.mock('expo-sqlite', () => jest.requireActual('./phone/sqlite'));
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./phone/network'));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async (key: string) => mockPhone.settings.get(key) ?? null,
  removeItem: async (key: string) => void mockPhone.settings.delete(key),
  async setItem(key: string, value: string) {
    mockStep('save setting');
    mockPhone.settings.set(key, value);
  },
}));
jest.mock('expo-haptics', () => ({
  ImpactFeedbackStyle: { Light: 'light' },
  AndroidHaptics: { Virtual_Key: 'virtual-key' },
  impactAsync: () => mockPhone.moduleThread.then(() => void (mockPhone.ticks += 1)),
  async performAndroidHapticsAsync() {
    if (jest.requireActual('react-native').Platform.OS === 'android') mockPhone.ticks += 1;
  },
}));
jest.mock('expo-localization', () => ({ getCalendars: () => [{ timeZone: mockPhone.timeZone }] }));
jest.mock('expo-linking', () => ({ openSettings: async () => void (mockPhone.settingsOpened += 1) }));
jest.mock('expo-font', () => ({ loadAsync: async () => {}, isLoaded: () => true }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

for (const name of ['fetch', 'XMLHttpRequest', 'WebSocket']) {
  const value = function () {
    mockPhone.networkRequests.push(name);
  };
  Object.defineProperty(globalThis, name, { value, configurable: true, writable: true });
}

// React Native has no idle periods: such a callback runs as soon as no other task waits.
globalThis.requestIdleCallback = (work) => setTimeout(work);
globalThis.cancelIdleCallback = (request) => clearTimeout(request);

beforeEach(async () => {
  jest.useRealTimers();
  resetPhone();
  await resetDatabase();
  jest.useFakeTimers({
    now: new Date('2027-01-06T05:12:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});
