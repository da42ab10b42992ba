import { Alert } from 'react-native';

import alerts from './alerts';

function ask() {
  const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const answer = alerts.confirm({
    title: 'Lock tag?',
    message: 'This is permanent.',
    confirmLabel: 'Lock',
    cancelLabel: 'Cancel',
    destructive: true,
  });
  const [, , [cancel, confirm], options] = alert.mock.lastCall;
  return { answer, cancel, confirm, options };
}

test('the confirming button means yes', async () => {
  const { answer, confirm } = ask();

  confirm.onPress();

  expect(await answer).toBe(true);
});

test('Cancel means no', async () => {
  const { answer, cancel } = ask();

  cancel.onPress();

  expect(await answer).toBe(false);
});

test('dismissing the dialog means no', async () => {
  const { answer, options } = ask();

  options.onDismiss();

  expect(await answer).toBe(false);
});

test('a destructive choice is marked as one', () => {
  expect(ask().confirm).toMatchObject({ text: 'Lock', style: 'destructive' });
});
