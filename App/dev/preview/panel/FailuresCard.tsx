import type { ReactElement } from 'react';

import { phone } from '../phone';
import { switches } from '../state';
import useObservableState from '../useObservableState';
import Choice from './Choice';
import PanelCard from './PanelCard';
import Toggle from './Toggle';

export default function FailuresCard(): ReactElement {
  const current = useObservableState(switches);

  return (
    <PanelCard title="Things that go wrong">
      <Toggle
        label="Offline"
        isOn={current.offline}
        onChange={offline => switches.set({ offline })}
      />
      <Toggle
        label="Microphone denied"
        isOn={current.microphoneDenied}
        onChange={microphoneDenied => switches.set({ microphoneDenied })}
      />
      <Toggle
        label="No voice"
        isOn={current.noVoice}
        onChange={noVoice => switches.set({ noVoice })}
      />
      <Toggle
        label="Disk full"
        isOn={current.diskFull}
        onChange={diskFull => switches.set({ diskFull })}
      />
      <Toggle
        label="Tag slips on the next write"
        isOn={current.slip !== 'none'}
        onChange={slips => switches.set({ slip: slips ? 'unchanged' : 'none' })}
      />
      {current.slip !== 'none' && (
        <Choice
          label="…and is left"
          options={{
            unchanged: 'Unchanged',
            erased: 'Erased',
            written: 'Written',
          }}
          value={current.slip}
          onChange={slip => switches.set({ slip })}
        />
      )}
      <Choice
        label="Next purchase"
        options={{
          succeeds: 'Succeeds',
          fails: 'Fails',
          cancelled: 'Is cancelled',
        }}
        value={current.nextPurchase}
        onChange={nextPurchase => switches.set({ nextPurchase })}
      />
      <div className="buttons">
        <button onClick={phone.interruptRecording}>
          A call takes the microphone
        </button>
      </div>
    </PanelCard>
  );
}
