/** `paragraph` is the heading's index in `paragraphsOf(text)`. */
export type Section = { title: string; paragraph: number };

const HEADING_MARK = /^# +/;
/** A full stop before a small letter or a number, as in "max. 2", ends no sentence. */
const SENTENCE = /.*?(?:[.!?]["”)]?\s+(?=[^\sa-z\d#»])|[。！？]+[」）]?)|.+/g;
/** About what a screen holds with large text. */
const FULL_PARAGRAPH_LENGTH = 200;

/** The paragraphs as their author typed them. */
export function linesOf(text: string): string[] {
  return text
    .split(/[\r\n\u2028\u2029]/)
    .map(line => line.trim())
    .filter(Boolean);
}

function splitBetweenSentences(line: string): string[] {
  const paragraphs: string[] = [];
  let current = '';
  for (const sentence of line.match(SENTENCE) ?? []) {
    if (current.length >= FULL_PARAGRAPH_LENGTH) {
      paragraphs.push(current.trim());
      current = '';
    }
    current += sentence;
  }
  return [...paragraphs, current.trim()];
}

/** The paragraphs to show and speak. A long line gives several, so that the page can follow the speech. */
export function paragraphsOf(text: string): string[] {
  return linesOf(text).flatMap(line =>
    isHeading(line) ? line : splitBetweenSentences(line),
  );
}

export function isHeading(paragraph: string): boolean {
  return HEADING_MARK.test(paragraph);
}

export function withoutHeadingMark(paragraph: string): string {
  return paragraph.replace(HEADING_MARK, '');
}

export function sectionsOf(text: string): Section[] {
  return paragraphsOf(text).flatMap((words, paragraph) =>
    isHeading(words) ? { title: withoutHeadingMark(words), paragraph } : [],
  );
}
