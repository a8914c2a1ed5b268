const { readdirSync } = require('node:fs');

// A file in this folder stands in for the device package that it is named after.
const deviceStandIns = readdirSync(`${__dirname}/test/stand-ins/packages`).map((file) => [
  `^${file.replace(/\.tsx?$/, '')}$`,
  `<rootDir>/test/stand-ins/packages/${file}`,
]);

const moduleNameMapper = {
  ...Object.fromEntries(deviceStandIns),
  '^@/(.*)$': '<rootDir>/src/$1',
  '^@test/(.*)$': '<rootDir>/test/$1',
  '^\\./ExpoSQLite(\\.js)?$': '<rootDir>/test/stand-ins/expo-sqlite-native.ts',
  '^expo/devtools$': '<rootDir>/test/stand-ins/expo-devtools.ts',
  '^lucide-react-native/icons/(.*)$':
    '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
};

const project = (displayName, platform, testMatch, setupFilesAfterEnv) => ({
  displayName,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch,
  moduleNameMapper,
  setupFilesAfterEnv,
  // Large ledgers come from the benchmark's generator.
  transform: { 'bench/.*\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@tanstack|standard-navigation))',
  ],
});

// `.test.ts` files test logic, once. `.test.tsx` files test screens, on each phone's preset.
module.exports = {
  testTimeout: 180_000,
  projects: [
    project('logic', 'android', ['**/*.test.ts'], ['<rootDir>/test/setup.ts']),
    ...['android', 'ios'].map((platform) =>
      project(platform, platform, ['**/*.test.tsx'], ['<rootDir>/test/setup.ts']),
    ),
  ],
};
