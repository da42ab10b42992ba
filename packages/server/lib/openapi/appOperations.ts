import * as z from 'zod';

import { deviceSchema } from '@tapeko/data/api/devices';
import {
  newOrderSchema,
  orderSchema,
  pricesSchema,
} from '@tapeko/data/api/orders';
import {
  placeQuerySchema,
  placeSchema,
  venuePlacesQuerySchema,
  venuePlacesSchema,
} from '@tapeko/data/api/places';
import {
  SHARE_KEY_HEADER,
  sharedMemoSchema,
  shareKeySchema,
  shareLinkSchema,
  shareTitleSchema,
} from '@tapeko/data/api/shares';
import { usageReportSchema } from '@tapeko/data/api/usage';
import { MAX_UPLOAD_BYTES } from '@tapeko/data/limits';

import { json, type Operation, PAGE } from './operation';

const keyHeader = z.object({ [SHARE_KEY_HEADER]: shareKeySchema });
const upload = z.object({
  audio: z.file().max(MAX_UPLOAD_BYTES),
  title: shareTitleSchema.optional(),
});

export const APP_OPERATIONS: Operation[] = [
  {
    method: 'get',
    path: '/places/{id}',
    summary: 'Read a place in the closest language',
    query: placeQuerySchema,
    answer: json(placeSchema),
    refusals: [404],
  },
  {
    method: 'get',
    path: '/venues/{venueId}/places',
    summary: 'List the active places of a venue',
    query: venuePlacesQuerySchema,
    answer: json(venuePlacesSchema),
  },
  {
    method: 'post',
    path: '/devices',
    summary: 'Get an anonymous device token',
    status: 201,
    answer: json(deviceSchema),
    refusals: [429],
  },
  {
    method: 'post',
    path: '/shares',
    summary: 'Share a memo',
    token: 'device',
    headers: keyHeader.partial(),
    body: { 'multipart/form-data': upload },
    status: 201,
    answer: json(shareLinkSchema),
    refusals: [409, 410, 413, 415, 429],
  },
  {
    method: 'put',
    path: '/shares/{shareId}',
    summary: 'Change the audio or title of a share',
    token: 'device',
    headers: keyHeader.partial(),
    body: { 'multipart/form-data': upload.partial() },
    answer: json(shareLinkSchema),
    refusals: [403, 404, 409, 410, 413, 415, 429],
  },
  {
    method: 'delete',
    path: '/shares/{shareId}',
    summary: 'Revoke a share',
    token: 'device',
    headers: keyHeader.partial(),
    status: 204,
    refusals: [403, 404],
  },
  {
    method: 'delete',
    path: '/shares',
    summary: 'Revoke the share of a key, even before its upload arrives',
    token: 'device',
    headers: keyHeader,
    status: 204,
    refusals: [429],
  },
  {
    method: 'get',
    path: '/s/{shareId}',
    summary: 'Read a shared memo',
    answer: { ...json(sharedMemoSchema), ...PAGE },
    refusals: [404, 410],
  },
  {
    method: 'get',
    path: '/media/{shareId}/{recordingId}.m4a',
    summary: 'Stream a shared recording. A Range gets 206',
    headers: z.object({ Range: z.string().optional() }),
    answer: { 'audio/mp4': z.file() },
    refusals: [404, 410, 416],
  },
  {
    method: 'get',
    path: '/plans',
    summary: 'List the plans for sale',
    answer: json(pricesSchema),
  },
  {
    method: 'post',
    path: '/orders',
    summary: 'Open an order',
    token: 'device',
    body: json(newOrderSchema),
    status: 201,
    answer: json(orderSchema),
    refusals: [409, 429],
  },
  {
    method: 'get',
    path: '/orders/{key}',
    summary: 'Read an order',
    answer: { ...json(orderSchema), ...PAGE },
    refusals: [404],
  },
  {
    method: 'post',
    path: '/events',
    summary: 'Add to the daily usage counts',
    body: json(usageReportSchema),
    status: 204,
    refusals: [429],
  },
  {
    method: 'get',
    path: '/p/{id}',
    summary: 'Show a place without the app',
    query: placeQuerySchema,
    answer: PAGE,
  },
  {
    method: 'get',
    path: '/m/{token}',
    summary: 'Explain a personal tag',
    answer: PAGE,
  },
  {
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'Let links open the iOS app',
    answer: json(z.looseObject({})),
  },
  {
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: 'Let links open the Android app',
    answer: json(z.array(z.looseObject({}))),
  },
  {
    method: 'get',
    path: '/healthz',
    summary: 'Check the server and its database',
    answer: json(z.object({ status: z.literal('ok') })),
    refusals: [503],
  },
];
