import { isNotNull } from 'drizzle-orm';
import {
  bigint,
  boolean,
  customType,
  date,
  foreignKey,
  index,
  integer,
  json,
  numeric,
  pgSequence,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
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

/**
 * A row for each change to a place that visitors can notice, numbered in commit order.
 * Triggers on `places` write it, so that no edit can forget to: see migration 0005.
 */
export const placeRevisions = pgTable('place_revisions', {
  /** Random, because a restored dump gives out the same numbers again. */
  id: uuid().primaryKey().defaultRandom(),
  number: bigint({ mode: 'number' }).notNull().generatedAlwaysAsIdentity(),
  venueId: text().notNull(),
});

/** The latest revision of each place that a venue has ever shown. The same triggers write it. */
export const placeChanges = pgTable(
  'place_changes',
  {
    placeId: text().notNull(),
    venueId: text().notNull(),
    revisionId: uuid().notNull(),
    revisionNumber: bigint({ mode: 'number' }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.placeId, table.venueId] }),
    index('place_changes_by_revision').on(table.venueId, table.revisionNumber),
  ],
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

export const families = pgTable('families', {
  id: uuid().primaryKey().defaultRandom(),
  /** The number of the latest write. */
  revisionNumber: bigint({ mode: 'number' }).notNull().default(0),
  /** The sum of its records' sizes, kept here so that no write has to add them up. */
  size: bigint({ mode: 'number' }).notNull().default(0),
});

/** Erasing a family erases every row that has this column. */
const ownedByFamily = {
  familyId: uuid()
    .notNull()
    .references(() => families.id, { onDelete: 'cascade' }),
};

export const familyPhones = pgTable(
  'family_phones',
  {
    ...ownedByFamily,
    id: uuid().notNull(),
    secretHash: text().notNull().unique('family_phones_by_secret'),
    /** Encrypted. */
    name: text().notNull(),
    startedFamily: boolean().notNull(),
    hasRevision: bigint({ mode: 'number' }).notNull().default(0),
    joinedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
    lastCheckedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [primaryKey({ columns: [table.familyId, table.id] })],
);

export const familyInvitations = pgTable(
  'family_invitations',
  {
    ...ownedByFamily,
    idHash: text().primaryKey(),
    state: text()
      .$type<'open' | 'used' | 'cancelled'>()
      .notNull()
      .default('open'),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('family_invitations_by_family').on(table.familyId)],
);

/** Every revision ever given out, because a phone may still hold it as its cursor. */
export const familyRevisions = pgTable(
  'family_revisions',
  {
    ...ownedByFamily,
    id: uuid().notNull(),
    number: bigint({ mode: 'number' }).notNull(),
  },
  table => [primaryKey({ columns: [table.familyId, table.id] })],
);

export const familyRecords = pgTable(
  'family_records',
  {
    ...ownedByFamily,
    id: uuid().notNull(),
    revisionId: uuid().notNull(),
    revisionNumber: bigint({ mode: 'number' }).notNull(),
    /** Encrypted. */
    data: text().notNull(),
    recordingId: uuid(),
    /** The bytes of its data and its recording. */
    size: integer().notNull(),
    writtenAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    primaryKey({ columns: [table.id, table.familyId] }),
    index('family_records_by_revision').on(
      table.familyId,
      table.revisionNumber,
    ),
    index('family_records_by_recording').on(table.recordingId),
  ],
);

export const familyRecordings = pgTable(
  'family_recordings',
  {
    ...ownedByFamily,
    id: uuid().notNull(),
    size: integer().notNull(),
    chunkCount: integer().notNull(),
    /** Null once a record names the recording. */
    unclaimedSince: timestamp({ withTimezone: true }).defaultNow(),
  },
  table => [
    primaryKey({ columns: [table.familyId, table.id] }),
    index('family_recordings_unclaimed')
      .on(table.familyId, table.unclaimedSince)
      .where(isNotNull(table.unclaimedSince)),
  ],
);

export const familyChunks = pgTable(
  'family_chunks',
  {
    familyId: uuid().notNull(),
    recordingId: uuid().notNull(),
    position: integer().notNull(),
    /** Encrypted. */
    audio: bytea().notNull(),
  },
  table => [
    primaryKey({
      columns: [table.familyId, table.recordingId, table.position],
    }),
    foreignKey({
      name: 'family_chunks_recording_fk',
      columns: [table.familyId, table.recordingId],
      foreignColumns: [familyRecordings.familyId, familyRecordings.id],
    }).onDelete('cascade'),
  ],
);
