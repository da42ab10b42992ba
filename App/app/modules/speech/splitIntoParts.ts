/** Android's engines fail near 4,000 characters. */
const MAX_PART_LENGTH = 2900;

/** The longest start of a text that ends well, best kind of ending first. */
const UP_TO_SENTENCE_END = /^[\s\S]*([.!?;]\s|[。！？\n])/;
const UP_TO_SPACE = /^[\s\S]*\s/;
const HALF_CHARACTER_AT_END = /[\uD800-\uDBFF]$/;

function firstPart(text: string): string {
  if (text.length <= MAX_PART_LENGTH) return text;
  const longest = text.slice(0, MAX_PART_LENGTH);
  const match = UP_TO_SENTENCE_END.exec(longest) ?? UP_TO_SPACE.exec(longest);
  return match?.[0] ?? longest.replace(HALF_CHARACTER_AT_END, '');
}

export default function splitIntoParts(text: string): string[] {
  const parts: string[] = [];
  let rest = text.trim();
  while (rest) {
    const part = firstPart(rest);
    parts.push(part.trimEnd());
    rest = rest.slice(part.length).trimStart();
  }
  return parts;
}
