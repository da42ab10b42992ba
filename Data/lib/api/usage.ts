import * as z from 'zod';

const MAX_EVENTS_PER_REPORT = 500;

/** A closed list, so that an event can carry no token, id or text. */
export const usageEventSchema = z.enum([
  'app_opened',
  'memo_recorded',
  'memo_typed',
  'memo_played',
  'memo_replaced',
  'tag_locked',
  'text_tag_read',
  'place_heard',
  'share_created',
  'share_played',
  // Only earlier releases of the app report this one.
  'nearby_sent',
  'backup_made',
  'backup_restored',
  'paywall_shown',
]);
export type UsageEvent = z.infer<typeof usageEventSchema>;

/** `POST /events`. A name counts once for each time it appears. */
export const usageReportSchema = z.strictObject({
  events: z.array(usageEventSchema).max(MAX_EVENTS_PER_REPORT),
});
