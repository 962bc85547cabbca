import path from 'node:path';

import { DEFAULT_PORT_BASE, PORT_OFFSETS, type ServiceName } from './ports';

export const LOOPBACK_HOST = '127.0.0.1';

export function getPort(service: ServiceName): number {
  return Number(process.env.PORT_BASE ?? DEFAULT_PORT_BASE) + PORT_OFFSETS[service];
}

export function getAddress(service: ServiceName): string {
  return `${LOOPBACK_HOST}:${getPort(service)}`;
}

/** The origin of the pages and the media. `npm run dev -- --lan` sets `DEV_SERVER_ADDRESS`. */
export function getDevServerOrigin(): string {
  return `http://${process.env.DEV_SERVER_ADDRESS ?? getAddress('devServer')}`;
}

/** npm sets `npm_config_local_prefix` to the repository root; the Functions emulator inherits it. */
export function getMediaDirectory(): string {
  const rootDirectory = process.env.npm_config_local_prefix ?? process.cwd();
  return path.join(rootDirectory, '.dev-data', `media-${getPort('devServer')}`);
}

export function getMailDirectory(): string {
  return path.join(getMediaDirectory(), '..', `mails-${getPort('smtp')}`);
}

/** Points the Admin SDK at the emulators, and keeps it from contacting a cloud metadata address. */
export function applyLocalEnvironment(): void {
  Object.assign(process.env, {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: getAddress('metadata'),
    GCE_METADATA_IP: getAddress('metadata'),
    FIRESTORE_EMULATOR_HOST: getAddress('firestore'),
    FIREBASE_AUTH_EMULATOR_HOST: getAddress('auth'),
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Metro cannot serve the lazy bundle of an `import()` that lies outside a dev entry's directory.
    EXPO_NO_METRO_LAZY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
  });
}
