import FakeDatePicker from '../../test/fakes/FakeDatePicker';
import { createFakeDialogs } from '../../test/fakes/fakeDialogs';
import { createFakeLocation } from '../../test/fakes/fakeLocation';
import { SAMPLE_CURRENT_LOCATION } from '../sampleData/sampleSettings';
import { createBrowserFiles } from './browserFiles';
import { createBrowserPhotos } from './browserPhotos';

/** Replaces the device services that do nothing, or throw, in a browser. */
export function createBrowserSubstitutes() {
  const dialogs = createFakeDialogs();
  return {
    dialogs,
    DatePicker: FakeDatePicker,
    location: createFakeLocation(SAMPLE_CURRENT_LOCATION),
    photos: createBrowserPhotos(),
    files: createBrowserFiles(),
    openUrl: async (url) => dialogs.showMessageDialog({ title: 'A phone opens this address', message: url }),
    openSystemSettings: () =>
      dialogs.showMessageDialog({
        title: 'A phone opens its settings',
        message: 'Use the Sample data menu here.',
      }),
  };
}
