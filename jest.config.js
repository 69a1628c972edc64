const expoPreset = require('jest-expo/jest-preset')

const ESM_ONLY_PACKAGES = '@exodus/bytes|entities'
const UNTRANSPILED_NATIVE_PACKAGES =
  'react-native|@react-native|expo|@expo|@shopify/flash-list|standard-navigation'

function createMobileProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/apps/mobile'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: ['<rootDir>/apps/mobile/test/setup.ts'],
    moduleNameMapper: {
      '^lucide-react-native/icons/(.*)$':
        '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${UNTRANSPILED_NATIVE_PACKAGES}|${ESM_ONLY_PACKAGES}))`,
      // The preset's remaining patterns exclude Babel's own plugins from the transform.
      ...expoPreset.transformIgnorePatterns.slice(1),
    ],
  }
}

const nodeProject = {
  displayName: 'node',
  testMatch: ['<rootDir>/(packages|apps/site|scripts)/**/*.test.ts'],
  transform: {
    // The site loads large libraries with import(), which Jest's CommonJS runtime does not run.
    '/apps/site/src/': ['babel-jest', { plugins: ['@babel/plugin-transform-dynamic-import'] }],
    '\\.[jt]sx?$': 'babel-jest',
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_ONLY_PACKAGES}))`],
}

module.exports = {
  // The first route test of a cold run transpiles the whole app.
  testTimeout: 300_000,
  // Each route test file loads the whole app, and a worker does not release all of it.
  workerIdleMemoryLimit: '1GB',
  projects: [nodeProject, createMobileProject('ios'), createMobileProject('android')],
}
