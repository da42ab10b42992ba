import { screen } from '@testing-library/react-native';

import { sampleMemo } from '@tapeko/data/dev/sampleMemo';

import { blankTag, textTag } from '@dev/standIns/tags';
import {
  act,
  button,
  choose,
  heading,
  hold,
  press,
  type,
} from '@dev/testing/driveApp';
import {
  goHome,
  heard,
  lastAnnouncement,
  recordTake,
  saveTo,
  say,
  scan,
} from '@dev/testing/journeys';
import { openAppWith, SOUP, tagOf } from '@dev/testing/memos';
import { openLabelSeveral, storedMemos } from '@dev/testing/recording';
import { createScreenReaderUser } from '@dev/testing/screenReaderUser';

async function labelBox(phone, words, tag = blankTag()) {
  await say(phone, words);
  await hold(phone, tag);
  return tag;
}

test.each([
  ['Android', 'always'],
  ['an iPhone', 'systemSheet'],
])(
  'Stop and save gives each tag its own words on %s',
  async (_name, reading) => {
    const phone = await openLabelSeveral(reading);
    const boxes = { Rice: blankTag(), Flour: blankTag() };
    for (const [words, tag] of Object.entries(boxes)) {
      await say(phone, words);
      await press('Stop and save');
      await hold(phone, tag);
    }
    await press('Done');

    await scan(phone, boxes.Rice);
    await goHome();
    await scan(phone, boxes.Flour);

    expect(heard(phone)).toEqual(['Played: Rice', 'Played: Flour']);
  },
);

test('the tag label and the date carry over', async () => {
  const phone = await openLabelSeveral();
  await press(/^Tag label/);
  await type('New tag label', 'Pantry');
  await press('Save');
  await press(/^Use-by date/);
  await choose(/^In 3 months/);

  await labelBox(phone, 'Rice');
  await labelBox(phone, 'Flour');

  const details = { label: 'Pantry', useBy: '2027-04-07' };
  expect(await storedMemos(phone)).toMatchObject([details, details]);
});

test('each save is announced with a name from the chosen tag label', async () => {
  const phone = await openLabelSeveral('always', [SOUP]);
  await press(/^Tag label/);
  await choose('Freezer');

  await labelBox(phone, 'Peas');

  expect(lastAnnouncement(phone)).toBe('Saved: Freezer 1');
});

test('the last three are listed, the latest first', async () => {
  const phone = await openLabelSeveral();

  for (const words of ['Rice', 'Flour', 'Sugar', 'Salt'])
    await labelBox(phone, words);

  const names = screen.getAllByText(/^Memo \d$/).map(row => row.props.children);
  expect(names).toEqual(['Memo 4', 'Memo 3', 'Memo 2']);
});

test('a listed memo can be played', async () => {
  const phone = await openLabelSeveral();
  await labelBox(phone, 'Rice');

  await press(/^Play Memo 1/);

  expect(heard(phone)).toEqual(['Played: Rice']);
});

describe('checking a tag', () => {
  test('plays it without leaving the batch', async () => {
    const phone = await openLabelSeveral('always', [SOUP]);

    await hold(phone, tagOf(SOUP));

    expect(heard(phone)).toEqual(['Played: Soup']);
    expect(heading('Label several')).toBeOnTheScreen();
  });

  test('has a button on an iPhone', async () => {
    const phone = await openLabelSeveral('systemSheet', [SOUP]);

    await press('Check a tag');
    await hold(phone, tagOf(SOUP));

    expect(heard(phone)).toEqual(['Played: Soup']);
    expect(heading('Label several')).toBeOnTheScreen();
  });

  test('begins with the warning of an ordinary scan', async () => {
    const phone = await openLabelSeveral('always', [
      { ...SOUP, useBy: '2026-12-01' },
    ]);

    await hold(phone, tagOf(SOUP));

    expect(heard(phone)).toEqual([expect.stringMatching(/use-by date/i)]);
  });

  test('can be stopped', async () => {
    const phone = await openLabelSeveral('always', [SOUP]);
    await hold(phone, tagOf(SOUP));

    await press('Stop Soup');

    expect(phone.playback()).toBeNull();
  });
});

describe('Redo the last one', () => {
  async function redoRice(words, ms) {
    const phone = await openLabelSeveral();
    const tag = await labelBox(phone, 'Rice');
    await press('Redo the last one');
    await act(() => phone.speakIntoMicrophone(words, ms));
    return { phone, tag };
  }

  test('is saved without the tag', async () => {
    const { phone, tag } = await redoRice('Brown rice');
    await press('Stop and save');

    await hold(phone, tag);

    expect(heard(phone)).toEqual(['Played: Brown rice']);
  });

  test('is saved by touching its tag, and counts once', async () => {
    const { phone, tag } = await redoRice('Brown rice');

    await hold(phone, tag);
    await press(/^Play Memo 1/);

    expect(heard(phone)).toEqual(['Played: Brown rice']);
    expect(heading('1 saved')).toBeOnTheScreen();
  });

  test('after a refill leaves the box’s old contents for Undo', async () => {
    const phone = await openLabelSeveral('always', [SOUP]);
    await labelBox(phone, 'Rice', tagOf(SOUP));
    await hold(phone, tagOf(SOUP));

    await press('Redo the last one');
    await act(() => phone.speakIntoMicrophone('Brown rice', 3000));
    await press('Stop and save');

    expect(await storedMemos(phone)).toMatchObject([
      { durationMs: 3000, previous: { audioPath: SOUP.audioPath } },
    ]);
  });

  test('never goes to another box', async () => {
    const { phone } = await redoRice('Brown rice');
    const other = blankTag();

    await hold(phone, other);

    expect(other.bytes).toEqual([]);
  });

  test('that comes to nothing leaves Record for the next box', async () => {
    const { phone } = await redoRice('B', 200);
    await press('Stop and save');

    await labelBox(phone, 'Flour');

    expect(heading('2 saved')).toBeOnTheScreen();
  });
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

test('Record opened over Label several plays no tag after its take', async () => {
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

  expect(lastAnnouncement(phone)).toMatch(/^Press Record, say what/);
  expect(button('Done')).toBeOnTheScreen();
});

test('refilling 20 boxes with one date on Android takes at most 45 gestures', async () => {
  const boxes = Array.from({ length: 20 }, (_, index) => sampleMemo(index + 1));
  const phone = await openAppWith(boxes, { reading: 'always' });
  const user = createScreenReaderUser(phone);

  await user.activate('Label several');
  await user.activate(/^Use-by date/);
  await user.activate(/^In 3 months/);
  for (const box of boxes) {
    await user.activate('Record');
    await act(() => phone.speakIntoMicrophone('Chilli'));
    await hold(phone, tagOf(box));
    await hold(phone, tagOf(box));
  }

  expect(await storedMemos(phone)).toMatchObject(
    boxes.map(() => ({ title: '', useBy: '2027-04-07' })),
  );
  expect(user.gestures()).toBeLessThanOrEqual(45);
});
