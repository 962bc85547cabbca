import { APP_ID } from '@inkfold/core/appIdentity';

import type { LinkSettings } from '../services/FunctionServices';

/** Makes iOS open `/join/*` links in the app. */
export function createAppleAppSiteAssociation({ appleTeamId }: LinkSettings): object {
  return {
    applinks: {
      details: [{ appIDs: [`${appleTeamId}.${APP_ID}`], components: [{ '/': '/join/*' }] }],
    },
  };
}

/** Lets Android verify the app's intent filter for this host. */
export function createAssetLinks({ androidCertificateFingerprints }: LinkSettings): object {
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APP_ID,
        sha256_cert_fingerprints: androidCertificateFingerprints,
      },
    },
  ];
}
