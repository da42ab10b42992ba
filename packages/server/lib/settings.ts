import * as z from 'zod';

const list = z.string().transform(text => text.trim().split(/\s*,\s*/));
const count = z.coerce.number().int().positive();
const megabytes = z.coerce.number().positive();
const webAddress = z.url({
  protocol: /^https?$/,
  error: 'Set it to an address that starts with https://',
  abort: true,
});

const origin = webAddress
  .transform(address => new URL(address))
  .refine(url => url.href === `${url.origin}/`, 'Leave out the path')
  .transform(url => url.origin);

const price = z
  .string()
  .regex(/^\d{1,9}(\.\d{1,3})?$/, 'Write the amount like 19.99')
  .transform(Number);

const fingerprint = z
  .string()
  .toUpperCase()
  .regex(/^[\dA-F]{2}(:[\dA-F]{2}){31}$/, 'Write 32 bytes like AA:BB:…');

const settingsSchema = z
  .object({
    DATABASE_URL: z
      .string('Set it to an address like postgres://user:password@host/tapeko')
      .regex(/^postgres(ql)?:\/\//),
    PUBLIC_URL: origin,
    HOST: z.string().optional(),
    PORT: z.coerce.number().int().min(0).max(65535).default(3000),
    ADMIN_TOKEN: z
      .string()
      .regex(/^[!-~]{32,}$/, 'Use at least 32 ASCII characters, without spaces')
      .optional(),
    TRUSTED_PROXIES: z.coerce.number().int().min(0).default(0),
    LOG_LEVEL: z.enum(['info', 'error', 'silent']).default('info'),

    OPERATOR_NAME: z.string().optional(),
    OPERATOR_CONTACT: z
      .union(
        [z.email(), webAddress],
        'Use an email address or an https:// address',
      )
      .optional(),

    APP_IDS: list.default(['app.tapeko', 'app.tapeko.dev']),
    APPLE_TEAM_ID: z
      .string()
      .regex(/^[A-Z\d]{10}$/, 'Use the 10 characters that Apple gave you')
      .optional(),
    ANDROID_CERT_SHA256: list.pipe(z.array(fingerprint)).optional(),
    APP_STORE_URL: webAddress.optional(),
    PLAY_STORE_URL: webAddress.optional(),

    PRICE_YEARLY: price.optional(),
    PRICE_LIFETIME: price.optional(),
    CURRENCY: z
      .string()
      .regex(/^[A-Z]{3}$/, 'Use a code like EUR')
      .default('EUR'),
    PAYMENT_INSTRUCTIONS: z.string().optional(),

    DEVICE_QUOTA_MB: megabytes.default(1024),
    STORAGE_QUOTA_MB: megabytes.default(50 * 1024),
    UPLOAD_MB_PER_DAY: megabytes.default(2048),
    DEVICES_PER_HOUR: count.default(1000),
    UPLOADS_PER_HOUR: count.default(1000),
    ORDERS_PER_HOUR: count.default(100),
    EVENTS_PER_HOUR: count.default(10_000),
  })
  .refine(
    ({ PRICE_YEARLY, PRICE_LIFETIME, PAYMENT_INSTRUCTIONS }) =>
      PAYMENT_INSTRUCTIONS || !(PRICE_YEARLY || PRICE_LIFETIME),
    {
      path: ['PAYMENT_INSTRUCTIONS'],
      error: 'A price is set, so say how buyers pay',
    },
  );

export type Settings = z.infer<typeof settingsSchema>;

/** An empty variable counts as unset. Throws with a line for each wrong one. */
export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const variables = Object.entries(environment).filter(([, value]) => value);
  const result = settingsSchema.safeParse(Object.fromEntries(variables));
  if (result.success) return result.data;

  const lines = result.error.issues.map(
    ({ path, message }) => `${String(path[0])}: ${message}`,
  );
  throw new Error(lines.join('\n'));
}
