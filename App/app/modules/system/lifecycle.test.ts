import resetAppState from '@dev/libraryDoubles/appState';

import lifecycle from './lifecycle';

test('a listener hears the known states until it unsubscribes', () => {
  const app = resetAppState();
  const states = [];
  const unsubscribe = lifecycle.onChange(state => states.push(state));

  ['unknown', 'inactive', 'background'].forEach(app.moveTo);
  unsubscribe();
  app.moveTo('active');

  expect(states).toEqual(['inactive', 'background']);
});
