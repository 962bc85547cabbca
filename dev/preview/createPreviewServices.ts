import AsyncStorage from '@react-native-async-storage/async-storage';

import { getDeviceLocale } from '@/services/device/getDeviceLocale';
import { viewCapture } from '@/services/device/viewCapture';
import type { DeviceServices } from '@/services/Services';

import { browserCartoonRenderer } from './adapters/browserCartoonRenderer';
import { browserDictation } from './adapters/browserDictation';
import { browserDraftingModel } from './adapters/browserDraftingModel';
import { browserFilePicker } from './adapters/browserFilePicker';
import { browserFileSharing } from './adapters/browserFileSharing';
import { browserFileStore } from './adapters/browserFileStore';
import { browserLinkSource } from './adapters/browserLinkSource';
import { browserLocationSource } from './adapters/browserLocationSource';
import { browserNotifications } from './adapters/browserNotifications';
import { browserPhotoPicker } from './adapters/browserPhotoPicker';
import { browserShareSource } from './adapters/browserShareSource';
import { browserViews } from './adapters/browserViews';
import { silentSpeech } from './adapters/silentSpeech';
import { recordDeviceCall } from './recordDeviceCall';

export function createPreviewServices(): DeviceServices {
  return {
    backgroundTask: { setHandler() {}, setEnabled: async () => {} },
    cartoonRenderer: browserCartoonRenderer,
    drafting: browserDraftingModel,
    dictation: browserDictation,
    files: browserFileStore,
    filePicker: browserFilePicker,
    fileSharing: browserFileSharing,
    getDeviceLocale,
    homeWidget: {
      initialize() {},
      setContent: async ({ photoBase64, ...content }) =>
        recordDeviceCall('setWidgetContent', { ...content, hasPhoto: photoBase64 !== '' }),
    },
    links: browserLinkSource,
    notifications: browserNotifications,
    location: browserLocationSource,
    photoLibrary: {
      async savePhoto(uri) {
        recordDeviceCall('savePhoto', { uri });
        return 'saved';
      },
    },
    photoPicker: browserPhotoPicker,
    shares: browserShareSource,
    speech: silentSpeech,
    storage: AsyncStorage,
    appStore: {
      openListing: async () => recordDeviceCall('openListing'),
      requestReview: async () => recordDeviceCall('requestReview'),
    },
    textSharing: {
      shareText: async (subject, message) => recordDeviceCall('shareText', { subject, message }),
    },
    viewCapture,
    views: browserViews,
  };
}
