import { randomBytes } from 'node:crypto';

const SCREEN = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** A stand-in for a native object. Any member not given is a no-op method. */
export function nativeObject(members = {}) {
  const defined = { then: undefined, getConstants: () => members, ...members };
  return new Proxy(defined, {
    get: (_, name) => (name in defined ? defined[name] : async () => null),
  });
}

/** The native modules whose answers a launch depends on. */
export default function createNativeModules({ launchUrl, stored, onRequest }) {
  const links = { getInitialURL: async () => launchUrl };
  const answers = {
    AppState: { initialAppState: 'active' },
    Appearance: { getColorScheme: () => 'light' },
    BlobModule: { BLOB_URI_SCHEME: 'blob', BLOB_URI_HOST: null },
    DeviceInfo: { Dimensions: { window: SCREEN, screen: SCREEN } },
    ExceptionsManager: {
      reportException: ({ isFatal, message }) =>
        isFatal && console.log(message),
    },
    I18nManager: { isRTL: false },
    IntentAndroid: links,
    LinkingManager: links,
    NativeMicrotasksCxx: { queueMicrotask },
    NativePerformanceCxx: { now: () => performance.now() },
    Networking: { sendRequest: (...parts) => onRequest(JSON.stringify(parts)) },
    NfcManager: {
      start: answer => answer(),
      registerTagEvent: (_options, answer) => answer(),
      getLaunchTagEvent: answer => answer(null, null),
    },
    PlatformConstants: {
      Version: 36,
      osVersion: '18.0',
      reactNativeVersion: { major: 0, minor: 86, patch: 0 },
    },
    RNAsyncStorage: {
      getKeys: async () => Object.keys(stored),
      getValues: async (_database, keys) =>
        keys.map(key => ({ key, value: stored[key] ?? null })),
    },
    RNCNetInfo: { getCurrentState: async () => ({ isConnected: true }) },
    RNCSafeAreaContext: {
      initialWindowMetrics: {
        frame: { x: 0, y: 0, ...SCREEN },
        insets: { top: 0, right: 0, bottom: 0, left: 0 },
      },
    },
    RNFSManager: {
      RNFSDocumentDirectoryPath: '/documents',
      RNFSCachesDirectoryPath: '/caches',
      RNFSMainBundlePath: '/app',
      readDir: async () => [],
    },
    RNGetRandomValues: {
      getRandomBase64: length => randomBytes(length).toString('base64'),
    },
    RNLocalize: { getLocales: () => [{ languageTag: 'en-GB' }] },
  };

  // Without this module, React Native's feature flags keep their defaults.
  const absent = 'NativeReactNativeFeatureFlagsCxx';
  return new Proxy(answers, {
    get: (_, name) => (name === absent ? null : nativeObject(answers[name])),
  });
}
