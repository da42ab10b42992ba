import { findUnlabelledControls } from '../jestDriver';
import * as tours from './familyTours';

test.each(Object.entries(tours))(
  'every control has a role and a label: %s',
  async (_name, tour) => {
    expect(await findUnlabelledControls(tour)).toEqual([]);
  },
);
