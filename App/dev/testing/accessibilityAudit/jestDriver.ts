import {
  fireEvent,
  isHiddenFromAccessibility,
  screen,
} from '@testing-library/react-native';

import { audioFilesOf } from '@tapeko/data/memos/memo';

import { TEST_ORIGIN } from '@dev/standIns/createTestPhone';
import { linkTag } from '@dev/standIns/tags';
import RootNavigator from '@app/navigation/RootNavigator';
import { audioFile, audioFolder } from '@app/features/memos/audioFiles';
import CrashPage from '@app/components/CrashBoundary/CrashPage';

import { act, hold, launch, newPhone, restart, wait } from '../driveApp';
import type { Driver, TextQuery, Tour } from './driver';
import { createStubServer } from './stubServer';
import { createPatterns } from './texts';
import { storageWith } from './tourMemos';

/** Long enough that the app does not take two presses for a double tap. */
const BETWEEN_PRESSES_MS = 1000;

const patterns = createPatterns('en');

export function getNavigation() {
  return screen.UNSAFE_getByType(RootNavigator).props.router.containerRef
    .current;
}

function currentScreenName() {
  if (screen.UNSAFE_queryByType(CrashPage)) return 'CrashPage';
  return getNavigation().getCurrentRoute().name;
}

function expectText(text: TextQuery, options = {}) {
  expect(
    screen.getAllByText(patterns.text(text), options)[0],
  ).toBeOnTheScreen();
}

/** Finds controls by their handlers, so that one without a role is found too. */
function findControls() {
  return screen.root
    .findAll(
      view =>
        typeof view.type === 'string' &&
        Boolean(
          view.props.onClick ?? view.props.onPress ?? view.props.onChangeText,
        ) &&
        !isHiddenFromAccessibility(view),
    )
    .map(({ type, props }) => ({
      role:
        type === 'TextInput'
          ? 'field'
          : (props.role ?? props.accessibilityRole),
      label: props['aria-label'] ?? props.accessibilityLabel,
    }));
}

/** Runs a tour, and resolves the controls that lacked a role or a label. */
export async function findUnlabelledControls(tour: Tour) {
  const server = createStubServer();
  const phone = newPhone({
    reading: 'always',
    server: ({ url }) => server.respond(url),
  });
  const unlabelled = [];

  const driver: Driver = {
    origin: TEST_ORIGIN,
    async launch(memos = []) {
      const { files, storage } = phone.services;
      await files.makeFolder(audioFolder(files));
      for (const name of memos.flatMap(audioFilesOf)) {
        await files.writeText(audioFile(files, name), 'Lentil soup');
      }
      await storage.set(storageWith(memos));
      await launch(phone);
    },
    launchFirstTime: () => launch(phone),
    restart: () => restart(phone),
    async press(label) {
      await wait(BETWEEN_PRESSES_MS);
      const control = screen.getByLabelText(patterns.label(label));
      await act(() => fireEvent.press(control));
    },
    async type(label, text) {
      const field = screen.getByLabelText(patterns.label(label));
      await act(() => fireEvent.changeText(field, text));
    },
    hold: tag => hold(phone, tag),
    holdLink: path => hold(phone, linkTag(TEST_ORIGIN + path)),
    openLink: path => act(() => phone.openLink(TEST_ORIGIN + path)),
    speak: () => act(() => phone.speakIntoMicrophone('Lentil soup')),
    finishSound: () =>
      act(phone.isSpeaking() ? phone.finishSpeaking : phone.finishPlaying),
    set: switches => act(() => phone.set(switches)),
    serve: server.serve,
    pickNext: phone.pickNext,
    waitFor: async text => expectText(text),
    async check(screenName, state, { shows, inView }) {
      expect(shows ?? inView).toBeDefined();
      if (shows) expectText(shows);
      // A running timer is hidden from screen readers, which would be recorded reading it.
      if (inView) expectText(inView, { includeHiddenElements: true });
      expect(currentScreenName()).toBe(screenName);

      const controls = findControls();
      expect(controls).not.toHaveLength(0);
      for (const { role, label } of controls) {
        if (!role || !label)
          unlabelled.push({ screenName, state, role, label });
      }
    },
  };

  await tour(driver);
  return unlabelled;
}
