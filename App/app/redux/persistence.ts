import { settingsSchema } from '@tapeko/data/settings';

import {
  selectIsAppReady,
  settingsNotStored,
  settingsStored,
} from '@app/features/app/slice';
import {
  backupStateLoaded,
  backupStateSchema,
} from '@app/features/backup/slice';
import {
  placesStateLoaded,
  placesStateSchema,
} from '@app/features/places/slice';
import { settingsChanged } from '@app/features/settings/slice';
import type { Services } from '@app/services';

import type { AppStartListening, AppThunk } from './store';

/** Small slices that are stored whole. Memos and drafts have a key each instead. */
const PERSISTED_SLICES = [
  {
    name: 'settings',
    database: 'storage',
    loaded: (stored: unknown) => settingsChanged(settingsSchema.parse(stored)),
  },
  {
    name: 'backup',
    database: 'storage',
    loaded: (stored: unknown) =>
      backupStateLoaded(backupStateSchema.parse(stored)),
  },
  {
    name: 'places',
    database: 'cache',
    loaded: (stored: unknown) =>
      placesStateLoaded(placesStateSchema.parse(stored)),
  },
] as const;

/** Version 1.0 set the format: a JSON object whose values are JSON texts themselves. */
function serialize(slice: object): string {
  const fields = Object.entries(slice).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);
  return JSON.stringify(Object.fromEntries(fields));
}

function deserialize(text: string): unknown {
  const fields = Object.entries<string>(JSON.parse(text));
  return Object.fromEntries(
    fields.map(([key, value]) => [key, JSON.parse(value)]),
  );
}

export function loadPersistedSlices(): AppThunk {
  return async (dispatch, _getState, services) => {
    for (const { name, database, loaded } of PERSISTED_SLICES) {
      try {
        const text = await services[database].get(`persist:${name}`);
        dispatch(loaded(deserialize(text ?? '{}')));
      } catch (error) {
        // The slice keeps its initial state, and is written only once it changes.
        services
          .logger('persistence')
          .error(`The ${name} slice is unreadable`, error);
      }
    }
  };
}

/** The stored visits may hold a text that has changed since, which must not return at launch. */
async function removeStoredVisits({ cache, logger }: Services): Promise<void> {
  try {
    await cache.remove(['persist:places']);
  } catch (error) {
    // Nothing more can be done, and a saved copy says its date.
    logger('persistence').error('The old visits were not removed', error);
  }
}

export function addPersistenceListeners(
  startListening: AppStartListening,
): void {
  for (const { name, database } of PERSISTED_SLICES) {
    startListening({
      predicate: (_action, state, previous) =>
        selectIsAppReady(state) && state[name] !== previous[name],
      async effect(_action, { dispatch, getState, extra: services }) {
        const { i18n, logger, speaker } = services;
        const text = serialize(getState()[name]);
        try {
          await services[database].set({ [`persist:${name}`]: text });
          if (name === 'settings') dispatch(settingsStored());
        } catch (error) {
          logger('persistence').error(
            `The ${name} slice was not stored`,
            error,
          );
          if (name === 'places') await removeStoredVisits(services);
          // The other slices hold nothing that the user chose.
          if (name !== 'settings') return;
          dispatch(settingsNotStored());
          speaker.announceError(i18n.t('errors.notStored'));
        }
      },
    });
  }
}
