import { REGION } from '@inkfold/core/region';
import { onRequest } from 'firebase-functions/https';

import type { FunctionServices } from '../services/FunctionServices';
import { serveLinks } from './serveLinks';

export function createLinkFunctions(services: FunctionServices) {
  return {
    // Firebase Hosting rewrites every path to this function; see firebase.json.
    serveLinks: onRequest({ region: REGION }, (request, response) =>
      serveLinks(services.getLinkSettings(), request, response),
    ),
  };
}
