import { MAX_UPLOAD_BYTES } from '@tapeko/data/limits';
import { withShareEnded } from '@tapeko/data/memos/changes';
import type { Memo } from '@tapeko/data/memos/memo';
import { type ShareJob, withSentConfirmed } from '@tapeko/data/memos/shareJobs';

import type { AppThunk } from '@app/redux/store';
import { audioFile } from '@app/features/memos/audioFiles';
import { memoName } from '@app/features/memos/describeMemo';
import { changeMemo, getMemo } from '@app/features/memos/library';
import { countUsage } from '@app/features/usage/slice';
import { statusOf } from '@app/api/request';
import { AppError, getErrorCode } from '@app/errors';
import type { FileService, UploadPart } from '@app/services/files';

import { uploadProgressed } from './slice';

const FIRST_UPLOAD_TRIES = 3;
/** Over the device's quota, too large, or not AAC. */
const AUDIO_REFUSED = [409, 413, 415];

export function isShareGone(error: unknown): boolean {
  return statusOf(error) === 404 || statusOf(error) === 410;
}

async function audioPartOf(
  memo: Memo,
  files: FileService,
): Promise<UploadPart> {
  const path = audioFile(files, memo.audioPath ?? '');
  // Uploading a missing file would fail just as being offline does.
  if (
    !(await files.exists(path)) ||
    (await files.size(path)) > MAX_UPLOAD_BYTES
  )
    throw new AppError('notSendable');
  return files.audioUploadPart(path);
}

/** The user may have ended this share while its request was under way. */
function changeIfStillShared(
  { memoId, key }: ShareJob,
  change: (memo: Memo) => Memo,
): AppThunk<Promise<Memo>> {
  return changeMemo(memoId, memo =>
    memo.shareKey === key ? change(memo) : memo,
  );
}

function upload(job: ShareJob): AppThunk {
  return async (dispatch, getState, { api, files, i18n, speaker }) => {
    const { key } = job;
    const sent = getMemo(getState(), job.memoId);
    const { shareId, url } = await api.createShare({
      key,
      title: sent.title,
      audio: await audioPartOf(sent, files),
      onProgress: fraction => dispatch(uploadProgressed({ key, fraction })),
    });
    const current = getMemo(getState(), job.memoId);
    if (current.shareKey !== key) return;
    // Said first, because the Share screen answers the change by asking for the tag.
    speaker.announce(
      i18n.t('share.nowShared', { name: memoName(current, i18n) }),
    );
    await dispatch(
      changeIfStillShared(job, memo => ({
        ...withSentConfirmed(memo, sent),
        shareState: 'shared',
        shareId,
        shareUrl: url,
      })),
    );
    dispatch(countUsage('share_created'));
  };
}

function update(job: ShareJob): AppThunk {
  return async (dispatch, getState, { api, files, i18n, speaker }) => {
    const sent = getMemo(getState(), job.memoId);
    const audio =
      sent.shareUpdate === 'audio' ? await audioPartOf(sent, files) : null;
    await api.updateShare(sent.shareId ?? '', {
      key: job.key,
      title: sent.title,
      audio,
    });
    const updated = await dispatch(
      changeIfStillShared(job, memo => withSentConfirmed(memo, sent)),
    );
    if (updated.shareKey !== job.key || updated.shareUpdate !== 'none') return;
    speaker.announce(i18n.t('share.updated'));
  };
}

function revoke({ memoId, key }: ShareJob): AppThunk {
  return async (dispatch, _getState, { api, i18n, speaker }) => {
    await api.revokeShare(key);
    const revoked = await dispatch(
      changeMemo(memoId, memo => ({
        ...memo,
        keysToRevoke: memo.keysToRevoke.filter(other => other !== key),
      })),
    );
    if (revoked.deletedAt || revoked.shareKey) return;
    speaker.announce(i18n.t('share.ended', { name: memoName(revoked, i18n) }));
  };
}

export function doShareJob(job: ShareJob): AppThunk {
  switch (job.kind) {
    case 'upload':
      return upload(job);
    case 'update':
      return update(job);
    case 'revoke':
      return revoke(job);
  }
}

/** Resolves true if it dropped the job. A revocation is never dropped. */
export function giveUpIfHopeless(
  job: ShareJob,
  error: unknown,
  tries: number,
): AppThunk<Promise<boolean>> {
  const isGone = isShareGone(error);
  const isRefused =
    AUDIO_REFUSED.includes(statusOf(error) ?? 0) ||
    getErrorCode(error) === 'notSendable';
  const isOutOfTries = job.kind === 'upload' && tries >= FIRST_UPLOAD_TRIES;

  function givenUp(memo: Memo): Memo {
    // No share is better than one that goes on saying the old dose.
    if (job.kind === 'update' || isGone) return withShareEnded(memo);
    // The key stays, because a try whose answer was lost may have made the share.
    return { ...memo, shareState: 'failed' };
  }

  return async (dispatch, getState, { i18n, speaker }) => {
    if (job.kind === 'revoke') return false;
    const hasEnded = getMemo(getState(), job.memoId).shareKey !== job.key;
    if (hasEnded) return true;
    if (!isGone && !isRefused && !isOutOfTries) return false;

    const memo = await dispatch(changeIfStillShared(job, givenUp));
    speaker.announce(
      i18n.t('share.uploadFailed', { name: memoName(memo, i18n) }),
    );
    return true;
  };
}
