import type { AppThunk } from '@app/redux/store';

import type en from './locales/en.json';

export type QuestionName = keyof typeof en.questions;

/** The memo's name for the title, and a sentence to follow the message. */
type Particulars = { name?: string; warning?: string | null };

const HARMLESS: QuestionName[] = ['undoReplace', 'sendAgain'];

/** Asks one of the app's questions in the system's dialog. */
export default function ask(
  question: QuestionName,
  { name = '', warning }: Particulars = {},
): AppThunk<Promise<boolean>> {
  return (_dispatch, _getState, { alerts, i18n: { t }, speaker }) => {
    // The screen reader reads the dialog at once, and must not talk over a memo.
    speaker.stop();
    const message = t(`questions.${question}.message`);
    return alerts.confirm({
      title: t(`questions.${question}.title`, { name }),
      message: warning ? `${message} ${warning}` : message,
      confirmLabel: t(`questions.${question}.yes`),
      cancelLabel: t('common.cancel'),
      destructive: !HARMLESS.includes(question),
    });
  };
}
