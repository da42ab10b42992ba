import { findUnlabelledControls } from '../jestDriver';
import * as tours from './settingsTours';

const { crash, ...otherTours } = tours;

test.each(Object.entries(otherTours))(
  'every control has a role and a label: %s',
  async (_name, tour) => {
    expect(await findUnlabelledControls(tour)).toEqual([]);
  },
);

test('every control has a role and a label: crash', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});

  expect(await findUnlabelledControls(crash)).toEqual([]);
});
