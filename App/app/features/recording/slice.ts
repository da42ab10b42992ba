import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** `starting` lasts from the press of Record until the microphone is open. */
export type RecordingPhase = 'idle' | 'starting' | 'recording';

type Session = { draftId: string; phase: RecordingPhase };

type RecordingState = {
  /** Only the recording session changes this. */
  session: Session;
  /** Whether a screen shows a draft that a scan must not cover. */
  isEditingDraft: boolean;
};

const initialState: RecordingState = {
  session: { draftId: '', phase: 'idle' },
  isEditingDraft: false,
};

export const recordingSlice = createSlice({
  name: 'recording',
  initialState,
  reducers: {
    phaseChanged(state, { payload }: PayloadAction<Session>) {
      state.session = payload;
    },
    editingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isEditingDraft = payload;
    },
  },
  selectors: {
    /** Record can open over Label several, so each asks about its own draft. */
    selectRecordingPhase: ({ session }, draftId: string): RecordingPhase =>
      session.draftId === draftId ? session.phase : 'idle',
    selectShouldIgnoreTags: state =>
      state.isEditingDraft || state.session.phase !== 'idle',
  },
});

export const { phaseChanged, editingChanged } = recordingSlice.actions;
export const { selectRecordingPhase, selectShouldIgnoreTags } =
  recordingSlice.selectors;
