import { compile } from 'html-to-text';

/** A closing tag, a tag that needs none, or an entity. "a < b" has none of them. */
const HTML = /<\/[a-z]\w*>|<(br|p|li|img)\b[^<>]*>|&(#\w+|[a-z]{2,8}\d*);/i;

/** How Windows-1252 shows the bytes that continue a UTF-8 character. */
const CONTINUATION = '[\\x80-\\xbf€‚ƒ„…†‡ˆ‰Š‹ŒŽ‘’“”•–—˜™š›œžŸ]';
const MOJIBAKE = new RegExp(
  `[ÂÃÄÅÎÏÐÑØÙ]${CONTINUATION}|â[€‚]${CONTINUATION}|([à-ï]${CONTINUATION}{2}){2}`,
);
/** Real text that resembles mojibake, such as the end of “MAÇÃ”. */
const CAPITALS_BEFORE_PUNCTUATION = /\p{Lu}{2}[”’»…®™\xa0]/gu;

export function isHtml(text: string): boolean {
  return HTML.test(text);
}

const convertHtml = compile({
  wordwrap: false,
  preserveNewlines: true,
  // The library's defaults add addresses, bullets and capitals, which would be read aloud.
  selectors: [
    { selector: 'a', format: 'inline' },
    { selector: 'img', format: 'skip' },
    // Text that is struck out, such as an old price, no longer holds.
    ...['del', 's', 'strike'].map(selector => ({ selector, format: 'skip' })),
    ...'h1 h2 h3 h4 h5 h6 ul li blockquote hr tr th td caption dt dd figcaption'
      .split(' ')
      .map(selector => ({ selector, format: 'block' })),
  ],
});

export function htmlToText(html: string): string {
  // A price with a footnote, as in 4<sup>1</sup>, must not become 41.
  return convertHtml(html.replace(/(\d)(<sup>\d)/gi, '$1 $2'));
}

/** Whether UTF-8 was once read as Windows-1252, which turns "ä" into "Ã¤". */
export function isDoubleEncoded(text: string): boolean {
  return MOJIBAKE.test(text.replace(CAPITALS_BEFORE_PUNCTUATION, ''));
}
