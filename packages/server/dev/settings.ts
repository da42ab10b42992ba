export const DEV_ADMIN_TOKEN = 'tapeko-dev-admin-token-not-a-secret';

const NEVER_MET = '1000000000';

export const DEV_SETTINGS = {
  ADMIN_TOKEN: DEV_ADMIN_TOKEN,
  PRICE_YEARLY: '19.99',
  PRICE_LIFETIME: '59.99',
  CURRENCY: 'EUR',
  PAYMENT_INSTRUCTIONS:
    'This is a development server, so there is nothing to pay.\nMark the order paid with POST /admin/orders/{reference}/paid.',
  DEVICES_PER_HOUR: NEVER_MET,
  UPLOADS_PER_HOUR: NEVER_MET,
  ORDERS_PER_HOUR: NEVER_MET,
  EVENTS_PER_HOUR: NEVER_MET,
};

/** For tests, the fault drill and benchmarks. */
export const TEST_SETTINGS = {
  ...DEV_SETTINGS,
  // Not where the server listens, so a link built from `Host` would show.
  PUBLIC_URL: 'https://tapeko.example',
  HOST: '127.0.0.1',
  PORT: '0',
};
