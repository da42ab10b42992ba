import * as z from 'zod';

import {
  SHARE_KEY_HEADER,
  type SharedMemo,
  sharedMemoSchema,
  type ShareLink,
  shareLinkSchema,
} from '@tapeko/data/api/shares';

import type { OnProgress, UploadPart } from '@app/services/files';

import { requestAsDevice } from './device';
import {
  type ApiServices,
  getHttpStatus,
  request,
  type RequestOptions,
} from './request';

type ShareUpload = {
  key: string;
  title: string;
  useBy: string | null;
  audio: UploadPart | null;
  onProgress?: OnProgress;
};

/** Five minutes of audio at 80 kbit/s, a poor mobile connection. */
const UPLOAD_TIMEOUT_MS = 4 * 60 * 1000;

function uploadOptions({
  key,
  title,
  useBy,
  audio,
  onProgress,
}: ShareUpload): Partial<RequestOptions> {
  const body = new FormData();
  body.append('title', title);
  body.append('useBy', useBy ?? '');
  if (audio) body.append('audio', audio as Blob);
  return {
    body,
    headers: { [SHARE_KEY_HEADER]: key },
    onUploadProgress: onProgress,
    ...(audio && { timeoutMs: UPLOAD_TIMEOUT_MS }),
  };
}

export function createShare(
  services: ApiServices,
  upload: ShareUpload,
): Promise<ShareLink> {
  return requestAsDevice(
    services,
    { ...uploadOptions(upload), method: 'POST', path: '/shares' },
    shareLinkSchema,
  );
}

export function updateShare(
  services: ApiServices,
  shareId: string,
  upload: ShareUpload,
): Promise<ShareLink> {
  return requestAsDevice(
    services,
    { ...uploadOptions(upload), method: 'PUT', path: `/shares/${shareId}` },
    shareLinkSchema,
  );
}

export function revokeShare(services: ApiServices, key: string): Promise<null> {
  return requestAsDevice(
    services,
    { method: 'DELETE', path: '/shares', headers: { [SHARE_KEY_HEADER]: key } },
    z.null(),
  );
}

export async function getSharedMemo(
  services: ApiServices,
  shareId: string,
): Promise<SharedMemo> {
  const { linkOrigin, serverUrl } = services.build;
  const shared = await request(
    services,
    { path: `/s/${shareId}` },
    sharedMemoSchema,
  );
  if (!shared.mediaUrl.startsWith(`${linkOrigin}/`))
    throw new Error('The audio is not on our server');
  return {
    ...shared,
    mediaUrl: serverUrl + shared.mediaUrl.slice(linkOrigin.length),
  };
}

/** Whether the request failed because the share is revoked or unknown. */
export function isShareGone(error: unknown): boolean {
  const status = getHttpStatus(error);
  return status === 404 || status === 410;
}

/** Rejects if the server does not say either way. */
export async function isShareLive(
  services: ApiServices,
  shareId: string,
): Promise<boolean> {
  try {
    await getSharedMemo(services, shareId);
    return true;
  } catch (error) {
    if (isShareGone(error)) return false;
    throw error;
  }
}
