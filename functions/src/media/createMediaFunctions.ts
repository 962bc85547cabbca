import { REGION } from '@inkfold/core/appIdentity';
import {
  getMediaUrlsContract,
  submitCartoonContract,
  uploadPhotoContract,
} from '@inkfold/core/contracts/media';
import { onSchedule } from 'firebase-functions/scheduler';

import type { FunctionServices } from '../services/FunctionServices';
import { createCallable } from '../shared/createCallable';
import { cleanUpPhotos } from './cleanUpPhotos';
import { getMediaUrls } from './getMediaUrls';
import { submitCartoon } from './submitCartoon';
import { UPLOAD_OPTIONS, uploadPhoto } from './uploadPhoto';

export function createMediaFunctions(services: FunctionServices) {
  return {
    uploadPhoto: createCallable(
      uploadPhotoContract,
      (call) => uploadPhoto(services, call),
      UPLOAD_OPTIONS,
    ),
    getMediaUrls: createCallable(getMediaUrlsContract, (call) => getMediaUrls(services, call), {
      memory: '512MiB',
      concurrency: 40,
      timeoutSeconds: 60,
    }),
    submitCartoon: createCallable(submitCartoonContract, (call) => submitCartoon(services, call)),
    cleanUpPhotos: onSchedule(
      { region: REGION, schedule: 'every 1 hours', memory: '512MiB', timeoutSeconds: 1800 },
      () => cleanUpPhotos(services),
    ),
  };
}
