import { eq, sql } from 'drizzle-orm';
import { Router } from 'express';

import type { SharedMemo } from '@tapeko/data/api/shares';

import type { Context } from '../context';
import { recordings, shares } from '../database/schema';
import { idParam } from '../http/params';
import { prefersHtml } from '../pages/send';
import {
  recordingGoneError,
  revokedShareError,
  unknownShareError,
} from './errors';
import { sendRecording } from './media';

/** Every request looks its share up, so a revoke holds on every instance at once. */
export function listenerRoutes({
  settings,
  readDatabase,
  sliceCache,
  sendPage,
}: Context): Router {
  const router = Router();
  const findShare = readDatabase
    .select({
      title: shares.title,
      useBy: shares.useBy,
      recording: { id: recordings.id, size: recordings.size },
    })
    .from(shares)
    .leftJoin(recordings, eq(recordings.shareId, shares.id))
    .where(eq(shares.id, sql.placeholder('shareId')))
    .prepare('shared_memo');

  router.get('/s/:shareId', async (request, response) => {
    const shareId = idParam(request, 'shareId');
    const [share] = await findShare.execute({ shareId });
    if (!share) throw unknownShareError();
    if (!share.recording) throw revokedShareError();

    const { title, useBy } = share;
    const mediaPath = `/media/${shareId}/${share.recording.id}.m4a`;
    if (prefersHtml(request)) {
      sendPage(response, { template: 'share', title, useBy, mediaPath });
    } else {
      const mediaUrl = settings.PUBLIC_URL + mediaPath;
      response.json({ title, useBy, mediaUrl } satisfies SharedMemo);
    }
  });

  router.get('/media/:shareId/:recordingId.m4a', async (request, response) => {
    const shareId = idParam(request, 'shareId');
    const recordingId = idParam(request, 'recordingId');
    const [share] = await findShare.execute({ shareId });
    if (!share) throw unknownShareError();
    if (share.recording?.id !== recordingId) throw recordingGoneError();

    await sendRecording(request, response, {
      size: share.recording.size,
      readSlice: offset => sliceCache.read(recordingId, offset),
    });
  });

  return router;
}
