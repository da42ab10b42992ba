import * as z from 'zod';

import { deviceSchema } from '@tapeko/data/api/devices';
import {
  newOrderSchema,
  orderSchema,
  pricesSchema,
} from '@tapeko/data/api/orders';
import { pageQuerySchema } from '@tapeko/data/api/paging';
import {
  placeAnswerSchema,
  placeQuerySchema,
  venueChangesQuerySchema,
  venueChangesSchema,
  venuePlacesQuerySchema,
  venuePlacesSchema,
} from '@tapeko/data/api/places';
import {
  SHARE_KEY_HEADER,
  sharedMemoSchema,
  shareFieldsSchema,
  shareKeySchema,
  shareLinkSchema,
} from '@tapeko/data/api/shares';
import { usageReportSchema } from '@tapeko/data/api/usage';
import { MAX_UPLOAD_BYTES } from '@tapeko/data/limits';

import { HTML, json, type Operation } from './operation';

const keyHeader = z.object({ [SHARE_KEY_HEADER]: shareKeySchema });
const upload = shareFieldsSchema.extend({
  audio: z.file().max(MAX_UPLOAD_BYTES),
});

export const APP_OPERATIONS: Operation[] = [
  {
    method: 'get',
    path: '/places/{id}',
    summary: 'Read a place in the closest language',
    query: placeQuerySchema,
    response: json(placeAnswerSchema),
    errorStatuses: [404],
  },
  {
    method: 'get',
    path: '/venues/{venueId}/places',
    summary: 'List the active places of a venue',
    query: venuePlacesQuerySchema,
    response: json(venuePlacesSchema),
  },
  {
    method: 'get',
    path: '/venues/{venueId}/changes',
    summary: 'List the places that were changed or hidden since a revision',
    query: venueChangesQuerySchema,
    response: json(venueChangesSchema),
  },
  {
    method: 'post',
    path: '/devices',
    summary: 'Get an anonymous device token',
    status: 201,
    response: json(deviceSchema),
    errorStatuses: [429],
  },
  {
    method: 'post',
    path: '/shares',
    summary: 'Share a memo',
    token: 'device',
    headers: keyHeader.partial(),
    body: { 'multipart/form-data': upload },
    status: 201,
    response: json(shareLinkSchema),
    errorStatuses: [409, 410, 413, 415, 429],
  },
  {
    method: 'put',
    path: '/shares/{shareId}',
    summary: 'Change the audio, title or use-by date of a share',
    token: 'device',
    headers: keyHeader.partial(),
    body: { 'multipart/form-data': upload.partial() },
    response: json(shareLinkSchema),
    errorStatuses: [403, 404, 409, 410, 413, 415, 429],
  },
  {
    method: 'delete',
    path: '/shares/{shareId}',
    summary: 'Revoke a share',
    token: 'device',
    headers: keyHeader.partial(),
    status: 204,
    errorStatuses: [403, 404],
  },
  {
    method: 'delete',
    path: '/shares',
    summary: 'Revoke the share of a key, even before its upload arrives',
    token: 'device',
    headers: keyHeader,
    status: 204,
    errorStatuses: [429],
  },
  {
    method: 'get',
    path: '/s/{shareId}',
    summary: 'Read a shared memo',
    response: { ...json(sharedMemoSchema), ...HTML },
    errorStatuses: [404, 410],
  },
  {
    method: 'get',
    path: '/media/{shareId}/{recordingId}.m4a',
    summary: 'Stream a shared recording. A Range gets 206',
    headers: z.object({ Range: z.string().optional() }),
    response: { 'audio/mp4': z.file() },
    errorStatuses: [404, 410, 416],
  },
  {
    method: 'get',
    path: '/plans',
    summary: 'List the plans for sale',
    response: json(pricesSchema),
  },
  {
    method: 'post',
    path: '/orders',
    summary: 'Open an order, which may renew an earlier one',
    token: 'device',
    body: json(newOrderSchema),
    status: 201,
    response: json(orderSchema),
    errorStatuses: [404, 409, 429],
  },
  {
    method: 'get',
    path: '/orders/{key}',
    summary: 'Read an order',
    response: { ...json(orderSchema), ...HTML },
    errorStatuses: [404],
  },
  {
    method: 'post',
    path: '/events',
    summary: 'Add to the daily usage counts',
    body: json(usageReportSchema),
    status: 204,
    errorStatuses: [429],
  },
  {
    method: 'get',
    path: '/p/{id}',
    summary: 'Show a place without the app',
    query: placeQuerySchema,
    response: HTML,
  },
  {
    method: 'get',
    path: '/m/{token}',
    summary: 'Explain a personal tag',
    response: HTML,
  },
  {
    method: 'get',
    path: '/more/{placeId}',
    summary: "Show the other items of a place's venue",
    query: placeQuerySchema.extend({ after: pageQuerySchema.shape.after }),
    response: HTML,
  },
  {
    method: 'get',
    path: '/f/{id}',
    summary: 'Explain an invitation, without using it up',
    response: HTML,
  },
  { method: 'get', path: '/', summary: 'Say what Tapeko is', response: HTML },
  {
    method: 'get',
    path: '/privacy',
    summary: 'Show the privacy policy',
    response: HTML,
  },
  {
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'Let links open the iOS app',
    response: json(z.looseObject({})),
  },
  {
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: 'Let links open the Android app',
    response: json(z.array(z.looseObject({}))),
  },
  {
    method: 'get',
    path: '/healthz',
    summary: 'Check the server and its database',
    response: json(z.object({ status: z.literal('ok') })),
    errorStatuses: [503],
  },
];
