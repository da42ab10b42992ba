import type { ReactElement } from 'react';

import { endlessSounds } from '../browser/endlessSounds';
import { previewSwitches } from '../state';
import useObservableState from '../useObservableState';
import PanelCard from './PanelCard';
import Toggle from './Toggle';

export default function TimeCard(): ReactElement {
  const preview = useObservableState(previewSwitches);
  const { finishSpeech, finishPlayback } = useObservableState(endlessSounds);
  const finishSound = finishSpeech ?? finishPlayback;

  return (
    <PanelCard title="Keep a passing state on screen">
      <Toggle
        label="Requests never time out"
        isOn={preview.noTimeouts}
        onChange={noTimeouts => previewSwitches.set({ noTimeouts })}
      />
      <Toggle
        label="Sounds never end"
        isOn={preview.endlessSounds}
        onChange={isOn => previewSwitches.set({ endlessSounds: isOn })}
      />
      {finishSound && <button onClick={finishSound}>Finish the sound</button>}
    </PanelCard>
  );
}
