import type { Database } from './database/connection';
import type { PageSender } from './pages/send';
import type { PlaceCache } from './places/cache';
import type { Settings } from './settings';
import type { SliceCache } from './shares/sliceCache';
import type { AudioLimits } from './storage/audioLimits';

/** What the routes of one running instance share. */
export type Context = {
  settings: Settings;
  /** For writes and for the operator's requests, which may take 30 seconds. */
  database: Database;
  /** The same database, for reads that a user waits for. They fail within 5 seconds. */
  readDatabase: Database;
  /** A separate pool for reading audio, so that downloads never block other queries. */
  audioDatabase: Database;
  audioLimits: AudioLimits;
  placeCache: PlaceCache;
  sliceCache: SliceCache;
  sendPage: PageSender;
  /** A private temporary folder for uploads that are not stored yet. */
  uploadFolder: string;
};
