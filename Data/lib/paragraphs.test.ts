import { paragraphsOf } from './paragraphs';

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
