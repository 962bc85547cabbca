import { randomUUID } from 'node:crypto';

import { uploadPhotoContract } from '@inkfold/core/contracts/media';
import sharp from 'sharp';

import { createTestPost } from './documents';

/** Returns a sharp pipeline of one colour. */
export function createTestImage(width = 80, height = 60, background = '#3366aa') {
  return sharp({ create: { width, height, channels: 4, background } });
}

/** Uploads a small JPEG and returns its `Photo`. */
export async function uploadTestPhoto(backend, userId, circleId, postId, fields = {}) {
  const base64 = (await createTestImage().jpeg().toBuffer()).toString('base64');
  return backend.call(uploadPhotoContract, userId, {
    circleId,
    postId,
    key: randomUUID(),
    base64,
    ...fields,
  });
}

/** Writes a submitted story with one uploaded photo, and returns its id. */
export async function createPostWithPhoto(backend, circleId, authorId, fields = {}) {
  const id = randomUUID();
  const { key } = await uploadTestPhoto(backend, authorId, circleId, id);
  return createTestPost(backend, circleId, authorId, { id, photoKeys: [key], ...fields });
}
