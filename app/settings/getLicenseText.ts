import { once } from 'es-toolkit/function/once';
import { inflateSync, strFromU8 } from 'fflate';
import { z } from 'zod/v4';

import licenses from '@/constants/generated/licenses.json';
import { decodeBase64 } from '@/state/reader/decodeBase64';

const getTexts = once(() => {
  const json = strFromU8(inflateSync(decodeBase64(licenses.deflatedTexts)));
  return z.array(z.string()).parse(JSON.parse(json));
});

/** Returns the licence text of a package in `licenses.json`. The first call inflates all texts. */
export function getLicenseText(textIndex: number): string {
  return getTexts()[textIndex] ?? '';
}
