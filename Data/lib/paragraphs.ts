/** `paragraph` is the heading's index in `paragraphsOf(text)`. */
export type Section = { title: string; paragraph: number };

const HEADING_MARK = /^# +/;

export function paragraphsOf(text: string): string[] {
  return text
    .split(/[\r\n]/)
    .map(line => line.trim())
    .filter(Boolean);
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
