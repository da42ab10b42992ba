import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import type { NetworkService } from '@app/services/network';
import { createEmitter } from '@app/services/subscription';

import sendRequest from './sendRequest';

export default function createNetwork(): NetworkService {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // Turn off the library's reachability check, which contacts Google. This must
  // come first, because `configure` removes all listeners.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ type }) => {
    const wasOnline = isOnline;
    // `isConnected` would also be false while the type is unknown, as at launch on Android.
    isOnline = type !== NetInfoStateType.none;
    if (isOnline !== wasOnline) changes.emit(isOnline);
  });

  return {
    isOnline: () => isOnline,
    onOnlineChange: changes.subscribe,
    async send(request) {
      // An app in the background can miss the event that the network is back.
      if (!isOnline) await NetInfo.refresh();
      if (!isOnline) throw new Error('The phone is offline');
      return sendRequest(request);
    },
  };
}
