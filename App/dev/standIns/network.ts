import type { NetworkService } from '@app/services/network';

import { type Switches, watchSwitch } from './switches';

export type Server = NetworkService['send'];

export function createNetwork(
  server: Server,
  switches: Switches,
): NetworkService {
  const onOfflineChange = watchSwitch(switches, 'offline');

  function requireConnection(): void {
    if (switches.get().offline) throw new Error('The phone is offline');
  }

  return {
    isOnline: () => !switches.get().offline,
    onOnlineChange: listener => onOfflineChange(offline => listener(!offline)),
    async send(request) {
      requireConnection();
      const response = await server(request);
      // Going offline meanwhile loses the answer, though the server acted.
      requireConnection();
      return response;
    },
  };
}
