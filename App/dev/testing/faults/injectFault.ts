import type { DeviceServices } from '@app/services';

export const FAULT_KINDS = [
  'call fails',
  'answer is lost',
  'app is killed',
] as const;

/** Strikes the call with this number, counted from the start of an action. */
export type Fault = { kind: (typeof FAULT_KINDS)[number]; call: number };

/** Only a call that leaves the phone can take effect and still report failure. */
function canLoseAnswer(callName: string) {
  return callName.startsWith('network.') || callName.startsWith('tag.');
}

/** Each fault that can strike an action that makes these calls. */
export function everyFault(callNames: string[]): Fault[] {
  return callNames.flatMap((name, call) =>
    FAULT_KINDS.filter(
      kind => kind !== 'answer is lost' || canLoseAnswer(name),
    ).map(kind => ({ kind, call })),
  );
}

export function createFaultInjector(killApp: () => void) {
  let fault: Fault | null = null;
  let calls: string[] = [];

  async function makeCall(name: string, call: () => Promise<unknown>) {
    const kind = fault?.call === calls.length ? fault.kind : null;
    calls.push(name);
    if (kind === null) return call();

    if (kind === 'app is killed') {
      await Promise.allSettled([call()]);
      killApp();
      return new Promise(() => {});
    }
    if (kind === 'answer is lost' && canLoseAnswer(name)) await call();
    throw new Error('Injected fault');
  }

  /** Subscriptions (`onTick`) and synchronous getters (`isOnline`) cannot fail. */
  function fallible(serviceName: string, service) {
    const wrapped = { ...service };
    for (const [name, member] of Object.entries(service)) {
      if (typeof member !== 'function' || /^(on|is)[A-Z]/.test(name)) continue;
      wrapped[name] = (...args) =>
        makeCall(`${serviceName}.${name}`, () => member(...args));
    }
    return wrapped;
  }

  return {
    wrap: (services: DeviceServices): DeviceServices => ({
      ...services,
      documents: fallible('documents', services.documents),
      files: fallible('files', services.files),
      network: fallible('network', services.network),
      recorder: fallible('recorder', services.recorder),
      secrets: fallible('secrets', services.secrets),
      storage: fallible('storage', services.storage),
      zip: fallible('zip', services.zip),
      nfc: {
        ...services.nfc,
        runSession: (texts, work) =>
          services.nfc.runSession(texts, async tag => {
            await makeCall('nfc.read', async () => tag);
            return work(fallible('tag', tag));
          }),
      },
    }),

    /** Runs the action under the fault, and resolves the names of the calls it made. */
    async injectFault(next: Fault | null, action: () => Promise<unknown>) {
      fault = next;
      calls = [];
      await action();
      fault = null;
      return [...calls];
    },
  };
}
