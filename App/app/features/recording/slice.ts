import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { hasContent } from '@tapeko/data/memos/memo';

import type { RootState } from '@app/redux/store';
import { selectDraft } from '@app/features/memos/draftsSlice';

/** `starting` lasts from the press of Record until the microphone is open. */
export type RecordingPhase = 'idle' | 'starting' | 'recording';

/** Label several has said that a second touch replaces this memo. */
export type RefillOffer = {
  id: string;
  memoId: string;
  /** False until that sentence has ended. */
  isOpen: boolean;
};

type RecordingState = {
  /** Only the recording session changes this. */
  session: { draftId: string; phase: RecordingPhase; endedAt: number };
  /** Whether a screen shows unsaved work that a scan must not cover. */
  isEditingDraft: boolean;
  isFieldFocused: boolean;
  /** Whether a touched tag is being checked, written or saved. */
  isHandlingTouch: boolean;
  refillOffer: RefillOffer | null;
};

const initialState: RecordingState = {
  session: { draftId: '', phase: 'idle', endedAt: 0 },
  isEditingDraft: false,
  isFieldFocused: false,
  isHandlingTouch: false,
  refillOffer: null,
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    sessionStarted(state, { payload: draftId }: PayloadAction<string>) {
      state.session = { draftId, phase: 'starting', endedAt: 0 };
      state.refillOffer = null;
      // The fields are hidden while recording, and a removed field reports no blur.
      state.isFieldFocused = false;
    },
    microphoneOpened(state) {
      state.session.phase = 'recording';
    },
    sessionEnded(state, { payload: time }: PayloadAction<number>) {
      state.session.phase = 'idle';
      state.session.endedAt = time;
    },
    editingStarted(state) {
      state.isEditingDraft = true;
    },
    editingEnded(state) {
      state.isEditingDraft = false;
      state.refillOffer = null;
    },
    fieldFocusChanged(state, { payload }: PayloadAction<boolean>) {
      state.isFieldFocused = payload;
    },
    handlingTouchChanged(state, { payload }: PayloadAction<boolean>) {
      state.isHandlingTouch = payload;
    },
    refillOfferChanged(state, { payload }: PayloadAction<RefillOffer | null>) {
      state.refillOffer = payload;
    },
  },
  selectors: {
    /** Record can open over Label several, so each asks about its own draft. */
    selectRecordingPhase: ({ session }, draftId: string): RecordingPhase =>
      session.draftId === draftId ? session.phase : 'idle',
    selectSessionEndedAt: state => state.session.endedAt,
    selectShouldIgnoreTags: state =>
      state.isEditingDraft || state.session.phase !== 'idle',
    selectIsFieldFocused: state => state.isFieldFocused,
    selectIsHandlingTouch: state => state.isHandlingTouch,
    selectRefillOffer: state => state.refillOffer,
  },
});

export const {
  sessionStarted,
  microphoneOpened,
  sessionEnded,
  editingStarted,
  editingEnded,
  fieldFocusChanged,
  handlingTouchChanged,
  refillOfferChanged,
} = recordingSlice.actions;
export const {
  selectRecordingPhase,
  selectSessionEndedAt,
  selectShouldIgnoreTags,
  selectIsFieldFocused,
  selectIsHandlingTouch,
  selectRefillOffer,
} = recordingSlice.selectors;

/** Whether the draft holds a recording or a text, or is being recorded. */
export function selectHasTake(state: RootState, draftId: string): boolean {
  const draft = selectDraft(state, draftId);
  if (!draft) return false;
  return hasContent(draft) || selectRecordingPhase(state, draftId) !== 'idle';
}
