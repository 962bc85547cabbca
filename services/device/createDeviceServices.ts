import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '../Services';
import { createConnectivity } from './createConnectivity';
import { dictation } from './dictation';
import { fileStore } from './fileStore';
import { linkSource } from './linkSource';
import { nativeViews } from './nativeViews';
import { photoPicker } from './photoPicker';
import { textSharing } from './textSharing';

export function createDeviceServices(): DeviceServices {
  return {
    connectivity: createConnectivity(),
    dictation,
    files: fileStore,
    links: linkSource,
    photoPicker,
    storage: AsyncStorage,
    textSharing,
    views: nativeViews,
  };
}
