const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Dependencies published only as ES modules, which Jest has to transform to CommonJS. */
const NODE_ESM_PACKAGES = ['content-disposition', 'cookie', 'osm-pbf-parser-node', 'pbf'];
const APP_ESM_PACKAGES = ['@lucide/icons', 'marked', '@shopify/flash-list'];

const sharedConfig = { modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/.data'] };

function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/{mobile,dev}/**/*.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-native-modules.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${APP_ESM_PACKAGES.join('|')}|`),
    ),
  };
}

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: 'node',
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(.*/)?(${NODE_ESM_PACKAGES.join('|')})/)`],
};

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...nodeConfig,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/native/'],
    },
    { ...nodeConfig, displayName: 'native-build', testMatch: ['<rootDir>/test/native/*.test.ts'] },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
