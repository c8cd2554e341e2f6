/** Dependencies that are published as untranspiled or ES module source. */
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@?expo',
  'gifted-charts-core',
  'nativewind',
  'standard-navigation',
];

const sharedConfig = {
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
  },
  modulePathIgnorePatterns: ['<rootDir>/dist/', '<rootDir>/dev/dist-web/'],
  transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`],
};

/** `*.test.tsx` and `*.native.test.ts` files run once on each phone platform's preset. */
function createPlatformProject(platform) {
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/**/*.native.test.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/support/setup-native.ts'],
    moduleNameMapper: {
      '\\.css$': '<rootDir>/test/support/empty-module.ts',
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
      ...sharedConfig.moduleNameMapper,
    },
  };
}

/** `*.zoned.test.ts` files run once far west and once far east of UTC. */
function createTimeZoneProject(timeZone) {
  return {
    ...sharedConfig,
    displayName: timeZone,
    testEnvironment: '<rootDir>/test/support/time-zone-environment.js',
    testEnvironmentOptions: { timeZone },
    testMatch: ['<rootDir>/**/*.zoned.test.ts'],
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
      testPathIgnorePatterns: ['/node_modules/', '\\.(native|zoned)\\.test\\.ts$'],
    },
    createTimeZoneProject('America/Los_Angeles'),
    createTimeZoneProject('Pacific/Kiritimati'),
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};
