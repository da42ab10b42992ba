import type en from '@app/i18n/locales/en.json';
import type { Services } from '@app/services';

export type QuestionName = keyof typeof en.questions;

const HARMLESS_QUESTIONS: QuestionName[] = ['undoReplace'];

/** Asks in the system's dialog, and resolves whether the user agreed. */
export default function askUser(
  { alerts, i18n: { t }, speaker }: Services,
  question: QuestionName,
  { name = '' } = {},
): Promise<boolean> {
  // The screen reader reads the dialog at once, and must not talk over a memo.
  speaker.stop();
  return alerts.confirm({
    title: t(`questions.${question}.title`, { name }),
    message: t(`questions.${question}.message`, { name }),
    confirmLabel: t(`questions.${question}.yes`),
    cancelLabel: t('common.cancel'),
    destructive: !HARMLESS_QUESTIONS.includes(question),
  });
}
