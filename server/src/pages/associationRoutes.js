import { z } from 'zod';
import { Problem } from '../http/problems.js';

const APPLICATION_ID = 'app.earmark';

function assertConfigured(value, variableName) {
  if (!value) {
    throw new Problem('not_found', `${variableName} is not configured`);
  }
}

function buildAppleAssociation({ iosTeamId }) {
  assertConfigured(iosTeamId, 'IOS_TEAM_ID');
  const appIDs = [`${iosTeamId}.${APPLICATION_ID}`];
  return { applinks: { details: [{ appIDs, components: [{ '/': '/s/*' }] }] } };
}

/** The intent filter of the Android app limits the links to the prefix /s/. */
function buildAssetLinks({ androidFingerprints }) {
  assertConfigured(androidFingerprints, 'ANDROID_CERT_FINGERPRINTS');
  return [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: androidFingerprints,
      },
    },
  ];
}

export const associationRoutes = [
  {
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'Get the association file for iOS Universal Links',
    access: 'public',
    response: z.looseObject({}),
    handler: ({ config }) => buildAppleAssociation(config),
  },
  {
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: 'Get the association file for Android App Links',
    access: 'public',
    response: z.array(z.looseObject({})),
    handler: ({ config }) => buildAssetLinks(config),
  },
];
