import type { ReactElement } from 'react';

import { output } from '../state';
import useSwitchboard from '../useSwitchboard';
import Card from './Card';
import useScrollToEnd from './useScrollToEnd';

export default function OutputCard(): ReactElement {
  const { lines } = useSwitchboard(output);
  const log = useScrollToEnd<HTMLDivElement>(lines.length);

  return (
    <Card title="Phone output">
      <div ref={log} role="log" aria-label="Phone output" tabIndex={0}>
        {lines.map((line, index) => (
          <p key={index}>{line}</p>
        ))}
      </div>
    </Card>
  );
}
