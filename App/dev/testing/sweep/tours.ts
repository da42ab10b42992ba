import { BACKING_UP } from './backupTours';
import { FIRST_STEPS, PAYING, SETTINGS } from './everydayTours';
import { OTHERS_TAGS, VISITING } from './listeningTours';
import { BROWSING, EDITING } from './memoTours';
import { LABELLING_SEVERAL, RECORDING, TYPING } from './recordingTours';
import { CHANGING_A_SHARE, SHARING } from './sharingTours';
import { CRASHING, DAMAGED_MEMOS } from './troubleTours';

/**
 * Together they pass every screen in each of its states. Each starts on a fresh
 * install that reads tags as Android does, which has the most screens.
 */
export const TOURS = {
  'first steps': FIRST_STEPS,
  settings: SETTINGS,
  paying: PAYING,
  recording: RECORDING,
  typing: TYPING,
  'labelling several': LABELLING_SEVERAL,
  browsing: BROWSING,
  editing: EDITING,
  sharing: SHARING,
  'changing a share': CHANGING_A_SHARE,
  'backing up': BACKING_UP,
  places: VISITING,
  'other people’s tags': OTHERS_TAGS,
  'damaged memos': DAMAGED_MEMOS,
  crashing: CRASHING,
};
