import type { Database } from './database/connection';
import type { PageSender } from './pages/send';
import type { PlaceCache } from './places/cache';
import type { Settings } from './settings';

/** What the routes of one running instance share. */
export type Context = {
  settings: Settings;
  database: Database;
  /** Its own connections, so that listeners never hold up anything else. */
  audioDatabase: Database;
  placeCache: PlaceCache;
  sendPage: PageSender;
};
