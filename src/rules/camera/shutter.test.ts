import { shutterState } from './shutter';

const fix = { lat: 1, lon: 2, accuracyM: 5, altitudeM: null, mocked: false };
const SEARCHING = { fix: null, secondsToWait: 7, hasConsent: false };

test.each([
  ['ready', {}, { fix }],
  ['ready', {}, { hasConsent: true }],
  ['waiting', {}, {}],
  ['waiting', { camera: 'starting' }, {}],
  ['needsConsent', {}, { secondsToWait: 0 }],
  ['starting', { camera: 'starting' }, { fix }],
  ['starting', { camera: 'starting' }, { secondsToWait: 0 }],
  ['noCamera', { camera: 'unusable' }, {}],
  ['full', { isFull: true, camera: 'unusable' }, {}],
  ['full', { isFull: true }, { fix }],
] as const)('%s with %j and %j', (state, camera, position) =>
  expect(shutterState({ isFull: false, camera: 'running', ...camera }, { ...SEARCHING, ...position })).toBe(
    state,
  ),
);
