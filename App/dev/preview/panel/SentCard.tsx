import type { ReactElement } from 'react';

import { lastSent, picker } from '../browser/systemDialogs';
import { openLink } from '../phone';
import useObservableState from '../useObservableState';
import PanelCard from './PanelCard';
import Toggle from './Toggle';

export default function SentCard(): ReactElement | null {
  const { link, fileName } = useObservableState(lastSent);
  const { takesSentFile } = useObservableState(picker);
  if (!link && !fileName) return null;

  return (
    <PanelCard title="Last sent from any phone">
      {link && (
        <div className="row">
          <small>{link}</small>
          <button onClick={() => openLink(link)}>Open link</button>
        </div>
      )}
      {fileName && (
        <Toggle
          label={`Pick ${fileName} when the app next asks for a file`}
          isOn={takesSentFile}
          onChange={isOn => picker.set({ takesSentFile: isOn })}
        />
      )}
    </PanelCard>
  );
}
