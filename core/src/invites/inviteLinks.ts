import { URL_SCHEME } from '../appIdentity';

/** Returns the universal link, which opens the app if it is installed and the landing page if not. */
export function getInviteLink(origin: string, code: string): string {
  return `${origin}/join/${code}`;
}

/** Returns the custom-scheme link, which works only where the app is installed. */
export function getInviteAppLink(code: string): string {
  return `${URL_SCHEME}://join/${code}`;
}
