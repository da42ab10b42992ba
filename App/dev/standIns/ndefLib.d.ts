// The library's main entry throws without its native module. This one does not.
declare module 'react-native-nfc-manager/dist/ndef-lib' {
  export { Ndef as default } from 'react-native-nfc-manager';
}
