process.env.TZ = 'America/Denver';
// As in .env. Here it keeps Node's fetch.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

const ES_MODULE_PACKAGES = ['d3-', 'internmap', 'p-limit', 'yocto-queue'];
const REACT_NATIVE_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  'standard-navigation',
];

const MJS_TRANSFORM = { '\\.mjs$': 'babel-jest' };

function createPhoneProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/test/{screens,acceptance,device}/**/*.test.{js,jsx}'],
    transform: MJS_TRANSFORM,
    setupFilesAfterEnv: ['<rootDir>/test/support/setupPhonePreset.js'],
    transformIgnorePatterns: [
      `/node_modules/(?!${[...ES_MODULE_PACKAGES, ...REACT_NATIVE_PACKAGES].join('|')})`,
    ],
  };
}

const unitProject = {
  displayName: 'unit',
  testEnvironment: 'node',
  transform: { '\\.jsx?$': 'babel-jest', ...MJS_TRANSFORM },
  testMatch: ['<rootDir>/test/unit/**/*.test.js'],
  transformIgnorePatterns: [`/node_modules/(?!${[...ES_MODULE_PACKAGES, 'expo/'].join('|')})`],
};

module.exports = {
  testTimeout: 60_000,
  projects: [unitProject, createPhoneProject('ios'), createPhoneProject('android')],
};
