const path = require('node:path');
const { version } = require('./package.json');

const HEADER_COLOR = '#012B13';
const APP_ID = 'app.rimrock.ranch';
// Holds photos and snapshots under Documents. Installed apps depend on this name.
const DATA_DIRECTORY_NAME = 'herd';

/** `projectRoot` is this directory, or dev/ when the dev entry reuses this config. */
module.exports = function createAppConfig({ projectRoot = __dirname }) {
  const resolvePath = (relativePath) => `./${path.relative(projectRoot, path.join(__dirname, relativePath))}`;

  if (process.env.EAS_BUILD_PROFILE === 'production' && !process.env.EXPO_PUBLIC_CONTACT_EMAIL) {
    throw new Error('EXPO_PUBLIC_CONTACT_EMAIL is required when EAS_BUILD_PROFILE is "production"');
  }

  return {
    name: 'Rimrock',
    slug: 'rimrock',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'light',
    icon: resolvePath('assets/icon.png'),
    ios: {
      bundleIdentifier: APP_ID,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: resolvePath('assets/adaptive-icon.png'),
        monochromeImage: resolvePath('assets/adaptive-icon.png'),
        backgroundColor: HEADER_COLOR,
      },
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    extra: { dataDirectoryName: DATA_DIRECTORY_NAME },
    plugins: [
      [resolvePath('plugins/withAsyncStorageSize.js'), { sizeMb: 256 }],
      [resolvePath('plugins/withIosBackupExclusion.js'), { directoryName: DATA_DIRECTORY_NAME }],
      '@react-native-community/datetimepicker',
      'expo-font',
      'expo-web-browser',
      [
        'expo-splash-screen',
        { image: resolvePath('assets/splash-icon.png'), imageWidth: 180, backgroundColor: HEADER_COLOR },
      ],
      [
        'expo-image-picker',
        {
          cameraPermission: 'Rimrock uses the camera to take a photo of an animal for your herd records.',
          photosPermission: 'Rimrock adds the photo you choose to an animal’s record.',
          microphonePermission: false,
        },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission:
            'Rimrock uses your location to get the National Weather Service forecast for where you are.',
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
    ],
  };
};
