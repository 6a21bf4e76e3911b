const shared = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  setupFilesAfterEnv: ['<rootDir>/test/seed.ts'],
};

/** Pure logic runs once, in Node. Whatever touches React Native runs as each phone. */
const PHONE_TESTS = ['**/*.test.tsx', '**/*.phone.test.ts'];

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: PHONE_TESTS,
  setupFiles: ['<rootDir>/test/phoneSetup.ts'],
  moduleNameMapper: {
    '^lucide-react-native/icons/(.*)':
      '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@gorhom|@shopify))',
  ],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['**/*.test.ts', '!**/*.phone.test.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};
