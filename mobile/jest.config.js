const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  // Pure logic is tested in `.test.ts` files, by Node's own runner.
  testMatch: ['<rootDir>/{src,test}/**/*.test.tsx'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.tsx'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    // expo-router's testing library loads this mock, which lacks what sortable lists use.
    '^react-native-reanimated/mock$': '<rootDir>/test/reanimated.js',
  },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 120_000 };
