import '@app/modules/polyfills';

import { AppRegistry } from 'react-native';

import App from '@app/App';
import createOrderEntitlements from '@app/features/plans/orderEntitlements';
import createPhoneServices from '@app/modules/createPhoneServices';
import logger from '@app/modules/system/logger';

import { name } from './app.json';
import { appDomain, sentryDsn, serverUrl } from './build-settings.json';
import { version } from './package.json';

const phone = createPhoneServices({
  linkOrigin: `https://${appDomain}`,
  serverUrl,
  version,
  sentryDsn,
  logger,
});
const services = { ...phone, entitlements: createOrderEntitlements(phone) };

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(name, () => Root);
