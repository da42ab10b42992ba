import type { Database } from './database/connection';
import type { PageSender } from './pages/send';
import type { PlaceCache } from './places/cache';
import type { Settings } from './settings';

/** What the routes of one running instance share. */
export type Context = {
  settings: Settings;
  database: Database;
  /** A separate pool for reading audio, so that downloads never block other queries. */
  audioDatabase: Database;
  placeCache: PlaceCache;
  sendPage: PageSender;
  /** A private temporary folder for uploads that are not stored yet. */
  uploadFolder: string;
};
