import { createObservableState } from '@dev/standIns/observableState';

type EndlessSounds = {
  finishSpeech: (() => void) | null;
  finishPlayback: (() => void) | null;
};

/** While the `endlessSounds` switch is on, these end what is sounding. */
export const endlessSounds = createObservableState<EndlessSounds>({
  finishSpeech: null,
  finishPlayback: null,
});
