const TRANSFORMED_PACKAGES = [
  '.*react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
  'msw',
  '@msw',
  '@open-draft',
  'rettime',
  'until-async',
  'headers-polyfill',
  'cookie',
  'i18next',
  'react-i18next',
  'p-limit',
  'yocto-queue',
  'pbf',
  'entities',
  'fflate',
];

function createProject(platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true },
  };
  const dependencyBabelOptions = {
    ...babelOptions,
    caller: { ...babelOptions.caller, isNodeModule: true },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/app/src', '<rootDir>/test/native'],
    testMatch: ['**/*.test.tsx'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '<rootDir>/test/native/support/setup.ts',
    ],
    transform: {
      '/node_modules/.+\\.m?[jt]sx?$': ['babel-jest', dependencyBabelOptions],
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
      '/node_modules/react-native-(reanimated|worklets)/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

// Without it Expo replaces fetch with a native implementation that Jest cannot run.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

export default { testTimeout: 120_000, projects: ['ios', 'android'].map(createProject) };
