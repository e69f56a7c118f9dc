// Every test runs twice: as iOS and as Android.
const project = (platform) => {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // Watch plugins belong to the whole run, and Jest warns when a project names them.
  const { watchPlugins: _, ...options } = preset;
  return {
    ...options,
    displayName: platform,
    roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setUp.ts'],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      '/node_modules/(?!(.pnpm|@?react-native|@?expo|@?react-navigation|standard-navigation|@shopify|@gorhom|@reduxjs|react-redux|immer|reselect|redux|image-meta|p-limit|yocto-queue))',
      '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
  };
};

module.exports = { projects: [project('ios'), project('android')], testTimeout: 300_000 };
