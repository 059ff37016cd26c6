/** Packages that are published as ES modules, JSX or Flow. */
const TRANSFORMED_PACKAGES = [
  '@exodus/bytes',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  'culori',
  'nativewind',
  'react-native[^/]*',
  'reanimated-color-picker',
  'standard-navigation',
];

const IGNORED_PATHS = ['/node_modules/', '<rootDir>/(android|build|e2e|ios)/'];

const sharedOptions = {
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};

/** @type {import('jest').Config} */
module.exports = {
  // The first render in a file compiles React Native's lazily loaded components.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [...IGNORED_PATHS, '<rootDir>/platform/native/'],
      // Leaves out the NativeWind preset, whose output imports React Native.
      transform: {
        '\\.(js|ts|tsx)$': [
          'babel-jest',
          {
            configFile: false,
            presets: ['module:@react-native/babel-preset'],
            plugins: [
              '@babel/plugin-transform-export-namespace-from',
              '@babel/plugin-transform-dynamic-import',
            ],
          },
        ],
      },
      setupFilesAfterEnv: ['<rootDir>/test/setup/fastCheck.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'react-native',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.tsx', '<rootDir>/platform/native/**/*.test.ts'],
      testPathIgnorePatterns: IGNORED_PATHS,
      resolver: 'react-native-reanimated/jest/resolver',
      moduleNameMapper: {
        '^lucide-react-native/icons/(.*)$':
          '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
      },
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: [
        '<rootDir>/test/setup/fastCheck.ts',
        '<rootDir>/test/setup/reactNative.ts',
      ],
    },
  ],
};
