import { settingsSchema } from './settings';

test('a new install plays on scan and writes no titles on tags', () => {
  expect(settingsSchema.parse({})).toEqual({
    onboardingDone: false,
    uiLang: 'system',
    speechRate: 1,
    autoPlay: true,
    analyticsOn: true,
    titlesOnTags: false,
  });
});

test('a value that cannot be read falls back without the others', () => {
  const settings = settingsSchema.parse({ speechRate: 9, uiLang: 'de' });

  expect(settings).toMatchObject({ speechRate: 1, uiLang: 'de' });
});

test('a choice about analytics that cannot be read counts as a no', () => {
  expect(settingsSchema.parse({ analyticsOn: 'x' }).analyticsOn).toBe(false);
});
