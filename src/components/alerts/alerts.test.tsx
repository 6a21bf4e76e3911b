import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp, plan, settled } from '../../../test/fixtures';
import { press, renderApp } from '../../../test/renderApp';
import type { Readiness } from '../../services/alerts/types';
import { createFakeServices } from '../../services/fakes/fakeServices';

async function appWith(state: Readiness) {
  const services = createFakeServices();
  services.notifier.state = state;
  return renderApp(await launchApp(services));
}

async function openSetup() {
  fireEvent.press(screen.getByText('Ilford Delta 400'));
  await press('recipe-start');
}

test('setup asks for permission, tells how cues will sound, and says what its test did', async () => {
  const { services, clock } = await appWith('unasked');
  expect(services.notifier.calls).toEqual([]);
  await openSetup();
  expect(services.notifier.calls).toEqual(['ask']);
  expect(screen.getByText(/only alerts give cues.* Background alerts are ready.$/)).toBeVisible();

  fireEvent.press(screen.getByText('Test with the phone locked'));
  await act(settled);
  expect(screen.getByText(/^Lock the phone now/)).toBeVisible();
  expect([...services.notifier.pending.values()]).toMatchObject([{ kind: 'test' }]);
  await act(async () => clock.run(6000));
  expect(
    screen.getByText(/^The phone was not locked.* The falling notes are the alert/),
  ).toBeVisible();
});

test('setup says when a recipe has more cues than the alerts can hold', async () => {
  await appWith('ready');
  await openSetup();
  fireEvent.changeText(screen.getAllByTestId('setup-minutes')[0]!, '90');
  expect(screen.getByText(/more cues than alerts can hold.* only 55:00/)).toBeVisible();
});

test('nothing asks for permission during a run', async () => {
  const app = await appWith('unasked');
  await act(() => app.state().beginRun(plan()));
  await press('nav-back');
  await openSetup();
  expect(app.services.notifier.calls).toEqual([]);

  await act(() => app.services.notifier.fire({ type: 'open' }));
  expect(screen.getByTestId('timer-countdown')).toBeVisible();
});

test.each([
  ['refused', /Background alerts are off/],
  ['inexact', /Exact alarms are off/],
] as const)(
  'with alerts %s the timer works, and its banner asks before leaving safelight',
  async (state, text) => {
    const app = await appWith(state);
    await act(() => app.state().beginRun(plan({ safelight: true })));
    await act(async () => app.clock.run(60_000));
    expect(screen.getByTestId('timer-countdown')).toHaveTextContent('7:00');
    expect(screen.getByTestId('alerts-banner')).toHaveTextContent(text);

    await press('alerts-banner');
    expect(app.services.notifier.calls).not.toContain(`openSettings ${state}`);
    await press('dialog-confirm');
    expect(app.services.notifier.calls).toContain(`openSettings ${state}`);
  },
);
