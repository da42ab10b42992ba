import type { DeviceServices } from '@app/services';

export const FAULT_KINDS = [
  'call fails',
  'answer is lost',
  'app is killed',
] as const;

/** Strikes the call with this number, counted from the start of an action. */
export type Fault = { kind: (typeof FAULT_KINDS)[number]; step: number };

const FALLIBLE = [
  'documents',
  'files',
  'recorder',
  'secrets',
  'shareSheet',
  'storage',
  'zip',
] as const;

export function createFaultInjector(kill: () => void) {
  let fault: Fault | null = null;
  let steps = 0;

  /** Only a call that leaves the phone can take effect and still report failure. */
  async function step(call: () => Promise<unknown>, leavesPhone: boolean) {
    const kind = fault?.step === steps++ ? fault.kind : null;
    if (kind === null) return call();

    if (kind === 'app is killed') {
      await call().catch(() => {});
      kill();
      return new Promise(() => {});
    }
    if (kind === 'answer is lost' && leavesPhone) await call();
    throw new Error('Injected fault');
  }

  function fallible(service: object, leavesPhone = false) {
    const members = Object.entries(service).map(([name, member]) => {
      const isCall =
        typeof member === 'function' && !/^(on|is)[A-Z]/.test(name);
      return [
        name,
        isCall ? (...args) => step(() => member(...args), leavesPhone) : member,
      ];
    });
    return Object.fromEntries(members);
  }

  return {
    arm(next: Fault | null) {
      fault = next;
      steps = 0;
    },
    stepsTaken: () => steps,
    wrap: (services: DeviceServices): DeviceServices => ({
      ...services,
      ...Object.fromEntries(
        FALLIBLE.map(name => [name, fallible(services[name])]),
      ),
      network: fallible(services.network, true),
      nfc: {
        ...services.nfc,
        runSession: (texts, work) =>
          services.nfc.runSession(texts, held =>
            step(async () => held, false).then(() =>
              work(fallible(held, true)),
            ),
          ),
      },
    }),
  };
}
