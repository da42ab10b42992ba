import { paragraphsOf, sectionsOf } from './paragraphs';

test('any kind of line break ends a paragraph', () => {
  expect(paragraphsOf('Soup\r\nFish\rCake\nTea')).toEqual([
    'Soup',
    'Fish',
    'Cake',
    'Tea',
  ]);
});

test('blank lines and outer spaces are left out', () => {
  expect(paragraphsOf('\n Soup \n \n\nFish\n')).toEqual(['Soup', 'Fish']);
});

test('a line that starts with "# " begins a section', () => {
  expect(sectionsOf('# Starters\nSoup\n\n# Mains\nFish')).toEqual([
    { title: 'Starters', paragraph: 0 },
    { title: 'Mains', paragraph: 2 },
  ]);
});

test('a number sign without a space is no heading', () => {
  expect(sectionsOf('#1 Soup')).toEqual([]);
});

describe('a long line', () => {
  const OPENING = `It is ${'very '.repeat(50)}long`;

  test('is split between sentences', () => {
    expect(paragraphsOf(`${OPENING}. No nuts. No milk.`)).toEqual([
      `${OPENING}.`,
      'No nuts. No milk.',
    ]);
  });

  test('is split after a Japanese full stop', () => {
    const sentence = `「${'あ'.repeat(250)}。」`;

    expect(paragraphsOf(sentence + sentence)).toEqual([sentence, sentence]);
  });

  test.each(['with no nuts', 'at 2.5 mg', 'at max. 2 a day', 'e.g. at night'])(
    'stays whole in a sentence that ends "%s"',
    ending => {
      expect(paragraphsOf(`${OPENING} ${ending}`)).toHaveLength(1);
    },
  );

  test('stays whole if it is a heading', () => {
    expect(paragraphsOf(`# ${OPENING}. Desserts`)).toHaveLength(1);
  });

  test('gets no section from a number sign in its middle', () => {
    expect(sectionsOf(`${OPENING}. # 4 is sold out.`)).toEqual([]);
  });
});
