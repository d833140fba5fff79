const TRANSPILED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify/flash-list',
  '@noble',
  'yaml',
  '@?expo.*',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    testMatch: ['<rootDir>/{src,test,scripts,plugins,dev}/**/*.test.{ts,tsx}'],
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  projects: [createProject('android'), createProject('ios')],
  testTimeout: 60_000,
};
