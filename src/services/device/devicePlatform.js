import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import DatePicker from './DatePicker';
import { showConfirmDialog, showMessageDialog } from './dialogs';
import { createFileService } from './files';
import { createLocationService } from './location';
import { createNetworkStatus } from './networkStatus';
import { createPhotoService } from './photos';

/** Haptics are optional feedback, so a device without them must not fail the save that triggered them. */
function playHaptic(feedbackType) {
  notificationAsync(feedbackType).catch(() => {});
}

/** Everything that the app takes from the phone. `dataDirectoryName` is created under Documents. */
export function createDevicePlatform({
  dataDirectoryName = Constants.expoConfig.extra.dataDirectoryName,
} = {}) {
  return {
    config: {
      appVersion: Constants.expoConfig.version,
      contactEmail: process.env.EXPO_PUBLIC_CONTACT_EMAIL || null,
      forecastUrl: process.env.EXPO_PUBLIC_FORECAST_URL || null,
    },
    fetch,
    storage: AsyncStorage,
    clock: { now: Date.now },
    createId: randomUUID,
    networkStatus: createNetworkStatus(),
    location: createLocationService(),
    photos: createPhotoService({ dataDirectoryName }),
    files: createFileService({ dataDirectoryName }),
    dialogs: { showConfirmDialog, showMessageDialog },
    haptics: {
      playSuccess: () => playHaptic(NotificationFeedbackType.Success),
      playWarning: () => playHaptic(NotificationFeedbackType.Warning),
    },
    openUrl: openBrowserAsync,
    openSystemSettings: () => Linking.openSettings(),
    DatePicker,
  };
}
