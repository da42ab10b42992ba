import type { ShareJob } from '@tapeko/data/memos/shareJobs';

import type { AppStore, RootState } from '@app/redux/store';
import type { Services } from '@app/services';
import {
  combineUnsubscribes,
  type Unsubscribe,
} from '@app/services/subscription';

import { doShareJob, giveUpIfHopeless } from './shareJobs';
import { selectRevocations, selectTransfers } from './slice';

const FIRST_PAUSE_MS = 2000;
const LONGEST_PAUSE_MS = 5 * 60 * 1000;

function nameOf({ kind, key }: ShareJob): string {
  return `${kind} ${key}`;
}

/** Does the selected jobs one at a time. One that fails waits, and the rest go on. */
function runJobs(
  selectJobs: (state: RootState) => ShareJob[],
  store: AppStore,
  { lifecycle, network }: Services,
): Unsubscribe {
  const triesByJob = new Map<string, number>();
  const pausedJobs = new Map<string, ReturnType<typeof setTimeout>>();
  let isWorking = false;
  let isStopped = false;

  function nextJob(): ShareJob | undefined {
    if (isStopped || !network.isOnline()) return undefined;
    return selectJobs(store.getState()).find(
      job => !pausedJobs.has(nameOf(job)),
    );
  }

  function pause(name: string, tries: number): void {
    const pauseMs = Math.min(
      FIRST_PAUSE_MS * 2 ** (tries - 1),
      LONGEST_PAUSE_MS,
    );
    triesByJob.set(name, tries);
    pausedJobs.set(
      name,
      setTimeout(() => {
        pausedJobs.delete(name);
        void work();
      }, pauseMs),
    );
  }

  async function attempt(job: ShareJob): Promise<void> {
    const name = nameOf(job);
    try {
      await store.dispatch(doShareJob(job));
    } catch (error) {
      // Time offline uses no try.
      if (isStopped || !network.isOnline()) return;
      const tries = (triesByJob.get(name) ?? 0) + 1;
      const gaveUp = await store
        .dispatch(giveUpIfHopeless(job, error, tries))
        .catch(() => false);
      if (!gaveUp) return pause(name, tries);
    }
    triesByJob.delete(name);
  }

  async function work(): Promise<void> {
    if (isWorking) return;
    isWorking = true;
    for (let job = nextJob(); job; job = nextJob()) await attempt(job);
    isWorking = false;
  }

  function endPauses(): void {
    pausedJobs.forEach(timer => clearTimeout(timer));
    pausedJobs.clear();
    void work();
  }

  return combineUnsubscribes(
    store.subscribe(work),
    network.onOnlineChange(endPauses),
    lifecycle.onChange(appState => appState === 'active' && endPauses()),
    () => {
      isStopped = true;
      endPauses();
    },
  );
}

/**
 * The one owner of uploads, updates and revocations. A recording can take
 * minutes to send, so revocations do not wait in line with the others.
 */
export default function runShareQueue(
  store: AppStore,
  services: Services,
): Unsubscribe {
  return combineUnsubscribes(
    runJobs(selectRevocations, store, services),
    runJobs(selectTransfers, store, services),
  );
}
