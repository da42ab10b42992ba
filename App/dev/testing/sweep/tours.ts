import { FIRST_STEPS, PAYING, SETTINGS } from './everydayTours';
import { OTHERS_TAGS, VISITING } from './listeningTours';
import { BROWSING, EDITING, SHARING } from './memoTours';
import { LABELLING_SEVERAL, RECORDING, TYPING } from './recordingTours';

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
  places: VISITING,
  'other people’s tags': OTHERS_TAGS,
};
