import AsyncStorage from '@react-native-async-storage/async-storage';

import type { DeviceServices } from '../Services';
import { createConnectivity } from './createConnectivity';
import { dictation } from './dictation';
import { fileSharing } from './fileSharing';
import { fileStore } from './fileStore';
import { linkSource } from './linkSource';
import { locationSource } from './locationSource';
import { nativeViews } from './nativeViews';
import { photoPicker } from './photoPicker';
import { speech } from './speech';
import { storeReview } from './storeReview';
import { textSharing } from './textSharing';
import { viewCapture } from './viewCapture';

export function createDeviceServices(): DeviceServices {
  return {
    connectivity: createConnectivity(),
    dictation,
    files: fileStore,
    fileSharing,
    links: linkSource,
    location: locationSource,
    photoPicker,
    speech,
    storage: AsyncStorage,
    storeReview,
    textSharing,
    viewCapture,
    views: nativeViews,
  };
}
