import { I18nextProvider } from 'react-i18next';
import { ThemeProvider } from 'react-native-paper';
import { fireEvent, render, screen } from '@testing-library/react-native';

import { createI18n } from '@app/i18n/createI18n';
import { LIGHT_THEME } from '@app/theme/themes';

import Button from '../Button';
import DoubleTapProvider from '../DoubleTapProvider';
import StepperRow from './StepperRow';

beforeEach(() => jest.useFakeTimers());

function renderStepper() {
  const steps = [];
  render(
    <I18nextProvider i18n={createI18n('en')}>
      <ThemeProvider theme={LIGHT_THEME}>
        <DoubleTapProvider>
          <Button label="Another date" onPress={() => {}} />
          <StepperRow
            label="Month"
            value="May"
            onStep={step => steps.push(step)}
          />
        </DoubleTapProvider>
      </ThemeProvider>
    </I18nextProvider>,
  );
  return steps;
}

function tap(label) {
  fireEvent.press(
    screen.getByLabelText(label, { includeHiddenElements: true }),
    {
      nativeEvent: { pageX: 300, pageY: 200 },
    },
  );
}

test('a stepper tells screen readers its value', () => {
  renderStepper();

  expect(
    screen.getByRole('adjustable', { name: 'Month' }),
  ).toHaveAccessibilityValue({ text: 'May' });
});

test.each([
  ['increment', 1],
  ['decrement', -1],
])('a screen reader’s %s steps by %d', (actionName, step) => {
  const steps = renderStepper();

  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(steps).toEqual([step]);
});

test('every quick tap on + counts', () => {
  const steps = renderStepper();

  tap('Increase Month');
  tap('Increase Month');
  tap('Increase Month');

  expect(steps).toEqual([1, 1, 1]);
});

test('a double tap that starts on another control does not step', () => {
  const steps = renderStepper();

  tap('Another date');
  tap('Increase Month');

  expect(steps).toEqual([]);
});
