import { Router } from 'express';

import { linkPath } from '@tapeko/data/links';

import type { Context } from '../context';
import type { Settings } from '../settings';

function appleAssociation({ APPLE_TEAM_ID, APP_IDS }: Settings): object {
  const appIDs = APP_IDS.map(id => `${APPLE_TEAM_ID}.${id}`);
  const tagPaths = (['memo', 'share', 'place'] as const).map(
    kind => `/${linkPath({ kind, id: '*' })}`,
  );
  const components = [...tagPaths, '/f/*'].map(path => ({ '/': path }));
  const details = APPLE_TEAM_ID ? [{ appIDs, components }] : [];
  return { applinks: { details } };
}

function androidAssociation({
  ANDROID_CERT_SHA256,
  APP_IDS,
}: Settings): object {
  if (!ANDROID_CERT_SHA256) return [];
  return APP_IDS.map(id => ({
    relation: ['delegate_permission/common.handle_all_urls'],
    target: {
      namespace: 'android_app',
      package_name: id,
      sha256_cert_fingerprints: ANDROID_CERT_SHA256,
    },
  }));
}

/** Serves the files that let links open the app, and the pages for people without it. */
export function linkRoutes(context: Context): Router {
  const { settings, sendPage } = context;
  const router = Router();

  router.get(
    '/.well-known/apple-app-site-association',
    (_request, response) => {
      response.json(appleAssociation(settings));
    },
  );

  router.get('/.well-known/assetlinks.json', (_request, response) => {
    response.json(androidAssociation(settings));
  });

  router.get('/m/:token', (_request, response) => {
    sendPage(response, { template: 'notice', notice: 'memoTag' });
  });

  // This page looks nothing up and has no script, so it can neither use the
  // invitation up nor read the family's key in the fragment.
  router.get('/f/:invitation', (_request, response) => {
    sendPage(response, { template: 'invitation' });
  });

  return router;
}
