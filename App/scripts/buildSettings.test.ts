import sample from '../build-settings.sample.json';
import {
  buildNumber,
  releaseSettingsSchema,
  settingsSchema,
} from './buildSettings';

const own = {
  appDomain: 'tags.example.org',
  serverUrl: 'https://api.example.org',
  sentryDsn: 'https://abc123@errors.example.org/42',
};

test('the sample is enough to bundle and to build for debugging', () => {
  expect(settingsSchema.parse(sample)).toEqual(sample);
});

test("a release takes a team's own settings", () => {
  expect(releaseSettingsSchema.parse(own)).toEqual(own);
});

test('a release may go without crash reports', () => {
  const settings = { ...own, sentryDsn: '' };

  expect(releaseSettingsSchema.parse(settings)).toEqual(settings);
});

test.each(Object.keys(sample))("a release refuses the sample's %s", key => {
  const settings = { ...own, [key]: sample[key] };

  expect(() => releaseSettingsSchema.parse(settings)).toThrow(
    "A release cannot use the sample's value",
  );
});

test.each([
  ['appDomain', 'https://tags.example.org'],
  ['appDomain', 'Tags.Example.org'],
  ['serverUrl', 'http://api.example.org'],
  ['serverUrl', 'https://api.example.org/'],
  ['sentryDsn', 'abc123'],
])('%s cannot be %s', (key, value) => {
  expect(() => settingsSchema.parse({ ...own, [key]: value })).toThrow(key);
});

test('a later version gets a higher build number', () => {
  const versions = ['1.0.0', '1.0.999', '1.2.3', '1.10.0', '2.0.0'];

  expect(versions.map(buildNumber)).toEqual([
    1000000, 1000999, 1002003, 1010000, 2000000,
  ]);
});

test.each(['1.0', '1.0.0-beta.1', '1.0.1000'])(
  'the version %s is refused',
  version => {
    expect(() => buildNumber(version)).toThrow('three numbers below 1000');
  },
);
