import pLimit, { type Limit } from 'p-limit';

import type { Services } from '@app/services';

type Lock = <Result>(
  services: Services,
  task: () => Promise<Result>,
) => Promise<Result>;

/**
 * Returns a mutex for a module to keep private. A task must not wait for its own
 * lock. Tests run several phones in one process, so each phone queues apart.
 */
export default function createLock(): Lock {
  const queues = new WeakMap<Services, Limit>();

  return (services, task) => {
    const queue = queues.get(services) ?? pLimit(1);
    queues.set(services, queue);
    return queue(task);
  };
}
