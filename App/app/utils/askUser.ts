import type en from '@app/i18n/locales/en.json';
import type { Services } from '@app/services';

export type QuestionName = keyof typeof en.questions;

type Options = {
  /** These two fill the question's placeholders. */
  name?: string;
  date?: string;
  /** For a question whose other answer is not Cancel. Dismissing gives that answer too. */
  cancelLabel?: string;
  destructive?: boolean;
};

/** Asks in the system's dialog, and resolves whether the user agreed. */
export default function askUser(
  { alerts, i18n: { t }, scans, speaker }: Services,
  question: QuestionName,
  {
    name = '',
    date = '',
    cancelLabel = t('common.cancel'),
    destructive = true,
  }: Options = {},
): Promise<boolean> {
  // The screen reader reads the dialog at once, and must not talk over a memo.
  speaker.stop();
  const answer = alerts.confirm({
    title: t(`questions.${question}.title`, { name, date }),
    message: t(`questions.${question}.message`, { name, date }),
    confirmLabel: t(`questions.${question}.yes`),
    cancelLabel,
    destructive,
  });
  // A tag would change the screen, and the question would seem to be about that one.
  return scans.pauseDuring(answer);
}
