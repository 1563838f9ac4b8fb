// Nothing may depend on the phone being in India.
process.env.TZ = 'UTC';

const shared = {
  moduleNameMapper: { '\\.css$': '<rootDir>/tests/support/empty.js', '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/build/'],
};

/** `*.phone.test.js` runs as both phones, and `*.android.test.js` as Android alone. */
const phone = (name) => ({
  ...shared,
  displayName: name,
  preset: `jest-expo/${name}`,
  testMatch: [`<rootDir>/**/*.(phone|${name}).test.js`],
  setupFilesAfterEnv: ['<rootDir>/tests/support/phone-setup.js'],
  transform: {
    '\\.[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform: name, supportsReactCompiler: true } },
    ],
  },
  transformIgnorePatterns: ['/node_modules/(?!(@?react-native|@?expo|standard-navigation))'],
});

module.exports = {
  // The first route test compiles the whole app.
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'node',
      testMatch: ['<rootDir>/**/*.test.js'],
      testPathIgnorePatterns: ['/node_modules/', '\\.(phone|android)\\.test\\.js$'],
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual)'],
    },
    phone('android'),
    phone('ios'),
  ],
};
