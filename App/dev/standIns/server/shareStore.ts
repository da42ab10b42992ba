import { SHARE_KEY_HEADER, shareFieldsSchema } from '@tapeko/data/api/shares';
import { MAX_UPLOAD_BYTES } from '@tapeko/data/limits';
import { linkUrl } from '@tapeko/data/links';

import type { HttpRequest, HttpResponse } from '@app/services/network';

import { json, NO_CONTENT, problem } from './answers';

export type LiveShare = {
  shareId: string;
  url: string;
  title: string;
  useBy: string;
  /** A test phone's recordings are text. */
  words: string;
};

type Share = LiveShare & {
  device: string | undefined;
  key: string | undefined;
  mediaUrl: string;
  revoked: boolean;
};

type ShareStore = {
  create(request: HttpRequest): Promise<HttpResponse>;
  update(shareId: string, request: HttpRequest): Promise<HttpResponse>;
  revokeByKey(request: HttpRequest): HttpResponse;
  get(shareId: string): HttpResponse;
  live(): LiveShare[];
  wordsAt(mediaUrl: string): string | null;
  takeDown(shareId: string): void;
};

function hasKeyOf(share: Share, { headers }: HttpRequest): boolean {
  return share.key !== undefined && share.key === headers[SHARE_KEY_HEADER];
}

function isOwner(share: Share, request: HttpRequest): boolean {
  return (
    share.device === request.headers.Authorization || hasKeyOf(share, request)
  );
}

export function createShareStore(origin: string): ShareStore {
  const shares: Share[] = [];
  let recordingCount = 0;

  function find(shareId: string): Share | undefined {
    return shares.find(share => share.shareId === shareId);
  }

  function unrevoked(): Share[] {
    return shares.filter(share => !share.revoked);
  }

  function findOrAdd(request: HttpRequest): Share {
    const known = shares.find(share => hasKeyOf(share, request));
    if (known) return known;

    // As long as a real id, so that its link needs as much room on a tag.
    const shareId = `share-${String(shares.length + 1).padStart(16, '0')}`;
    const share: Share = {
      shareId,
      url: linkUrl({ kind: 'share', id: shareId }, origin),
      title: '',
      useBy: '',
      words: '',
      device: request.headers.Authorization,
      key: request.headers[SHARE_KEY_HEADER],
      mediaUrl: '',
      revoked: false,
    };
    shares.push(share);
    return share;
  }

  /** A refused form leaves no share behind, so the share is chosen last. */
  async function save(
    form: FormData,
    chooseShare: () => Share,
    status: number,
  ): Promise<HttpResponse> {
    const audio = form.get('audio');
    const fields = shareFieldsSchema.safeParse({
      title: form.get('title') ?? undefined,
      useBy: form.get('useBy') ?? undefined,
    });
    if (typeof audio === 'string' || !fields.success) return problem(400);
    if (audio && audio.size > MAX_UPLOAD_BYTES) return problem(413);
    if (audio?.size === 0) return problem(415);

    const words = await audio?.text();
    const share = chooseShare();
    if (share.revoked) return problem(410);
    share.title = fields.data.title ?? share.title;
    share.useBy = fields.data.useBy ?? share.useBy;
    if (words) {
      recordingCount += 1;
      share.words = words;
      share.mediaUrl = `${origin}/media/${share.shareId}/${recordingCount}.m4a`;
    }
    return json({ shareId: share.shareId, url: share.url }, status);
  }

  return {
    async create(request) {
      const form = request.body;
      if (!(form instanceof FormData)) return problem(415);
      if (!form.has('audio')) return problem(400);
      return save(form, () => findOrAdd(request), 201);
    },
    async update(shareId, request) {
      const share = find(shareId);
      if (!(request.body instanceof FormData)) return problem(415);
      if (!share) return problem(404);
      if (!isOwner(share, request)) return problem(403);
      return save(request.body, () => share, 200);
    },
    revokeByKey(request) {
      if (!request.headers[SHARE_KEY_HEADER]) return problem(400);
      // An unknown key gets a tombstone, so that an upload still in flight is refused.
      findOrAdd(request).revoked = true;
      return NO_CONTENT;
    },
    get(shareId) {
      const share = find(shareId);
      if (!share) return problem(404);
      if (share.revoked) return problem(410);
      const { title, useBy, mediaUrl } = share;
      return json({ title, useBy, mediaUrl });
    },
    live: () =>
      unrevoked().map(({ shareId, url, title, useBy, words }) => ({
        shareId,
        url,
        title,
        useBy,
        words,
      })),
    wordsAt: mediaUrl =>
      unrevoked().find(share => share.mediaUrl === mediaUrl)?.words ?? null,
    takeDown(shareId) {
      const share = find(shareId);
      if (share) share.revoked = true;
    },
  };
}
