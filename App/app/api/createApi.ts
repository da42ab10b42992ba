import * as z from 'zod';

import {
  type NewOrder,
  type Order,
  orderSchema,
  type Price,
  pricesSchema,
} from '@tapeko/data/api/orders';
import {
  type Place,
  placeSchema,
  type VenuePlaces,
  venuePlacesSchema,
} from '@tapeko/data/api/places';
import {
  SHARE_KEY_HEADER,
  type SharedMemo,
  sharedMemoSchema,
  type ShareLink,
  shareLinkSchema,
} from '@tapeko/data/api/shares';
import type { UsageEvent } from '@tapeko/data/api/usage';

import type { OnProgress, UploadPart } from '@app/services/files';

import { createDevice } from './device';
import { type ApiServices, type Call, request } from './request';

type ShareUpload = {
  key: string;
  title: string;
  audio: UploadPart | null;
  onProgress?: OnProgress;
};

export type Api = {
  registerDevice(): Promise<unknown>;
  getPlace(id: string, lang: string): Promise<Place>;
  getVenuePlaces(
    venueId: string,
    lang: string,
    after: string | null,
  ): Promise<VenuePlaces>;
  createShare(upload: ShareUpload): Promise<ShareLink>;
  updateShare(shareId: string, upload: ShareUpload): Promise<ShareLink>;
  revokeShare(key: string): Promise<null>;
  getSharedMemo(shareId: string): Promise<SharedMemo>;
  getPrices(): Promise<Price[]>;
  openOrder(order: NewOrder): Promise<Order>;
  getOrder(key: string): Promise<Order>;
  reportUsage(events: UsageEvent[]): Promise<null>;
};

/** Five minutes of audio at 80 kbit/s, a poor mobile connection. */
const UPLOAD_TIMEOUT_MS = 4 * 60 * 1000;
/** A page holds a hundred items, and nobody is waiting for it. */
const VENUE_PAGE_TIMEOUT_MS = 60 * 1000;

function uploadOptions({
  key,
  title,
  audio,
  onProgress,
}: ShareUpload): Partial<Call> {
  const body = new FormData();
  body.append('title', title);
  if (audio) body.append('audio', audio as Blob);
  return {
    body,
    headers: { [SHARE_KEY_HEADER]: key },
    onUploadProgress: onProgress,
    ...(audio && { timeoutMs: UPLOAD_TIMEOUT_MS }),
  };
}

export function createApi(services: ApiServices): Api {
  const { linkOrigin, serverUrl } = services.build;
  const device = createDevice(services);

  function get<Answer>(
    path: string,
    schema: z.ZodType<Answer>,
  ): Promise<Answer> {
    return request(services, { path }, schema);
  }

  return {
    registerDevice: device.getToken,
    getPlace: (id, lang) =>
      get(`/places/${id}?${new URLSearchParams({ lang })}`, placeSchema),
    getVenuePlaces(venueId, lang, after) {
      const query = new URLSearchParams({ lang, ...(after && { after }) });
      return request(
        services,
        {
          path: `/venues/${venueId}/places?${query}`,
          timeoutMs: VENUE_PAGE_TIMEOUT_MS,
        },
        venuePlacesSchema,
      );
    },
    createShare: upload =>
      device.request(
        { ...uploadOptions(upload), method: 'POST', path: '/shares' },
        shareLinkSchema,
      ),
    updateShare: (shareId, upload) =>
      device.request(
        { ...uploadOptions(upload), method: 'PUT', path: `/shares/${shareId}` },
        shareLinkSchema,
      ),
    revokeShare: key =>
      device.request(
        {
          method: 'DELETE',
          path: '/shares',
          headers: { [SHARE_KEY_HEADER]: key },
        },
        z.null(),
      ),
    async getSharedMemo(shareId) {
      const { title, mediaUrl } = await get(`/s/${shareId}`, sharedMemoSchema);
      if (!mediaUrl.startsWith(`${linkOrigin}/`))
        throw new Error('The audio is not on our server');
      return { title, mediaUrl: serverUrl + mediaUrl.slice(linkOrigin.length) };
    },
    getPrices: () => get('/plans', pricesSchema),
    openOrder: json =>
      device.request({ method: 'POST', path: '/orders', json }, orderSchema),
    getOrder: key => get(`/orders/${key}`, orderSchema),
    reportUsage: events =>
      request(
        services,
        { method: 'POST', path: '/events', json: { events } },
        z.null(),
      ),
  };
}
