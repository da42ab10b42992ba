import type { ReactElement } from 'react';

import { phone } from '../phone';

type Props = { prompt: string };

export default function SystemScanSheet({ prompt }: Props): ReactElement {
  return (
    <div className="scrim from-bottom">
      <div role="dialog" aria-labelledby="scan-title" className="system-dialog">
        <h2 id="scan-title">Ready to Scan</h2>
        <p>{prompt}</p>
        <button autoFocus onClick={() => phone.failScan('cancelled')}>
          Cancel
        </button>
      </div>
    </div>
  );
}
