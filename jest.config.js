// These packages publish ES modules, JSX or TypeScript, which Metro would transform.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@react-navigation',
  '@shopify',
  '@exodus',
  '@tanstack',
  'react-error-boundary',
  'drizzle-orm',
  'color',
  'saxen',
];

function createProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    clearMocks: true,
    roots: ['<rootDir>/test/phone'],
    testMatch: ['<rootDir>/test/phone/*.test.tsx', `<rootDir>/test/phone/${platform}/*.test.tsx`],
    testEnvironment: '<rootDir>/test/phone/support/HermesEnvironment.ts',
    setupFilesAfterEnv: ['@shopify/flash-list/jestSetup', '<rootDir>/test/phone/support/setup.ts'],
    transform: { '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js' },
    transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  maxWorkers: 2,
  // With a cold cache, the first test also transforms the modules that React Native loads lazily.
  testTimeout: 180_000,
};
