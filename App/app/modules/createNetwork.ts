import NetInfo, { NetInfoStateType } from '@react-native-community/netinfo';

import type { NetworkService } from '@app/services/network';
import { createEmitter } from '@app/services/subscription';

import sendRequest from './sendRequest';

export default function createNetwork(): NetworkService {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // The library's probe contacts Google. Configuring drops listeners, so it
  // comes first, and `isInternetReachable` means nothing afterwards.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ type }) => {
    const wasOnline = isOnline;
    // `isConnected` is false for an unknown kind too, as when Android launches.
    isOnline = type !== NetInfoStateType.none;
    if (isOnline !== wasOnline) changes.emit(isOnline);
  });

  return {
    isOnline: () => isOnline,
    onOnlineChange: changes.subscribe,
    async send(request) {
      // An app in the background can miss the news that the network is back.
      if (!isOnline) await NetInfo.refresh();
      if (!isOnline) throw new Error('The phone is offline');
      return sendRequest(request);
    },
  };
}
