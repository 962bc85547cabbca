import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '@/services/Services';

import { browserConnectivity } from './adapters/browserConnectivity';
import { browserDictation } from './adapters/browserDictation';
import { browserFileStore } from './adapters/browserFileStore';
import { browserLinkSource } from './adapters/browserLinkSource';
import { browserPhotoPicker } from './adapters/browserPhotoPicker';
import { browserViews } from './adapters/browserViews';
import { recordDeviceCall } from './recordDeviceCall';

export function createPreviewServices(): DeviceServices {
  return {
    connectivity: browserConnectivity,
    dictation: browserDictation,
    files: browserFileStore,
    links: browserLinkSource,
    photoPicker: browserPhotoPicker,
    storage: AsyncStorage,
    textSharing: {
      shareText: async (subject, message) => recordDeviceCall('shareText', { subject, message }),
    },
    views: browserViews,
  };
}
