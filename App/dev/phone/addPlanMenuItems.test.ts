import ReactNative from 'react-native';

import { createFakeEntitlements } from '@dev/standIns/entitlements';

import addPlanMenuItems from './addPlanMenuItems';

function openDevMenu() {
  const menu = {};
  jest.spyOn(ReactNative, 'DevSettings', 'get').mockReturnValue({
    addMenuItem(title, choose) {
      menu[title] = choose;
    },
  });
  const entitlements = createFakeEntitlements();
  addPlanMenuItems(entitlements);
  return { menu, entitlements };
}

test('the dev menu sets the plan', async () => {
  const { menu, entitlements } = openDevMenu();

  menu['Plan: expired']();

  expect((await entitlements.getEntitlement()).state).toBe('expired');
});

test('the dev menu makes the next purchase fail', async () => {
  const { menu, entitlements } = openDevMenu();

  menu['Next purchase: fails']();

  await expect(entitlements.purchase('yearly')).rejects.toThrow();
});
