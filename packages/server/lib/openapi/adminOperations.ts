import * as z from 'zod';

import {
  orderRecordSchema,
  orderRecordsQuerySchema,
  orderRecordsSchema,
} from '@tapeko/data/api/admin/orders';
import {
  placeItemInputSchema,
  placeItemsQuerySchema,
  placeItemsSchema,
  taggedPlaceItemSchema,
} from '@tapeko/data/api/admin/places';
import {
  importQuerySchema,
  importReportSchema,
} from '@tapeko/data/api/admin/spreadsheets';
import {
  largestQuerySchema,
  largestSharesSchema,
  storageReportSchema,
} from '@tapeko/data/api/admin/storage';
import {
  usageCountsSchema,
  usageQuerySchema,
} from '@tapeko/data/api/admin/usage';

import { json, type Operation } from './operation';

const XLSX =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';

const operations: Operation[] = [
  {
    method: 'get',
    path: '/admin/places',
    summary: 'List items, inactive ones too',
    query: placeItemsQuerySchema,
    response: json(placeItemsSchema),
  },
  {
    method: 'get',
    path: '/admin/places/{id}',
    summary: 'Read an item in all its languages',
    response: json(taggedPlaceItemSchema),
    errorStatuses: [404],
  },
  {
    method: 'put',
    path: '/admin/places/{id}',
    summary: 'Create or replace an item',
    body: json(placeItemInputSchema),
    response: json(taggedPlaceItemSchema),
    errorStatuses: [409],
  },
  {
    method: 'delete',
    path: '/admin/places/{id}',
    summary: 'Deactivate an item',
    status: 204,
    errorStatuses: [404],
  },
  {
    method: 'post',
    path: '/admin/venues/{venueId}/import',
    summary: 'Import a spreadsheet, all of it or nothing',
    query: importQuerySchema,
    body: { 'text/csv': z.file(), [XLSX]: z.file() },
    response: json(importReportSchema),
    errorStatuses: [409, 413, 422],
  },
  {
    method: 'get',
    path: '/admin/venues/{venueId}/export',
    summary: 'Export a venue with the address for each tag',
    response: { 'text/csv': z.string() },
    errorStatuses: [404],
  },
  {
    method: 'get',
    path: '/admin/storage',
    summary: 'Report all stored audio, and who stores the most',
    query: largestQuerySchema,
    response: json(storageReportSchema),
  },
  {
    method: 'get',
    path: '/admin/shares',
    summary: 'List the largest shares',
    query: largestQuerySchema,
    response: json(largestSharesSchema),
  },
  {
    method: 'delete',
    path: '/admin/devices/{deviceId}/shares',
    summary: 'Take down every share of a device',
    status: 204,
    errorStatuses: [404],
  },
  {
    method: 'delete',
    path: '/admin/shares/{shareId}',
    summary: 'Take a share down',
    status: 204,
    errorStatuses: [404],
  },
  {
    method: 'get',
    path: '/admin/orders',
    summary: 'List orders',
    query: orderRecordsQuerySchema,
    response: json(orderRecordsSchema),
  },
  {
    method: 'post',
    path: '/admin/orders/{reference}/paid',
    summary: 'Mark an order paid',
    response: json(orderRecordSchema),
    errorStatuses: [404],
  },
  {
    method: 'post',
    path: '/admin/orders/{reference}/refunded',
    summary: 'Mark an order refunded',
    response: json(orderRecordSchema),
    errorStatuses: [404],
  },
  {
    method: 'get',
    path: '/admin/usage',
    summary: 'Read the daily usage counts',
    query: usageQuerySchema,
    response: json(usageCountsSchema),
  },
];

export const ADMIN_OPERATIONS = operations.map((operation): Operation => ({
  ...operation,
  token: 'admin',
}));
