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
