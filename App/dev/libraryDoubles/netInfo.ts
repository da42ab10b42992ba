import { DeviceEventEmitter, NativeModules } from 'react-native';

NativeModules.RNCNetInfo = {
  addListener() {},
  removeListeners() {},
  configure() {},
  getCurrentState: async () => ({ type: 'unknown', isConnected: null }),
};

/** Replaces only the native half of NetInfo, and reports from it. */
export default function reportConnection(isConnected: boolean | null): void {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', {
    type: 'wifi',
    isConnected,
  });
}
