import splitIntoParts from './splitIntoParts';

test('a short text is one part', () => {
  expect(splitIntoParts('One. Two.')).toEqual(['One. Two.']);
});

test('a blank text has no parts', () => {
  expect(splitIntoParts(' \n')).toEqual([]);
});

test('a long text is cut between sentences, never at a decimal point', () => {
  const opening = `${'a'.repeat(2885)}.`;

  expect(splitIntoParts(`${opening} Take 2.5 mg daily.`)).toEqual([
    opening,
    'Take 2.5 mg daily.',
  ]);
});

test('Japanese is cut after its own full stop', () => {
  const sentence = `${'あ'.repeat(2000)}。`;

  expect(splitIntoParts(sentence + sentence)).toEqual([sentence, sentence]);
});

test('a text without sentences is cut between words', () => {
  const word = 'a'.repeat(2000);

  expect(splitIntoParts(`${word} ${word}`)).toEqual([word, word]);
});

test('a text without spaces is cut between whole characters', () => {
  expect(splitIntoParts(`a${'💊'.repeat(1500)}`)).toEqual([
    `a${'💊'.repeat(1449)}`,
    '💊'.repeat(51),
  ]);
});
