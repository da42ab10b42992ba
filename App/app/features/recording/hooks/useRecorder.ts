import { useEffect, useRef } from 'react';

import { getDraft, selectDraft } from '@app/features/memos/draftsSlice';
import { AppError } from '@app/errors';
import type { Action } from '@app/hooks/useAction';
import { formatDuration } from '@app/i18n/formats';
import askUser from '@app/utils/askUser';
import { useServices } from '@app/services/context';

import {
  type RecordingSession,
  startRecording,
  type Take,
} from '../recordingSession';
import { selectIsHandlingTouch } from '../slice';

export type Recorder = {
  start(draftId: string): void;
  /** Stops without a sound. Resolves the take, or null if there is none. */
  stop(): Promise<Take | null>;
  stopAndAnnounce(): Promise<Take | null>;
};

/** A shorter take is quicker to say again than to be asked about. */
const LONG_TAKE_MS = 15_000;

/** Starts and stops a screen's recording sessions, and tells the user how they end. */
export default function useRecorder(action: Action): Recorder {
  const services = useServices();
  const { i18n, microphone, speaker } = services;
  const sessionRef = useRef<RecordingSession>(null);
  /** The session's result, which is null once a failure has been shown. */
  const takeRef = useRef<Promise<Take | null>>(null);

  // Even a crash that unmounts the screen must not leave the microphone open.
  useEffect(() => () => void sessionRef.current?.stop(), []);

  function announceTake({ durationMs, isSilent, endReason }: Take): void {
    if (isSilent) return speaker.announceError(i18n.t('errors.silentTake'));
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
    }
  }

  function start(draftId: string): void {
    void action.run(async (dispatch, getState) => {
      if (sessionRef.current || selectIsHandlingTouch(getState())) return;
      const isLongTake =
        getDraft(getState(), draftId).durationMs > LONG_TAKE_MS;
      if (isLongTake && !(await askUser(services, 'recordAgain'))) return;
      if (!(await microphone.request())) throw new AppError('microphoneDenied');
      // A touch may have saved the draft while the user was being asked.
      if (
        selectIsHandlingTouch(getState()) ||
        !selectDraft(getState(), draftId)
      )
        return;

      sessionRef.current = dispatch(startRecording(draftId));
      takeRef.current = watchSession(sessionRef.current);
    });
  }

  async function stop(): Promise<Take | null> {
    if (!sessionRef.current) return null;
    void sessionRef.current.stop();
    return takeRef.current;
  }

  async function stopAndAnnounce(): Promise<Take | null> {
    const take = await stop();
    if (take) announceTake(take);
    return take;
  }

  return { start, stop, stopAndAnnounce };
}
