import { linkPath } from '@tapeko/data/links';
import { classify, type ScanOutcome } from '@tapeko/data/tags/classify';
import { appLinkIn, type TagContent } from '@tapeko/data/tags/content';
import { targetOf } from '@tapeko/data/tags/target';

import type { AppThunk } from '@app/redux/store';
import { loadMemoFor } from '@app/features/memos/library';
import {
  selectLibraryStatus,
  selectMemoByLink,
} from '@app/features/memos/slice';
import loadLibrary from '@app/features/recording/loadLibrary';
import {
  selectIgnoresTags,
  selectUnsavedDrafts,
} from '@app/features/recording/slice';
import { awaitTag, underScanSheet } from '@app/features/tags/holdTag';
import {
  isWobble,
  noteTouch,
  sightingOfTag,
} from '@app/features/tags/sighting';
import {
  scanOpened,
  selectIsLaunching,
  sightedEarly,
  type Sighting,
} from '@app/features/tags/slice';
import { describeError } from '@app/errors';

import { openOutcome, showFailure } from './openOutcome';

/** Loading more of the library cannot change these outcomes. */
const CERTAIN: ScanOutcome['kind'][] = ['memo', 'place', 'text'];

function classifyContent(content: TagContent): AppThunk<ScanOutcome> {
  return (_dispatch, getState, { build, i18n }) =>
    classify(content, {
      origin: build.linkOrigin,
      appLanguage: i18n.language,
      findMemo: link => selectMemoByLink(getState(), link),
      drafts: selectUnsavedDrafts(getState()),
    });
}

/** A tag that launches the app needs only its own memo, however many there are. */
function loadEnoughFor(content: TagContent): AppThunk {
  return async (dispatch, _getState, { build }) => {
    const link = appLinkIn(content, build.linkOrigin);
    if (link && link.kind !== 'place')
      await dispatch(loadMemoFor(linkPath(link)));
    if (!CERTAIN.includes(dispatch(classifyContent(content)).kind))
      await dispatch(loadLibrary());
  };
}

/** Every tag and link ends up here. It never rejects: a failure gets its own screen. */
function openSighting({ content, tag }: Sighting): AppThunk {
  return async (dispatch, getState, { build, i18n, speaker }) => {
    speaker.silence();
    speaker.cue('found');
    dispatch(scanOpened());
    const isCurrent = speaker.reserve();
    try {
      if (selectLibraryStatus(getState()) !== 'loaded')
        await dispatch(loadEnoughFor(content));
      if (!isCurrent()) return;
      await dispatch(
        openOutcome(
          dispatch(classifyContent(content)),
          tag && targetOf(tag, build.linkOrigin),
        ),
      );
    } catch (error) {
      if (isCurrent()) dispatch(showFailure(describeError(error, i18n)));
    }
  };
}

/** The user pressed Scan. */
export function scanTag(): AppThunk {
  return dispatch =>
    dispatch(
      underScanSheet('scan', async () => {
        const tag = await dispatch(awaitTag('scan', async held => held));
        void dispatch(openSighting(sightingOfTag(tag)));
      }),
    );
}

/** A tag or link arrived by itself. */
export function receiveSighting(sighting: Sighting): AppThunk {
  return async (dispatch, getState) => {
    const state = getState();
    // A bank card in the phone's case is no scan.
    if (sighting.tag?.access === 'unsupported') return;
    if (selectIgnoresTags(state)) return;
    if (selectIsLaunching(state)) {
      dispatch(sightedEarly(sighting));
      return;
    }

    const hasWobbled = isWobble(state, sighting);
    dispatch(noteTouch(sighting));
    if (!hasWobbled) await dispatch(openSighting(sighting));
  };
}
