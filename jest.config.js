const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  'react-redux',
  'immer',
  'uuid',
  'lucide-react-native',
];

const baseProject = {
  transform: { '^.+\\.(js|mjs|ts|tsx)$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
  testEnvironment: '<rootDir>/test/support/timeZoneEnvironment.js',
  testEnvironmentOptions: { timeZone: 'Asia/Shanghai' },
};

const logicProject = {
  ...baseProject,
  displayName: 'logic',
  testMatch: ['<rootDir>/test/{assets,dev,domain,i18n,scripts,services,state,theme}/**/*.test.ts'],
  testPathIgnorePatterns: ['/test/services/device/'],
};

// The logic project runs these files in Shanghai; both zones here have daylight-saving changes.
const timeZoneProjects = ['America/New_York', 'America/Santiago'].map(timeZone => ({
  ...baseProject,
  displayName: timeZone,
  testEnvironmentOptions: { timeZone },
  testMatch: ['<rootDir>/test/domain/{dates,periods,statistics,goals,reminders}.test.ts'],
}));

const platformProjects = ['ios', 'android'].map(platform => ({
  ...baseProject,
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  testEnvironmentOptions: {
    ...baseProject.testEnvironmentOptions,
    customExportConditions: ['require', 'react-native'],
  },
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setUpPlatform.js'],
  testMatch: [
    '<rootDir>/test/{acceptance,components,screens}/**/*.test.tsx',
    '<rootDir>/test/services/device/**/*.test.{ts,tsx}',
  ],
}));

module.exports = {
  projects: [logicProject, ...timeZoneProjects, ...platformProjects],
  testTimeout: 60_000,
};
