import type { ReactElement } from 'react';

import { output } from '../state';
import useObservableState from '../useObservableState';
import PanelCard from './PanelCard';
import useScrollToEnd from './useScrollToEnd';

export default function OutputCard(): ReactElement {
  const { lines } = useObservableState(output);
  const log = useScrollToEnd<HTMLDivElement>(lines.length);

  return (
    <PanelCard title="Phone output">
      <div ref={log} role="log" aria-label="Phone output" tabIndex={0}>
        {lines.map((line, index) => (
          <p key={index}>{line}</p>
        ))}
      </div>
    </PanelCard>
  );
}
