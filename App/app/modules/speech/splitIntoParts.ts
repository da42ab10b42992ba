/** Android's engines fail near 4,000 characters. */
const MAX_PART_LENGTH = 2900;

// A part ends after a sentence if it can, or else after a word.
const UP_TO_SENTENCE_END = /^[\s\S]*([.!?;]\s|[。！？\n])/;
const UP_TO_SPACE = /^[\s\S]*\s/;
const TRAILING_HIGH_SURROGATE = /[\uD800-\uDBFF]$/;

function getFirstPart(text: string): string {
  if (text.length <= MAX_PART_LENGTH) return text;
  const longest = text.slice(0, MAX_PART_LENGTH);
  const match = UP_TO_SENTENCE_END.exec(longest) ?? UP_TO_SPACE.exec(longest);
  return match?.[0] ?? longest.replace(TRAILING_HIGH_SURROGATE, '');
}

export default function splitIntoParts(text: string): string[] {
  const parts: string[] = [];
  let rest = text.trim();
  while (rest) {
    const part = getFirstPart(rest);
    parts.push(part.trimEnd());
    rest = rest.slice(part.length).trimStart();
  }
  return parts;
}
