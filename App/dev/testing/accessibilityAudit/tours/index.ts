import type { Tour } from '../driver';
import * as backup from './backupTours';
import * as family from './familyTours';
import * as home from './homeTours';
import * as memo from './memoTours';
import * as places from './placesTours';
import * as plans from './plansTours';
import * as recording from './recordingTours';
import * as scan from './scanTours';
import * as settings from './settingsTours';
import * as sharing from './sharingTours';

/** Every function that these files export is a tour. */
export const TOURS_BY_AREA: Record<string, Record<string, Tour>> = {
  backup,
  family,
  home,
  memo,
  places,
  plans,
  recording,
  scan,
  settings,
  sharing,
};
