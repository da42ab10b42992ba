export const DEV_ADMIN_TOKEN = 'tapeko-dev-admin-token-not-a-secret';

const UNLIMITED = '1000000000';

export const DEV_SETTINGS = {
  ADMIN_TOKEN: DEV_ADMIN_TOKEN,
  OPERATOR_NAME: 'Tapeko development server',
  OPERATOR_CONTACT: 'privacy@tapeko.example',
  PRICE_YEARLY: '19.99',
  PRICE_LIFETIME: '59.99',
  CURRENCY: 'EUR',
  PAYMENT_INSTRUCTIONS:
    'This is a development server, so there is nothing to pay.\nMark the order paid with POST /admin/orders/{reference}/paid.',
  DEVICES_PER_HOUR: UNLIMITED,
  UPLOADS_PER_HOUR: UNLIMITED,
  UPLOAD_MB_PER_DAY: UNLIMITED,
  ORDERS_PER_HOUR: UNLIMITED,
  EVENTS_PER_HOUR: UNLIMITED,
};

/** For tests, the stress test and benchmarks. */
export const TEST_SETTINGS = {
  ...DEV_SETTINGS,
  // This differs from the listening address, so tests catch a link built from the Host header.
  PUBLIC_URL: 'https://tapeko.example',
  HOST: '127.0.0.1',
  PORT: '0',
};
