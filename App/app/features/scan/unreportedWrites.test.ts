import { numberedId } from '@tapeko/data/dev/sampleMemo';

import { blankTag } from '@dev/standIns/tags';
import { act, heading, hold, press } from '@dev/testing/driveApp';
import { goHome, saveTo, scan } from '@dev/testing/journeys';
import { openAppWith, PILLS, tagOf } from '@dev/testing/memos';
import { openRecordWithTake } from '@dev/testing/recording';

describe('a tag whose write landed but was reported as failed', () => {
  async function saveUnreported() {
    const { phone, tag } = await openRecordWithTake('Aspirin', {
      slip: 'written',
    });
    await saveTo(phone, tag);
    return { phone, tag };
  }

  test('is free after Use another tag', async () => {
    const { phone, tag } = await saveUnreported();
    await press(/^Use another tag/);
    await hold(phone, blankTag());
    await goHome();

    await scan(phone, tag);

    expect(heading('New memo')).toBeOnTheScreen();
  });

  test('is free once its draft is discarded', async () => {
    const { phone, tag } = await saveUnreported();
    await press('Cancel');

    await scan(phone, tag);

    expect(heading('New memo')).toBeOnTheScreen();
  });
});

describe('a memo’s next token that landed unreported', () => {
  const MOVED = 'Announced: The memo has moved to this tag.';

  async function scanNextTag(reason, tagUid) {
    const next = { tagToken: numberedId(8, 1), tagUid };
    const phone = await openAppWith([
      { ...PILLS, nextTag: { ...next, reason } },
    ]);
    await scan(phone, tagOf({ ...PILLS, ...next }));
    await act(phone.finishPlaying);
    return phone;
  }

  test('on a new tag, says that the memo moved', async () => {
    const phone = await scanNextTag('move', blankTag().uid);

    expect(phone.output).toContain(MOVED);
  });

  test('on the memo’s own tag, only plays', async () => {
    const phone = await scanNextTag('renew', PILLS.tagUid);

    expect(phone.output.at(-1)).toBe('Played: Pills');
  });
});
