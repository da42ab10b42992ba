import { NavigationContainer } from '@react-navigation/native';
import { I18nextProvider } from 'react-i18next';
import { Provider } from 'react-redux';
import { renderHook } from '@testing-library/react-native';

import { problem } from '@dev/standIns/server/answers';
import { wait } from '@dev/testing/driveApp';
import { createRelative } from '@dev/testing/family';
import {
  createDadsFamily,
  removeMum,
  TWO_CHECKS_MS,
} from '@dev/testing/familyJourneys';
import { PILLS } from '@dev/testing/memos';
import { updateMemo } from '@app/features/memos/library';
import { createI18n } from '@app/i18n/createI18n';

import useFamilyBadge from './useFamilyBadge';
import useFamilyNotice from './useFamilyNotice';
import useFamilyReminder from './useFamilyReminder';

/** What the hook returns on this relative's phone. */
function resultOn(relative, useHook) {
  const { result } = renderHook(() => useHook(PILLS), {
    wrapper: ({ children }) => (
      <Provider store={relative.store()}>
        <I18nextProvider i18n={createI18n('en')}>
          <NavigationContainer>{children}</NavigationContainer>
        </I18nextProvider>
      </Provider>
    ),
  });
  return result.current;
}

/** Three phones that all have Dad's Pills. */
async function createFamily() {
  const { server, dad, url } = await createDadsFamily([PILLS]);
  const mum = await createRelative('Mum', server);
  const carer = await createRelative('Carer', server);
  await mum.join(url);
  await carer.join(await dad.invite());
  await wait(TWO_CHECKS_MS);
  return { server, dad, mum, carer };
}

test.each([useFamilyBadge, useFamilyNotice, useFamilyReminder])(
  '%p has nothing to say while every phone is up to date',
  async hook => {
    const { dad } = await createFamily();

    expect(resultOn(dad, hook)).toBeNull();
  },
);

describe('a memo’s notice', () => {
  test('names every other phone while the change is unsent', async () => {
    const { carer } = await createFamily();
    carer.phone.set({ offline: true });

    await carer.replace(PILLS.id, 'Two a day');

    expect(resultOn(carer, useFamilyNotice)).toBe(
      'These phones don’t have your change yet: Dad, Mum.',
    );
  });

  test('names only the phone that has not fetched the change', async () => {
    const { carer, mum } = await createFamily();
    mum.phone.set({ offline: true });

    await carer.replace(PILLS.id, 'Two a day');
    await wait(TWO_CHECKS_MS);

    expect(resultOn(carer, useFamilyNotice)).toBe(
      'Mum doesn’t have your change yet.',
    );
  });

  test('also follows a change that keeps someone else’s recording', async () => {
    const { carer, mum } = await createFamily();
    mum.phone.set({ offline: true });

    await carer.run(
      updateMemo(PILLS.id, (memo, now) => ({
        ...memo,
        label: 'Kitchen',
        updatedAt: now.toISOString(),
      })),
    );
    await wait(TWO_CHECKS_MS);

    expect(resultOn(carer, useFamilyNotice)).toBe(
      'Mum doesn’t have your change yet.',
    );
  });

  test('is not shown on a phone that did not make the change', async () => {
    const { carer, dad, mum } = await createFamily();
    mum.phone.set({ offline: true });

    await carer.replace(PILLS.id, 'Two a day');
    await wait(TWO_CHECKS_MS);

    expect(resultOn(dad, useFamilyNotice)).toBeNull();
  });
});

describe('a memo that the family has no room for', () => {
  async function recordTooMuch() {
    const { server, dad } = await createDadsFamily([PILLS]);
    server.answerNext(problem(409, 'familyStorageFull'), 'PUT /family');
    await dad.replace(PILLS.id, 'Two a day');
    return dad;
  }

  test('has a badge', async () => {
    const dad = await recordTooMuch();

    expect(resultOn(dad, useFamilyBadge).label).toBe('Not sent to family');
  });

  test('has a notice with the limit’s message', async () => {
    const dad = await recordTooMuch();

    expect(resultOn(dad, useFamilyNotice)).toMatch(/^Not sent.+has no room/);
  });

  test('gets a reminder', async () => {
    const dad = await recordTooMuch();

    expect(resultOn(dad, useFamilyReminder).label).toBe(
      '1 memo can’t be sent to your family',
    );
  });
});

test('a phone that was removed is reminded to ask for a new invitation', async () => {
  const { dad, mum } = await createFamily();

  await removeMum(dad);
  await wait(TWO_CHECKS_MS);

  expect(resultOn(mum, useFamilyReminder).detail).toMatch(
    /^Ask for a new invitation/,
  );
});
