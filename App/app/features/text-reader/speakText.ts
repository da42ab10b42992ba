import { paragraphsOf } from '@tapeko/data/paragraphs';

import type { AppThunk } from '@app/redux/store';
import { selectSettings } from '@app/features/settings/slice';

export type Reading = {
  text: string;
  lang: string;
  /** Said in the app's language before the whole text. */
  preface?: string;
};

/** Speaks the whole text or, after a skip, the text from one paragraph on. */
export default function speakText(
  soundId: string,
  { text, lang, preface }: Reading,
  skipTo?: number,
): AppThunk<void> {
  return (_dispatch, getState, { i18n, speaker }) => {
    const rate = selectSettings(getState()).speechRate;
    const opening =
      preface && skipTo === undefined
        ? [{ text: preface, lang: i18n.language, rate }]
        : [];
    const paragraphs = paragraphsOf(text).map((words, paragraph) => ({
      text: words,
      lang,
      rate,
      paragraph,
    }));
    speaker.play(soundId, [...opening, ...paragraphs.slice(skipTo)]);
  };
}
