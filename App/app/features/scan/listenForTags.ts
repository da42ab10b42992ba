import type { AppStore, AppThunk } from '@app/redux/store';
import { sightingOfTag, sightingOfUrl } from '@app/features/tags/sighting';
import { launchEnded, selectEarlySighting } from '@app/features/tags/slice';
import type { Services } from '@app/services';
import {
  combineUnsubscribes,
  type Unsubscribe,
} from '@app/services/subscription';

import { receiveSighting } from './scanTag';

export function listenForTags(
  { dispatch }: AppStore,
  { links, nfc }: Services,
): Unsubscribe {
  return combineUnsubscribes(
    nfc.onTag(tag => dispatch(receiveSighting(sightingOfTag(tag)))),
    links.onUrl(url => dispatch(receiveSighting(sightingOfUrl(url)))),
  );
}

/**
 * Opens the tag or link that launched the app, or a newer one that has arrived
 * since. Android reports a launching tag as both a tag and a link.
 */
export function openLaunchTag(): AppThunk {
  return async (dispatch, getState, { links, nfc }) => {
    const [tag, url] = await Promise.all([
      nfc.takeLaunchTag().catch(() => null),
      links.takeLaunchUrl().catch(() => null),
    ]);
    void nfc.start();
    dispatch(launchEnded());

    const newer = selectEarlySighting(getState());
    if (newer) await dispatch(receiveSighting(newer));
    else if (tag) await dispatch(receiveSighting(sightingOfTag(tag)));
    else if (url) await dispatch(receiveSighting(sightingOfUrl(url)));
  };
}
