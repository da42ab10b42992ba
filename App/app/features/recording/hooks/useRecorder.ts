import { useEffect, useRef, useState } from 'react';

import type { Draft } from '@tapeko/data/memos/draft';

import { useAppDispatch, useAppSelector } from '@app/redux/hooks';
import { AppError } from '@app/errors';
import type { Action } from '@app/hooks/useAction';
import useAnnouncement from '@app/hooks/useAnnouncement';
import { formatDuration } from '@app/i18n/formats';
import askUser from '@app/utils/askUser';
import { useServices } from '@app/services/context';

import {
  type RecordingSession,
  startRecording,
  type Take,
} from '../recordingSession';
import { selectRecordingPhase } from '../slice';

export type RecordStage =
  'denied' | 'ready' | 'starting' | 'recording' | 'unsaved';

export type Recorder = {
  stage: RecordStage;
  isRecording: boolean;
  /** Resolves the session, or undefined if none was started. */
  start(): Promise<RecordingSession | undefined>;
  /** Stops without a sound. Resolves the take, or null if there is none. */
  stop(): Promise<Take | null>;
  stopAndAnnounce(): Promise<void>;
};

/** A shorter take is quicker to say again than to be asked about. */
const LONG_TAKE_MS = 15_000;

/** Asks for the microphone once it is needed, and checks again after a visit to Settings. */
function useMicrophonePermission(isNeeded: boolean): boolean {
  const { lifecycle, microphone } = useServices();
  const [isAllowed, setIsAllowed] = useState(true);

  useEffect(() => {
    if (!isNeeded) return;
    void microphone.request().then(setIsAllowed);
    return lifecycle.onChange(async appState => {
      if (appState === 'active') setIsAllowed(await microphone.isAllowed());
    });
  }, [isNeeded, lifecycle, microphone]);

  return isAllowed;
}

/** Starts and stops a screen's recording sessions, and tells the user how they end. */
export default function useRecorder(draft: Draft, action: Action): Recorder {
  const dispatch = useAppDispatch();
  const services = useServices();
  const { i18n, microphone, nfc, speaker } = services;
  const sessionRef = useRef<RecordingSession>(null);
  const takeRef = useRef<Promise<Take | null>>(null);
  const phase = useAppSelector(state => selectRecordingPhase(state, draft.id));
  const isEmpty = draft.audioPath === null && draft.text === null;
  const isAllowed = useMicrophonePermission(isEmpty);

  function getStage(): RecordStage {
    if (phase !== 'idle') return phase;
    if (!isEmpty) return 'unsaved';
    return isAllowed ? 'ready' : 'denied';
  }
  const stage = getStage();
  useAnnouncement(
    stage === 'denied' ? i18n.t('errors.microphoneDenied') : null,
  );

  // Even a crash that unmounts the screen must not leave the microphone open.
  useEffect(() => () => void sessionRef.current?.stop(), []);

  function announceTake({ durationMs, endReason }: Take): void {
    const length = formatDuration(durationMs, i18n);
    speaker.cue('stopped');
    speaker.announce(i18n.t(`record.${endReason}`, { length }));
  }

  async function watchSession(session: RecordingSession): Promise<Take | null> {
    try {
      const take = await session.ended;
      if (take && take.endReason !== 'stopped') announceTake(take);
      return take;
    } catch (error) {
      action.showError(error);
      return null;
    } finally {
      sessionRef.current = null;
      // Label several waits for a tag only as long as the microphone is open.
      nfc.cancel();
    }
  }

  async function start(): Promise<RecordingSession | undefined> {
    if (sessionRef.current) return undefined;
    const isLongTake = draft.durationMs > LONG_TAKE_MS;
    if (isLongTake && !(await askUser(services, 'recordAgain')))
      return undefined;
    if (!(await microphone.request())) throw new AppError('microphoneDenied');

    const session = dispatch(startRecording(draft.id));
    sessionRef.current = session;
    takeRef.current = watchSession(session);
    return session;
  }

  async function stop(): Promise<Take | null> {
    if (!sessionRef.current) return null;
    void sessionRef.current.stop();
    return takeRef.current;
  }

  return {
    stage,
    isRecording: phase !== 'idle',
    start: () => action.run(start),
    stop,
    async stopAndAnnounce() {
      const take = await stop();
      if (take) announceTake(take);
    },
  };
}
