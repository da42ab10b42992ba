import pLimit from 'p-limit';

import type { AppStore, AppThunk } from '@app/redux/store';
import { clearWorkFolders } from '@app/features/backup/workFolders';
import { eraseLongDeleted } from '@app/features/memos/deleteMemo';
import watchPlan from '@app/features/plans/watchPlan';
import loadLibrary from '@app/features/recording/loadLibrary';
import { listenForTags, openLaunchTag } from '@app/features/scan/listenForTags';
import applySettings from '@app/features/settings/applySettings';
import { settingsLoaded } from '@app/features/settings/slice';
import runShareQueue from '@app/features/sharing/runShareQueue';
import watchNfc from '@app/features/tags/watchNfc';
import reportUsage from '@app/features/usage/reportUsage';
import { countUsage } from '@app/features/usage/slice';
import { createApi } from '@app/api/createApi';
import { createI18n, systemLanguage } from '@app/i18n/createI18n';
import { createSpeaker } from '@app/sound/speaker';
import type { Router } from '@app/routes';
import type { Services } from '@app/services';
import type { DeviceServices } from '@app/services';
import {
  combineUnsubscribes,
  type Unsubscribe,
} from '@app/services/subscription';

import createStore from './store';

/** The whole app but for its screens. */
export type Runtime = {
  store: AppStore;
  services: Services;
  start(): Unsubscribe;
};

/** Android takes no audio focus, so a memo would play on over a call. */
function pauseInBackground(
  _store: AppStore,
  { lifecycle, speaker }: Services,
): Unsubscribe {
  return lifecycle.onChange(appState => {
    if (appState !== 'background') return;
    // Stopping also keeps an answer that is still on its way from sounding.
    if (speaker.getSound()) speaker.pause();
    else speaker.stop();
  });
}

const BACKGROUND_WORK = [
  applySettings,
  listenForTags,
  pauseInBackground,
  reportUsage,
  runShareQueue,
  watchNfc,
  watchPlan,
];

function launch(): AppThunk {
  return async (dispatch, _getState, { api, files }) => {
    dispatch(settingsLoaded());
    await dispatch(openLaunchTag());
    dispatch(countUsage('app_opened'));
    // Home reports a library that failed to load. The rest is tried again later.
    await Promise.allSettled([
      dispatch(loadLibrary()).then(() => dispatch(eraseLongDeleted())),
      clearWorkFolders(files),
      api.registerDevice(),
    ]);
  };
}

export default function createRuntime(
  device: DeviceServices,
  router: Router,
): Runtime {
  const services: Services = {
    ...device,
    router,
    api: createApi(device),
    i18n: createI18n(systemLanguage(device.locale.preferredLanguages())),
    speaker: createSpeaker(device),
    queues: { memos: pLimit(1), microphone: pLimit(1), venues: pLimit(1) },
  };
  const { store, rehydrated } = createStore(services);

  function start(): Unsubscribe {
    const stop = combineUnsubscribes(
      ...BACKGROUND_WORK.map(work => work(store, services)),
    );
    void rehydrated.then(() => store.dispatch(launch()));
    return combineUnsubscribes(stop, services.speaker.silence);
  }

  return { store, services, start };
}
