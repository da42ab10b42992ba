import { DeviceEventEmitter, NativeModules } from 'react-native';

function stateOf(type: string): { type: string; isConnected: boolean } {
  return { type, isConnected: type !== 'none' && type !== 'unknown' };
}

let connection = 'unknown';

NativeModules.RNCNetInfo = {
  addListener() {},
  removeListeners() {},
  configure() {},
  getCurrentState: async () => stateOf(connection),
};

export function connectUnreported(type: string): void {
  connection = type;
}

/** Replaces only the native half of NetInfo, and reports from it. */
export default function reportConnection(type: string): void {
  connection = type;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', stateOf(type));
}
