import type { ReactElement } from 'react';

import type { OpenAlert } from '../state';

type Props = { alert: OpenAlert };

export default function AlertDialog({ alert }: Props): ReactElement {
  const { question, answer } = alert;

  return (
    <div className="scrim">
      <div
        role="alertdialog"
        aria-labelledby="alert-title"
        aria-describedby="alert-message"
        className="system-dialog"
        onKeyDown={event => event.key === 'Escape' && answer(false)}
      >
        <h2 id="alert-title">{question.title}</h2>
        <p id="alert-message">{question.message}</p>
        <button
          className={question.destructive ? 'destructive' : undefined}
          onClick={() => answer(true)}
        >
          {question.confirmLabel}
        </button>
        <button autoFocus onClick={() => answer(false)}>
          {question.cancelLabel}
        </button>
      </div>
    </div>
  );
}
