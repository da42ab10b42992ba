import { copyFileSync, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import * as z from 'zod';

const SETTINGS_FILE = path.join(__dirname, '../build-settings.json');
const SAMPLE_FILE = path.join(__dirname, '../build-settings.sample.json');

const fields = {
  appDomain: z
    .string()
    .regex(z.regexes.domain, 'Write a domain alone, such as example.com')
    .lowercase('Write the domain in lower case'),
  serverUrl: z
    .string()
    .regex(/^https:\/\/[^/\s]+$/, 'Write https:// and a host, with no path'),
  sentryDsn: z
    .string()
    .regex(
      /^(https:\/\/\w+@\S+\/\d+)?$/,
      'Write a Sentry DSN, or "" for no crash reports',
    ),
};

const notTheSample = z.refine<string>(
  value => !/\.example(\/|$)/.test(value),
  "A release cannot use the sample's value",
);

export const settingsSchema = z.strictObject(fields);

/** The domain is written to users' tags, so a release must not use the sample's values. */
export const releaseSettingsSchema = z.strictObject({
  appDomain: fields.appDomain.check(notTheSample),
  serverUrl: fields.serverUrl.check(notTheSample),
  sentryDsn: fields.sentryDsn.check(notTheSample),
});

/** Ends the build with a message if the settings do not fit the schema. */
export function loadBuildSettings(
  schema = settingsSchema,
): z.infer<typeof settingsSchema> {
  if (!existsSync(SETTINGS_FILE)) copyFileSync(SAMPLE_FILE, SETTINGS_FILE);

  try {
    return schema.parse(JSON.parse(readFileSync(SETTINGS_FILE, 'utf8')));
  } catch (error) {
    // Xcode lists the lines that start with "error:".
    console.error(
      'error: Put your own values in App/build-settings.json. See docs/releasing.md.',
    );
    console.error(
      error instanceof z.ZodError ? z.prettifyError(error) : String(error),
    );
    process.exit(1);
  }
}

/** The stores need a build number that always rises, so 1.2.3 becomes 1002003. */
export function buildNumber(version: string): number {
  if (!/^\d{1,3}\.\d{1,3}\.\d{1,3}$/.test(version)) {
    throw new Error(
      `The version in App/package.json must be three numbers below 1000, not ${version}.`,
    );
  }
  return version.split('.').reduce((sum, part) => sum * 1000 + Number(part), 0);
}
