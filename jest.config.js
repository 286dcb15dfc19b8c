const { transformIgnorePatterns } = require('jest-expo/jest-preset');

/** Dependencies published only as ES modules, which Jest has to transform to CommonJS. */
const NODE_ESM_PACKAGES = ['content-disposition', 'cookie', 'osm-pbf-parser-node', 'pbf'];
const APP_ESM_PACKAGES = ['lucide-react-native', 'marked', '@shopify/flash-list'];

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

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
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
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
