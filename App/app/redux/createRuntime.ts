import { createListenerMiddleware } from '@reduxjs/toolkit';

import { appReady, appStarted, dayChanged } from '@app/features/app/slice';
import watchDay from '@app/features/app/watchDay';
import watchDevice from '@app/features/app/watchDevice';
import { addReplayListener } from '@app/features/family/freshness';
import { loadFamily } from '@app/features/family/pull';
import { addFamilySyncListener } from '@app/features/family/sync';
import { eraseExpiredMemos } from '@app/features/memos/deleteMemo';
import { loadLibrary, nameUntitledMemos } from '@app/features/memos/library';
import addPlacesListeners from '@app/features/places/listeners';
import watchPlan from '@app/features/plans/watchPlan';
import {
  addScanListeners,
  openLaunchTag,
  watchTags,
} from '@app/features/scan/watchTags';
import addSettingsListeners from '@app/features/settings/listeners';
import { addOutboxListeners } from '@app/features/sharing/outbox';
import createScanTracker from '@app/features/tags/createScanTracker';
import watchNfc from '@app/features/tags/watchNfc';
import reportUsage from '@app/features/usage/reportUsage';
import { countUsage } from '@app/features/usage/slice';
import { getDeviceToken } from '@app/api/device';
import { createI18n, systemLanguage } from '@app/i18n/createI18n';
import { createSpeaker } from '@app/sound/createSpeaker';
import { removeAllTempFolders } from '@app/utils/tempFolders';
import type { Router } from '@app/routes';
import type { DeviceServices, Services } from '@app/services';
import {
  combineUnsubscribes,
  type Unsubscribe,
} from '@app/services/subscription';

import { addPersistenceListeners, loadPersistedSlices } from './persistence';
import {
  type AppDispatch,
  type AppStore,
  type AppThunk,
  createStore,
  type RootState,
} from './store';

/** The whole app without its screens. `start` begins the background work. */
export type Runtime = {
  store: AppStore;
  services: Services;
  start(): Unsubscribe;
};

function launch(): AppThunk {
  return async (dispatch, _getState, services) => {
    void removeAllTempFolders(services);
    await dispatch(openLaunchTag());
    await dispatch(loadPersistedSlices());
    dispatch(appReady());
    dispatch(countUsage('app_opened'));

    try {
      await dispatch(loadLibrary());
      await dispatch(loadFamily());
      await dispatch(nameUntitledMemos());
      await dispatch(eraseExpiredMemos());
      await getDeviceToken(services);
    } catch (error) {
      // My tags shows a library that failed to load. The rest is tried again later.
      services.logger('launch').warn('A start-up task failed', error);
    }
  };
}

export default function createRuntime(
  device: DeviceServices,
  router: Router,
): Runtime {
  const services: Services = {
    ...device,
    i18n: createI18n(systemLanguage(device.locale.preferredLanguages())),
    router,
    scans: createScanTracker(),
    speaker: createSpeaker(device),
  };
  const listeners = createListenerMiddleware<RootState, AppDispatch, Services>({
    extra: services,
    onError: error => device.logger('store').error('A listener failed', error),
  });
  const store = createStore(services, listeners.middleware);
  let hasLaunched = false;

  function start(): Unsubscribe {
    addPersistenceListeners(listeners.startListening);
    addSettingsListeners(listeners.startListening);
    addScanListeners(listeners.startListening);
    addFamilySyncListener(listeners.startListening);
    addReplayListener(listeners.startListening);
    addOutboxListeners(listeners.startListening);
    addPlacesListeners(listeners.startListening);
    listeners.startListening({
      actionCreator: dayChanged,
      effect: (_action, { dispatch }) => dispatch(eraseExpiredMemos()),
    });
    const stop = combineUnsubscribes(
      listeners.clearListeners,
      store.dispatch(watchDay()),
      store.dispatch(watchDevice()),
      store.dispatch(watchNfc()),
      store.dispatch(watchPlan()),
      store.dispatch(watchTags()),
      store.dispatch(reportUsage()),
      services.speaker.silence,
    );
    store.dispatch(appStarted());

    // StrictMode and a new Android activity, which a tag may have opened, start the app again.
    void store.dispatch(hasLaunched ? openLaunchTag() : launch());
    hasLaunched = true;
    return stop;
  }

  return { store, services, start };
}
