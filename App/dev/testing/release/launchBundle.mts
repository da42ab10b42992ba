import { readFileSync } from 'node:fs';
import path from 'node:path';
import { runInNewContext } from 'node:vm';

import nitro from 'react-native-nitro-modules/package.json';

import app from '../../../app.json';
import createNativeModules, { nativeObject } from './nativeModules.mts';
import createNativeViews from './nativeViews.mts';

const BUILD = path.resolve(import.meta.dirname, '../../../build');

/** The parts of Intl that Hermes has. */
const { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales } = Intl;

/** The app's timers must not keep Node running after the checks. */
const timers = {
  setTimeout: (...args) => setTimeout(...args).unref(),
  setInterval: (...args) => setInterval(...args).unref(),
  requestAnimationFrame: callback => setTimeout(callback).unref(),
  clearTimeout,
  clearInterval,
  cancelAnimationFrame: clearTimeout,
};

/** Runs a release bundle in Node, with stand-ins for everything native. */
export default function launchBundle(
  platform,
  { launchUrl = null, stored = {} } = {},
) {
  const played = [];
  const requests = [];
  const views = createNativeViews();
  const sound = nativeObject({ startPlayer: async file => played.push(file) });
  const globals = {
    ...timers,
    HermesInternal: { hasPromise: () => true },
    Intl: { Collator, DateTimeFormat, NumberFormat, getCanonicalLocales },
    RN$Bridgeless: true,
    RN$registerCallableModule() {},
    __nativeComponentRegistry__hasComponent: () => true,
    nativeFabricUIManager: views.manager,
    nativeModuleProxy: createNativeModules({
      launchUrl,
      stored,
      onRequest: request => requests.push(request),
    }),
    NitroModulesProxy: nativeObject({
      version: nitro.version,
      createHybridObject: () => sound,
    }),
  };

  const script = path.join(BUILD, platform, 'index.bundle');
  runInNewContext(readFileSync(script, 'utf8'), globals, script);
  globals.RN$AppRegistry.runApplication(app.name, { rootTag: 1, fabric: true });

  return {
    played,
    requests,
    texts: views.texts,
    crash: error => globals.ErrorUtils.reportFatalError(error),
  };
}
