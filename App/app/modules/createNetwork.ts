import NetInfo from '@react-native-community/netinfo';

import type { NetworkService } from '@app/services/network';
import { createEmitter } from '@app/services/subscription';

import sendRequest from './sendRequest';

export default function createNetwork(): NetworkService {
  const changes = createEmitter<boolean>();
  let isOnline = true;

  // The library's probe contacts Google. Configuring drops listeners, so it
  // comes first, and `isInternetReachable` means nothing afterwards.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) changes.emit(isOnline);
  });

  return {
    isOnline: () => isOnline,
    onOnlineChange: changes.subscribe,
    send: sendRequest,
  };
}
