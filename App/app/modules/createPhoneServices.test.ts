// The whole app on its real adapters, with doubles for the libraries beneath them.
import { Linking } from 'react-native';
import { screen } from '@testing-library/react-native';

import { sqlite } from '@dev/libraryDoubles/asyncStorage';
import disk from '@dev/libraryDoubles/fs';
import { Ndef, physicalTag } from '@dev/libraryDoubles/nfcManager';
import { sounds } from '@dev/libraryDoubles/nitroSound';
import { onlyOn } from '@dev/libraryDoubles/platform';
import { act, launch, press, wait } from '@dev/testing/driveApp';
import { finishOnboarding, goHome } from '@dev/testing/journeys';
import {
  createReleaseServices,
  playedMemos,
  resetLibraries,
} from '@dev/testing/realAdapters';

const SPEECH_DB = -20;
let app, chip, engine;

const openMicrophone = () => sounds.find(sound => sound.recording);

function openApp() {
  return launch({ services: createReleaseServices() });
}

async function touch(tag) {
  // An iPhone pauses between two sheets.
  await wait(1000);
  await act(() => chip.touch(tag));
  // An iPhone leaves room for the system's chime.
  await wait(500);
}

async function scan(tag) {
  await press('Scan tag');
  await touch(tag);
}

/** Resolves the path of the take. */
async function startRecordingFor(tag) {
  await scan(tag);
  await press('Record');
  // The microphone opens once the cues are over.
  await wait(3000);
  await act(() => openMicrophone().tick(2000, SPEECH_DB));
  return openMicrophone().recording.path;
}

async function labelTag() {
  const tag = physicalTag();
  const take = await startRecordingFor(tag);
  await press('Stop');
  await press('Save');
  await touch(tag);
  await goHome();
  return { tag, take };
}

/** Android reports the tag as well as its link. */
async function launchBy(tag) {
  screen.unmount();
  chip.launchTag = tag;
  Linking.getInitialURL.mockResolvedValueOnce(
    Ndef.uri.decodePayload(tag.records[0].payload),
  );
  await openApp();
}

beforeEach(async () => {
  ({ app, chip, engine } = resetLibraries());
  await openApp();
  await finishOnboarding();
});

test('a labelled tag plays its recording', async () => {
  const { tag, take } = await labelTag();

  await scan(tag);

  expect(playedMemos()).toEqual([take]);
});

test('a tag that launches the app plays once', async () => {
  const { tag, take } = await labelTag();

  await launchBy(tag);

  expect(playedMemos()).toEqual([take]);
});

test('a text tag is spoken in its own language', async () => {
  engine.voices = [{ language: 'en-US' }, { language: 'de-DE' }];

  await scan(physicalTag({ records: [Ndef.textRecord('Schlüssel', 'de')] }));

  expect(engine.spoken).toMatchObject([
    { text: 'Schlüssel', language: 'de-DE' },
  ]);
});

test('leaving the app ends a take and keeps it', async () => {
  await startRecordingFor(physicalTag());

  await act(() => app.moveTo('background'));

  expect(screen.getByRole('button', { name: 'Save' })).toBeOnTheScreen();
});

onlyOn('ios', () => {
  test('a tag plays on an iPhone restored from its backup, which lacks the database', async () => {
    const { tag, take } = await labelTag();
    sqlite.reset();

    await launchBy(tag);

    expect(playedMemos()).toEqual([take]);
  });

  test('the cache is not in an iPhone’s backup', async () => {
    const before = disk.filePaths();

    await createReleaseServices().cache.set({ place: 'Hall 1' });

    expect(disk.filePaths()).toEqual(before);
  });
});
