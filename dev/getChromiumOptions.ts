import { LOOPBACK_HOST } from './environment';
import { findChromium } from './findChromium';

/** Returns Playwright launch options for a Chromium that resolves no host but the loopback one. */
export function getChromiumOptions(): { executablePath: string; args: string[] } {
  return {
    executablePath: findChromium(),
    args: [`--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`, '--disable-gpu'],
  };
}
