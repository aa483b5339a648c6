const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'lucide-react-native',
];

function createProject(platform) {
  const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    testMatch: ['**/*.test.{ts,tsx}'],
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/nativeMocks.ts',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      '^react-native-draggable-flatlist$': '<rootDir>/node_modules/react-native-draggable-flatlist/src',
      // The server's domain modules, which the fake API calls, import each other with a .js extension.
      '^(\\.{1,2}/.*)\\.js$': ['$1.js', '$1'],
    },
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  // The first test of a file renders the whole app, which loads React Native's modules.
  testTimeout: 30_000,
};
