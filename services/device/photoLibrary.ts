import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform } from 'react-native';

import type { PhotoLibrary } from '../Services';

/** From Android 11, adding through MediaStore needs no permission, and a request would ask for all files. */
const FIRST_PERMISSIONLESS_API_LEVEL = 30;
const IS_WRITE_ONLY = true;

async function requestAddPermission(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= FIRST_PERMISSIONLESS_API_LEVEL) return true;
  return (await requestPermissionsAsync(IS_WRITE_ONLY, [])).granted;
}

export const photoLibrary: PhotoLibrary = {
  async savePhoto(uri) {
    if (!(await requestAddPermission())) return 'permissionDenied';
    await Asset.create(uri);
    return 'saved';
  },
};
