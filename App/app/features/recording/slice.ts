import {
  createSelector,
  createSlice,
  type PayloadAction,
} from '@reduxjs/toolkit';

import type { Draft } from '@tapeko/data/memos/draft';
import { hasContent } from '@tapeko/data/memos/memo';

/** `calledOff`: the take was ended while the microphone was still opening. */
type MicrophonePhase = 'closed' | 'opening' | 'calledOff' | 'open';
type Microphone = { phase: MicrophonePhase; draftId: string | null };

type RecordingState = {
  drafts: Record<string, Draft>;
  microphone: Microphone;
  /** While a draft is on screen, tags and links that arrive are ignored. */
  isDraftOnScreen: boolean;
};

const initialState: RecordingState = {
  drafts: {},
  microphone: { phase: 'closed', draftId: null },
  isDraftOnScreen: false,
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    draftAdded(state, { payload: draft }: PayloadAction<Draft>) {
      state.drafts[draft.id] = draft;
    },
    draftEdited(
      state,
      { payload }: PayloadAction<Partial<Draft> & { id: string }>,
    ) {
      const draft = state.drafts[payload.id];
      if (draft) Object.assign(draft, payload);
    },
    draftRemoved(state, { payload: id }: PayloadAction<string>) {
      const { [id]: _removed, ...others } = state.drafts;
      state.drafts = others;
    },
    microphoneChanged(state, { payload }: PayloadAction<Microphone>) {
      state.microphone = payload;
    },
    draftShown(state, { payload }: PayloadAction<boolean>) {
      state.isDraftOnScreen = payload;
    },
  },
  selectors: {
    selectDraft: (state, id: string): Draft | undefined => state.drafts[id],
    selectUnsavedDrafts: createSelector(
      [(state: RecordingState) => state.drafts],
      drafts => Object.values(drafts).filter(hasContent),
    ),
    /** Record can open over Label several, so each asks about its own draft. */
    selectMicrophone: ({ microphone }, draftId: string): MicrophonePhase =>
      microphone.draftId === draftId ? microphone.phase : 'closed',
    selectIsMicrophoneInUse: state => state.microphone.phase !== 'closed',
    selectIgnoresTags: state =>
      state.isDraftOnScreen || state.microphone.phase !== 'closed',
  },
});

export const {
  draftAdded,
  draftEdited,
  draftRemoved,
  microphoneChanged,
  draftShown,
} = recordingSlice.actions;
export const {
  selectDraft,
  selectUnsavedDrafts,
  selectMicrophone,
  selectIsMicrophoneInUse,
  selectIgnoresTags,
} = recordingSlice.selectors;
