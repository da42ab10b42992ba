import { NativeModules } from 'react-native';

// The library looks for its native module as soon as it is imported.
NativeModules.NfcManager = { addListener() {}, removeListeners() {} };
