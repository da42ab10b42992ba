// Debug builds start here: the phone's real adapters, the dev server and a fake plan.
import '@app/modules/polyfills';

import { StrictMode } from 'react';
import { AppRegistry, NativeModules } from 'react-native';

import consoleLogger from '@dev/consoleLogger';
import { createFakeEntitlements } from '@dev/standIns/entitlements';
import App from '@app/App';
import createPhoneServices from '@app/modules/createPhoneServices';

import { name } from '../../app.json';
import { version } from '../../package.json';
import addPlanMenuItems from './addPlanMenuItems';
import { DEV_LINK_ORIGIN, devServerUrl } from './devServer';

const phone = createPhoneServices({
  linkOrigin: DEV_LINK_ORIGIN,
  serverUrl: devServerUrl(NativeModules.SourceCode.getConstants().scriptURL),
  version,
  sentryDsn: '',
  logger: consoleLogger,
});
const services = { ...phone, entitlements: createFakeEntitlements() };

addPlanMenuItems(services.entitlements);

function Root() {
  return (
    <StrictMode>
      <App services={services} />
    </StrictMode>
  );
}

AppRegistry.registerComponent(name, () => Root);
