import { createTestServices } from '../fakes/createTestServices';
import phone from '../samples/v1/phone.json';

export const SAMPLE_USER_ID = JSON.parse(phone.storage.device).state.lastUserId;
export const SAMPLE_USER_PATH = `users/${SAMPLE_USER_ID}`;
/** The day on which the sample was written. */
export const SAMPLE_TIME = Date.parse('2027-01-18T12:00:00Z');

/** Returns offline services that hold the storage entries and files of a version 1 phone. */
export function createSampleServices() {
  const services = createTestServices(SAMPLE_USER_ID);
  services.storage.entries = new Map(Object.entries(phone.storage));
  services.files.contents = new Map(Object.entries(phone.files));
  services.connectivity.setOnline(false);
  return services;
}

/** Returns the `state` that the sample holds under `path`, relative to the user's path. */
export function getSampleState(path) {
  return JSON.parse(phone.storage[`${SAMPLE_USER_PATH}/${path}`]).state;
}
