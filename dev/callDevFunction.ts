import { REGION } from '@inkfold/core/appIdentity';

import { getAddress } from './environment';
import { DEV_PROJECT_ID } from './ports';

export function getFunctionUrl(name: string): string {
  return `http://${getAddress('functions')}/${DEV_PROJECT_ID}/${REGION}/${name}`;
}

/** Calls one of the HTTP functions that dev/functions adds. */
export async function callDevFunction(name: 'runScheduler' | 'listSentPushes'): Promise<Response> {
  const response = await fetch(getFunctionUrl(name));
  if (!response.ok) throw new Error(`${name} responded with status ${response.status}`);
  return response;
}
