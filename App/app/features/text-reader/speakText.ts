import { paragraphsOf, withoutHeadingMark } from '@tapeko/data/paragraphs';

import type { AppThunk } from '@app/redux/store';
import { selectSettings } from '@app/features/settings/slice';
import type { SpokenPart } from '@app/services/speaker';

export type Reading = {
  text: string;
  lang: string;
  /** A warning said first, in the app's language, such as that the text is an old copy. */
  preface?: string;
  /** Said before the text, in the text's language. */
  title?: string;
};

/** Speaks the whole reading or, with `fromParagraph`, the text from there on. */
export default function speakText(
  soundId: string,
  { text, lang, preface, title }: Reading,
  fromParagraph?: number,
): AppThunk<void> {
  return (_dispatch, getState, { i18n, speaker }) => {
    const rate = selectSettings(getState()).speechRate;

    const opening: SpokenPart[] = [];
    if (preface)
      opening.push({
        text: preface,
        lang: i18n.language,
        rate,
        isWarning: true,
      });
    if (title) opening.push({ text: title, lang, rate });

    const body = paragraphsOf(text).map((words, paragraph) => ({
      text: withoutHeadingMark(words),
      lang,
      rate,
      paragraph,
    }));
    // A listener cannot tell the end from a pause between two paragraphs.
    if (body.length > 1) {
      body.push({
        text: i18n.t('reader.ended'),
        lang: i18n.language,
        rate,
        paragraph: body.length,
      });
    }

    speaker.play(
      soundId,
      fromParagraph === undefined
        ? [...opening, ...body]
        : body.slice(fromParagraph),
    );
  };
}
