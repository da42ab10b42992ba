import { eq, sql } from 'drizzle-orm';
import { Router } from 'express';

import type { SharedMemo } from '@tapeko/data/api/shares';

import type { Context } from '../context';
import { recordings, shares } from '../database/schema';
import { lookupId } from '../http/params';
import { prefersPage } from '../pages/send';
import { goneRecording, revokedShare, unknownShare } from './errors';
import { sendRecording } from './media';
import { createSliceReader, SLICE_BYTES } from './slices';

/** Nothing here is cached, so a revoke holds on every instance at once. */
export function listenerRoutes({
  settings,
  database,
  audioDatabase,
  sendPage,
}: Context): Router {
  const router = Router();
  const readSlice = createSliceReader(audioDatabase);
  const findShare = database
    .select({ title: shares.title, recordingId: recordings.id })
    .from(shares)
    .leftJoin(recordings, eq(recordings.shareId, shares.id))
    .where(eq(shares.id, sql.placeholder('shareId')))
    .prepare('shared_memo');

  router.get('/s/:shareId', async (request, response) => {
    const shareId = lookupId(request, 'shareId');
    const [share] = await findShare.execute({ shareId });
    if (!share) throw unknownShare();
    if (!share.recordingId) throw revokedShare();

    const { title } = share;
    const mediaPath = `/media/${shareId}/${share.recordingId}.m4a`;
    if (prefersPage(request)) {
      sendPage(response, { template: 'share', title, mediaPath });
    } else {
      const mediaUrl = settings.PUBLIC_URL + mediaPath;
      response.json({ title, mediaUrl } satisfies SharedMemo);
    }
  });

  router.get('/media/:shareId/:recordingId.m4a', async (request, response) => {
    const shareId = lookupId(request, 'shareId');
    const address = { shareId, recordingId: lookupId(request, 'recordingId') };
    const opening = await readSlice(address, 0, SLICE_BYTES);
    if (!opening) {
      const [share] = await findShare.execute({ shareId });
      throw share ? goneRecording() : unknownShare();
    }
    await sendRecording(request, response, {
      opening,
      read: (start, length) => readSlice(address, start, length),
    });
  });

  return router;
}
