import { DeviceEventEmitter, NativeModules } from 'react-native';

function stateOf(type: string): { type: string; isConnected: boolean } {
  return { type, isConnected: type !== 'none' && type !== 'unknown' };
}

NativeModules.RNCNetInfo = {
  addListener() {},
  removeListeners() {},
  configure() {},
  getCurrentState: async () => stateOf('unknown'),
};

/** Replaces only the native half of NetInfo, and reports from it. */
export default function reportConnection(type: string): void {
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', stateOf(type));
}
