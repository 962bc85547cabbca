import AsyncStorage from '@react-native-async-storage/async-storage';

import { homeWidget } from '@/widgets/homeWidget';

import type { DeviceServices } from '../Services';
import { appStore } from './appStore';
import { backgroundTask } from './backgroundTask';
import { cartoonRenderer } from './deferredSkia';
import { dictation } from './dictation';
import { draftingModel } from './draftingModel';
import { excludeFilesFromBackup } from './excludeFilesFromBackup';
import { filePicker } from './filePicker';
import { fileSharing } from './fileSharing';
import { fileStore } from './fileStore';
import { getDeviceLocale } from './getDeviceLocale';
import { linkSource } from './linkSource';
import { locationSource } from './locationSource';
import { nativeViews } from './nativeViews';
import { notifications } from './notifications';
import { photoLibrary } from './photoLibrary';
import { photoPicker } from './photoPicker';
import { shareSource } from './shareSource';
import { speech } from './speech';
import { textSharing } from './textSharing';
import { viewCapture } from './viewCapture';

export function createDeviceServices(): DeviceServices {
  excludeFilesFromBackup().catch((error: unknown) =>
    console.warn('Excluding files from backups failed', error),
  );
  return {
    backgroundTask,
    cartoonRenderer,
    drafting: draftingModel,
    dictation,
    files: fileStore,
    filePicker,
    fileSharing,
    getDeviceLocale,
    homeWidget,
    links: linkSource,
    notifications,
    location: locationSource,
    photoLibrary,
    photoPicker,
    shares: shareSource,
    speech,
    storage: AsyncStorage,
    appStore,
    textSharing,
    viewCapture,
    views: nativeViews,
  };
}
