import {
  bigint,
  boolean,
  customType,
  date,
  index,
  integer,
  json,
  numeric,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

import type { OrderState } from '@tapeko/data/api/orders';
import type { UsageEvent } from '@tapeko/data/api/usage';
import type { Plan } from '@tapeko/data/entitlement';

const bytea = customType<{ data: Buffer }>({ dataType: () => 'bytea' });

export const places = pgTable(
  'places',
  {
    id: text().primaryKey(),
    venueId: text().notNull(),
    venueName: text().notNull(),
    // Not jsonb, which would lose the order of the languages.
    title: json().$type<Record<string, string>>().notNull(),
    text: json().$type<Record<string, string>>().notNull(),
    defaultLang: text().notNull(),
    active: boolean().notNull(),
  },
  table => [index('places_by_venue').on(table.venueId, table.id)],
);

export const devices = pgTable('devices', {
  id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
  tokenHash: text().notNull().unique('devices_by_token'),
});

/** Numbers uploads as they begin, across all instances. */
export const uploadNumbers = pgSequence('upload_turns');

export const shares = pgTable(
  'shares',
  {
    id: text().primaryKey(),
    deviceId: bigint({ mode: 'number' })
      .notNull()
      .references(() => devices.id),
    keyHash: text().unique('shares_by_key'),
    title: text().notNull().default(''),
    /** An ISO date, or empty. */
    useBy: text().notNull().default(''),
    // The numbers of the uploads that last set each part.
    titleUploadNumber: bigint('title_turn', { mode: 'number' })
      .notNull()
      .default(0),
    audioUploadNumber: bigint('audio_turn', { mode: 'number' })
      .notNull()
      .default(0),
    useByUploadNumber: bigint({ mode: 'number' }).notNull().default(0),
    revoked: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [index('shares_by_device').on(table.deviceId)],
);

/** A row never changes: a new recording is a new row with a new id. */
export const recordings = pgTable('recordings', {
  id: text().primaryKey(),
  shareId: text()
    .notNull()
    .unique('recordings_by_share')
    .references(() => shares.id),
  size: integer().notNull(),
  audio: bytea().notNull(),
});

export const orders = pgTable(
  'orders',
  {
    reference: text().primaryKey(),
    keyHash: text().notNull().unique('orders_by_key'),
    plan: text().$type<Plan>().notNull(),
    amount: numeric({ mode: 'number' }).notNull(),
    currency: text().notNull(),
    state: text().$type<OrderState>().notNull().default('pending'),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    paidAt: timestamp({ withTimezone: true }),
    /** Set on a renewal: the first order of the plan that it continues. */
    firstReference: text(),
  },
  table => [index('orders_by_first_reference').on(table.firstReference)],
);

export const usageCounts = pgTable(
  'usage_counts',
  {
    day: date().notNull(),
    event: text().$type<UsageEvent>().notNull(),
    count: bigint({ mode: 'number' }).notNull(),
  },
  table => [primaryKey({ columns: [table.day, table.event] })],
);
