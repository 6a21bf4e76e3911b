import { act, fireEvent, screen } from '@testing-library/react-native';

import { press, renderApp } from '../../test/renderApp';

test('a roll is developed from the recipe list to the finish screen', async () => {
  const app = await renderApp();
  expect(screen.getAllByTestId('recipe-builtin')).toHaveLength(15);
  fireEvent.press(screen.getByText('Ilford Delta 400'));
  await press('recipe-start');
  fireEvent.changeText(screen.getByTestId('setup-temperature'), '22');
  await press('setup-start');

  expect(screen.getByTestId('timer-countdown')).toHaveTextContent('6:37');
  expect(screen.getByTestId('timer-agitate')).toBeVisible();
  expect(app.device.awake).toBe(true);

  await act(async () => app.clock.run(397_000));
  expect(screen.getByTestId('timer-step')).toHaveTextContent('Stop bath');
  await act(async () => app.clock.run(960_000));
  expect(screen.getByTestId('timer-finished')).toBeVisible();

  await press('timer-done');
  expect(app.device.awake).toBe(false);
  expect(screen.getByTestId('tab-develop')).toBeVisible();
  expect(screen.queryByTestId('run-banner')).toBeNull();
});
