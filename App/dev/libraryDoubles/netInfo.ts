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

/** Changes the connection without an event, as while the app is in the background. */
export function connectUnreported(type: string): void {
  connection = type;
}

/** Changes the connection, and sends NetInfo's native event. */
export default function reportConnection(type: string): void {
  connection = type;
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', stateOf(type));
}
