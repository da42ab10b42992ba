import { numberedId, sampleMemo } from '@tapeko/data/dev/sampleMemo';

import { createTestServer } from '@dev/standIns/server/createTestServer';
import { act, wait } from '@dev/testing/driveApp';
import { createRelative } from '@dev/testing/family';
import { PILLS, SOUP } from '@dev/testing/memos';
import {
  announcements,
  createSharingOwner,
  failTimes,
  putShare,
  requestsTo,
  setOffline,
} from '@dev/testing/sharing';

import { shareOnline, stopSharing } from './shareOnline';
import {
  selectOutbox,
  selectWorstShareProblem,
  uploadProgressed,
} from './slice';

const UPLOAD = 'POST /shares';
const UPDATE = 'PUT /shares';
const REVOKE = 'DELETE /shares';
const A_MINUTE = 60_000;

describe('a first upload', () => {
  test('waits longer before each try', async () => {
    const { server, owner, phone } = await createSharingOwner([SOUP]);
    failTimes(server, 3, UPLOAD);
    await owner.run(shareOnline(SOUP.id));

    await wait(5000);

    expect(requestsTo(phone, UPLOAD)).toHaveLength(2);
  });

  test('fails after three tries, and says why', async () => {
    const { server, owner, phone } = await createSharingOwner([SOUP]);
    failTimes(server, 3, UPLOAD, 429);
    await owner.run(shareOnline(SOUP.id));

    await wait(A_MINUTE);

    expect(requestsTo(phone, UPLOAD)).toHaveLength(3);
    expect(announcements(phone)).toEqual([
      expect.stringMatching(/^Could not be shared: Soup. The sharing limit/),
    ]);
  });

  test.each([409, 413, 415])(
    'fails at once when refused with %i',
    async status => {
      const { server, owner } = await createSharingOwner([SOUP]);
      server.failNext(status, UPLOAD);

      await owner.run(shareOnline(SOUP.id));

      expect(owner.memo(SOUP.id).shareState).toBe('failed');
    },
  );

  test('whose answer is lost leaves one share, not two', async () => {
    const { server, owner, phone } = await createSharingOwner([SOUP]);
    server.loseNextAnswer(UPLOAD);
    await owner.run(shareOnline(SOUP.id));

    await wait(5000);

    expect(requestsTo(phone, UPLOAD)).toHaveLength(2);
    expect(server.liveShares()).toMatchObject([
      { title: 'Pills' },
      { title: 'Soup' },
    ]);
  });

  test('that going offline cuts short uses no try', async () => {
    const { server, owner, phone } = await createSharingOwner([SOUP]);
    failTimes(server, 2, UPLOAD);
    const finishThirdTry = server.hangNext(UPLOAD);
    await owner.run(shareOnline(SOUP.id));
    await wait(A_MINUTE);

    await setOffline(phone, true);
    await act(finishThirdTry);
    await setOffline(phone, false);

    expect(announcements(phone)).toEqual(['Shared online: Soup']);
  });

  test('outlives a restart and starts when the network returns', async () => {
    const { owner, phone } = await createSharingOwner([SOUP]);
    await setOffline(phone, true);
    await owner.run(shareOnline(SOUP.id));
    await owner.restart();

    await setOffline(phone, false);

    expect(owner.memo(SOUP.id).shareState).toBe('shared');
  });
});

describe('while an upload hangs', () => {
  async function hangUpload() {
    const { server, owner, phone } = await createSharingOwner([SOUP]);
    const finishUpload = server.hangNext(UPLOAD);
    await owner.run(shareOnline(SOUP.id));
    return { server, owner, phone, finishUpload };
  }

  test('another memo’s correction goes first', async () => {
    const { server, owner } = await hangUpload();

    await owner.replace(PILLS.id, 'Two pills');

    expect(server.liveShares()).toMatchObject([{ words: 'Two pills' }]);
  });

  test('another memo’s revocation goes first', async () => {
    const { server, owner } = await hangUpload();

    await owner.run(stopSharing(PILLS.id));

    expect(server.liveShares()).toEqual([]);
  });

  test('stopping it leaves no share', async () => {
    const { server, owner, finishUpload } = await hangUpload();

    await owner.run(stopSharing(SOUP.id));
    await act(finishUpload);

    expect(server.liveShares()).toMatchObject([{ title: 'Pills' }]);
  });

  test('stopping it is not reported as a failure', async () => {
    const { owner, phone, finishUpload } = await hangUpload();

    await owner.run(stopSharing(SOUP.id));
    await act(finishUpload);

    expect(announcements(phone)).toEqual(['No longer shared: Soup']);
  });

  test('its progress does not go through the library again', async () => {
    const { owner } = await hangUpload();
    await wait(A_MINUTE);
    const outbox = selectOutbox(owner.state());
    const problem = selectWorstShareProblem(owner.state());

    await owner.run(uploadProgressed({ key: outbox[0].key, fraction: 0.5 }));

    expect(selectOutbox(owner.state())).toBe(outbox);
    expect(selectWorstShareProblem(owner.state())).toBe(problem);
  });
});

describe('when 200 jobs wait and the server is down', () => {
  async function startDuringOutage() {
    const server = createTestServer();
    failTimes(server, 5, UPLOAD);
    const memos = Array.from({ length: 200 }, (_, number) =>
      sampleMemo(number, {
        shareState: 'uploading',
        shareKey: numberedId(3, number),
      }),
    );
    const { phone } = await createRelative('Mum', server, memos);
    await wait(A_MINUTE);
    return phone;
  }

  test('the outbox backs off as a whole', async () => {
    const phone = await startDuringOutage();

    expect(requestsTo(phone, UPLOAD)).toHaveLength(5);
  });

  test('an iPhone’s scan sheet does not end the backoff', async () => {
    const phone = await startDuringOutage();

    await act(() => phone.setAppState('inactive'));
    await act(() => phone.setAppState('active'));

    expect(requestsTo(phone, UPLOAD)).toHaveLength(5);
  });

  test('the delay and the result are each announced once', async () => {
    const phone = await startDuringOutage();

    await wait(A_MINUTE);

    expect(announcements(phone)).toEqual([
      'Sharing is delayed for 200 memos. Tapeko keeps trying.',
      '200 memos are now shared online.',
    ]);
  });
});

describe('while a revocation keeps failing', () => {
  async function backOffForMinutes() {
    const server = createTestServer();
    const pills = await putShare(server, PILLS);
    const soup = await putShare(server, SOUP);
    const owner = await createRelative('Mum', server, [pills.memo, soup.memo]);
    failTimes(server, 8, REVOKE);
    await owner.run(stopSharing(SOUP.id));
    await wait(5 * A_MINUTE);
    return { server, owner };
  }

  test('a new correction does not wait for the backoff', async () => {
    const { server, owner } = await backOffForMinutes();

    await owner.replace(PILLS.id, 'Two pills');

    expect(server.liveShares()[0].words).toBe('Two pills');
  });

  test('a new correction that fails is retried within seconds', async () => {
    const { server, owner } = await backOffForMinutes();
    failTimes(server, 5, REVOKE);
    server.failNext(503, UPDATE);
    await owner.replace(PILLS.id, 'Two pills');

    await wait(10_000);

    expect(server.liveShares()[0].words).toBe('Two pills');
  });

  test('it is tried until the server confirms it', async () => {
    const { server } = await backOffForMinutes();

    await wait(5 * A_MINUTE);

    expect(server.liveShares()).toMatchObject([{ title: 'Pills' }]);
  });
});
