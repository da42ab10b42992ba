import { sightingOfTag, sightingOfUrl } from '@app/features/tags/sighting';
import type { AppStore, AppThunk } from '@app/hooks/store';
import type { Tools } from '@app/hooks/useTools';
import { together, type Unsubscribe } from '@app/services/subscription';

import { receiveSighting } from './scanTag';

export function listenForTags(
  { dispatch }: AppStore,
  { links, nfc }: Tools,
): Unsubscribe {
  return together(
    nfc.onTag(tag => dispatch(receiveSighting(sightingOfTag(tag)))),
    links.onUrl(url => dispatch(receiveSighting(sightingOfUrl(url)))),
  );
}

/** Opens the tag or link that launched the app. Android reports a tag as both. */
export function openLaunchTag(): AppThunk {
  return async (dispatch, _getState, { links, nfc }) => {
    const [tag, url] = await Promise.all([
      nfc.takeLaunchTag().catch(() => null),
      links.takeLaunchUrl().catch(() => null),
    ]);
    void nfc.start();
    if (tag) await dispatch(receiveSighting(sightingOfTag(tag)));
    else if (url) await dispatch(receiveSighting(sightingOfUrl(url)));
  };
}
