import { isActive } from './entitlement';

test.each(['trial', 'yearly', 'lifetime'])('%s allows recording', state => {
  expect(isActive({ state, expiresAt: null })).toBe(true);
});

test.each(['none', 'expired'])('%s does not allow recording', state => {
  expect(isActive({ state, expiresAt: null })).toBe(false);
});
