import { sampleMemo } from '../../dev/sampleMemo';
import { firstWords, withAutoNames } from './names';

function untitled(number, label, autoName = null) {
  return sampleMemo(number, { title: '', label, autoName });
}

test.each([
  ['Wash at 30 degrees', 'Wash at 30 degrees'],
  ['Lentil soup\nThaw overnight', 'Lentil soup'],
  ['Paracetamol for the children 250 mg', 'Paracetamol for the children…'],
  [`${'薬'.repeat(29)}250mg`, `${'薬'.repeat(29)}…`],
  [`${'薬'.repeat(29)}２５０ｍｇ`, `${'薬'.repeat(29)}…`],
  ['# Eye drops\nTwo in each eye', 'Eye drops'],
])('the first words of %j are %j', (text, name) => {
  expect(firstWords(text)).toBe(name);
});

test('each tag label counts on from its highest number', () => {
  const library = [untitled(1, 'Freezer', { label: 'Freezer', number: 6 })];

  const named = withAutoNames(
    [untitled(2, 'Freezer'), untitled(3, ''), untitled(4, 'Freezer')],
    library,
  );

  expect(named.map(memo => memo.autoName.number)).toEqual([7, 1, 8]);
});

test('a name stays when the tag label changes', () => {
  const moved = untitled(1, 'Fridge', { label: 'Freezer', number: 6 });

  expect(withAutoNames([moved], [])).toEqual([moved]);
});
