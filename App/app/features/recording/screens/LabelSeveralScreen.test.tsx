import { screen } from '@testing-library/react-native';

import { blankTag, textTag } from '@dev/standIns/tags';
import { act, hold, press, type } from '@dev/testing/driveApp';
import {
  goHome,
  heard,
  recordTake,
  saveTo,
  say,
  scan,
} from '@dev/testing/journeys';
import { openLabelSeveral } from '@dev/testing/recording';

const CUPBOARD = ['Rice', 'Flour', 'Sugar'];

/** Does whatever the app waits for until it sounds "saved", and counts it. */
async function labelAndCount(phone, words) {
  const label = { tag: blankTag(), gestures: 0, holds: 0 };
  do {
    if (phone.isWaitingForTag()) {
      await hold(phone, label.tag);
      label.holds += 1;
    } else {
      await press(/^(Record|Stop and save|Save)$/);
      await act(() => phone.speakIntoMicrophone(words));
      label.gestures += 1;
    }
  } while (phone.cues.at(-1) !== 'saved' && label.gestures + label.holds < 10);
  return label;
}

async function labelCupboard(phone) {
  const labels = [];
  for (const words of CUPBOARD) labels.push(await labelAndCount(phone, words));
  return labels;
}

describe.each([
  { reading: 'always', name: 'Android', gestures: 1 },
  { reading: 'systemSheet', name: 'an iPhone', gestures: 2 },
])('on $name', ({ reading, gestures }) => {
  test(`a label's gestures number ${gestures} and its holds 1`, async () => {
    const phone = await openLabelSeveral(reading);

    const labels = await labelCupboard(phone);

    expect(labels).toMatchObject(CUPBOARD.map(() => ({ gestures, holds: 1 })));
  });

  test('each tag plays its own words', async () => {
    const phone = await openLabelSeveral(reading);
    const labels = await labelCupboard(phone);
    await press('Done');

    for (const { tag } of labels) await scan(phone, tag).then(goHome);

    expect(heard(phone)).toEqual(CUPBOARD.map(words => `Played: ${words}`));
  });

  test('Stop and save never overwrites the tag just labelled', async () => {
    const phone = await openLabelSeveral(reading);
    const { tag } = await labelAndCount(phone, 'Rice');
    const before = [...tag.bytes];
    await say(phone, 'Flour');

    await press('Stop and save');
    await hold(phone, tag);

    expect(screen.getByText(/already holds something/)).toBeOnTheScreen();
    expect(tag.bytes).toEqual(before);
  });
});

test('each save is announced with its number', async () => {
  const phone = await openLabelSeveral();

  await labelCupboard(phone);

  expect(phone.output.at(-1)).toBe(
    'Announced: Number 3 saved. Ready for the next.',
  );
});

test('the tag label carries over', async () => {
  const phone = await openLabelSeveral();
  await type('Tag label', 'Pantry');

  await labelCupboard(phone);
  await press('Done');

  expect(screen.getAllByRole('button', { name: /Pantry/ })).toHaveLength(3);
});

test('someone who types goes on typing', async () => {
  const phone = await openLabelSeveral();
  await press('Type instead');
  await type('Memo text', 'Rice');

  await saveTo(phone, blankTag());

  expect(screen.getByLabelText('Memo text')).toHaveDisplayValue('');
});

test('a take cut short by a call can be recorded again', async () => {
  const phone = await openLabelSeveral();
  const tag = blankTag();
  await say(phone, 'Ri');
  await act(phone.interruptRecording);

  await press('Record again');
  await act(() => phone.speakIntoMicrophone('Rice'));
  await hold(phone, tag);
  await hold(phone, tag);

  expect(heard(phone)).toEqual(['Played: Rice']);
});

test('Record opened over Label several ignores tags after its take', async () => {
  const phone = await openLabelSeveral();
  await hold(phone, textTag('Tea'));
  await hold(phone, blankTag());
  await recordTake(phone, 'Rice');

  await hold(phone, textTag('Spare keys'));

  expect(heard(phone)).toEqual(['Spoke [en]: Tea']);
});

test('a blank tag touched before Record gets the steps again, and no new screen', async () => {
  const phone = await openLabelSeveral();

  await hold(phone, blankTag());

  expect(phone.output.at(-1)).toMatch(/^Announced: Press Record, say what/);
  expect(screen.queryByRole('heading', { name: 'New memo' })).toBeNull();
});
