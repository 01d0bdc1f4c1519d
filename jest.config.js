// A zone with a half-hour offset, the same on every machine.
process.env.TZ = 'Asia/Kolkata';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|uuid))',
  ],
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  // The screens' tests grow a worker past 1.5 GB, which takes longer to free than the 500 ms that Jest gives it to exit.
  workerIdleMemoryLimit: '400MB',
};
