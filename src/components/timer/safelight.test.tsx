import { act, fireEvent, screen } from '@testing-library/react-native';
import { requireNativeModule } from 'expo';
import {
  AccessibilityInfo,
  AppState,
  BackHandler,
  Platform,
  processColor,
  StatusBar,
} from 'react-native';

import { launchApp, plan, settled } from '../../../test/fixtures';
import { press, renderApp } from '../../../test/renderApp';
import * as describing from '../../lib/timer/describe';

const navigationBar = requireNativeModule('ExpoNavigationBar');
jest.mock('../../lib/timer/describe', () => ({
  __esModule: true,
  ...jest.requireActual('../../lib/timer/describe'),
}));

afterEach(() => jest.restoreAllMocks());

/** Every colour in the props of the native views, as 0xAARRGGBB. */
function coloursIn(node: unknown, key = ''): number[] {
  if (node !== null && typeof node === 'object') {
    return Object.entries(node).flatMap(([name, value]) => coloursIn(value, name));
  }
  const colour = /colou?r$|^(fill|stroke|payload)$/i.test(key)
    ? processColor(node as string)
    : null;
  return typeof colour === 'number' ? [typeof node === 'number' ? node : colour] : [];
}

function notRed() {
  const colours = coloursIn(JSON.parse(JSON.stringify(screen.toJSON(), withoutElements)));
  expect(colours.length).toBeGreaterThan(3);
  return colours.filter((colour) => (colour & 0xffff) !== 0).map((colour) => colour.toString(16));
}

const withoutElements = (key: string, value: unknown) => (key === '_owner' ? undefined : value);

async function redTimer() {
  const app = await renderApp();
  await act(() => app.state().beginRun(plan({ safelight: true })));
  // The first-use note waits for the opening agitation to end.
  expect(screen.queryByTestId('dialog-confirm')).toBeNull();
  await act(async () => app.clock.run(10_000));
  return app;
}

test('the standard timer does have other colours', async () => {
  const app = await renderApp();
  await act(() => app.state().beginRun(plan()));
  expect(notRed()).not.toEqual([]);
});

test('every colour drawn is red or black, from the note to the finish', async () => {
  const app = await redTimer();
  expect(screen.getByText(/total darkness/)).toBeVisible();
  expect(notRed()).toEqual([]);
  app.device.storage.writesLeft = 0;
  for (const control of [
    'dialog-confirm',
    'timer-pause',
    'timer-skip',
    'timer-safelight',
    'dialog-cancel',
    'timer-abandon',
    'dialog-cancel',
    'timer-pause',
  ]) {
    await press(control);
    expect(notRed()).toEqual([]);
  }
  expect(screen.getByTestId('error-message')).toBeVisible();

  await act(async () => {
    app.clock.freeze(3_600_000);
    app.clock.run(0);
  });
  expect(screen.getByTestId('timer-notice')).toBeVisible();
  expect(screen.getByTestId('timer-finished')).toBeVisible();
  expect(notRed()).toEqual([]);
  expect(app.device.dimmed).toBe(true);

  await press('timer-done');
  await press('dialog-confirm');
  expect(app.device.dimmed).toBe(false);
  expect(screen.getByTestId('tab-develop')).toBeVisible();
});

test('the note waits for a question that is open', async () => {
  const app = await renderApp();
  await act(() => app.state().beginRun(plan({ safelight: true })));
  await press('timer-abandon');
  await act(async () => app.clock.run(10_000));
  expect(screen.getByText('Abandon this run?')).toBeVisible();
  await press('dialog-cancel');
  expect(screen.getByText(/total darkness/)).toBeVisible();
});

test('a finger’s second touch does nothing, unless a screen reader is on', async () => {
  const app = await renderApp();
  await act(() => app.state().beginRun(plan()));
  function tap(testID: string, timestamp: number) {
    const event = { nativeEvent: { pageX: 200, pageY: 700, timestamp, touches: [] } };
    fireEvent(screen.getByTestId(testID), 'touchStart', event);
    fireEvent.press(screen.getByTestId(testID), event);
    return `${app.state().run?.position.state} ${app.state().run?.addedSec}`;
  }
  expect([tap('timer-pause', 0), tap('timer-pause', 499), tap('timer-extend', 499)]).toEqual(
    Array(3).fill('paused '),
  );
  expect([tap('timer-extend', 500), tap('timer-extend', 600)]).toEqual(['paused 30', 'paused 60']);

  jest.mocked(AccessibilityInfo.addEventListener).mock.lastCall![1](true as never);
  expect(tap('timer-pause', 650)).toBe('running 60');
});

test('nothing is drawn while the app is out of sight', async () => {
  const app = await renderApp();
  await act(() => app.state().beginRun(plan()));
  await act(async () => {
    app.device.setInFront(false);
    app.clock.run(490_000);
  });
  expect(screen.getByTestId('timer-countdown')).toHaveTextContent('8:00');
  await act(async () => app.device.setInFront(true));
  expect(screen.getByTestId('timer-countdown')).toHaveTextContent('0:20');
});

test('a relaunch is red, and does not repeat the note', async () => {
  const first = await launchApp();
  await first.state().changeSettings({ safelightNoteSeen: true });
  await first.state().beginRun(plan({ safelight: true }));
  await renderApp(await first.relaunch(60_000));
  expect(screen.getByTestId('timer-countdown')).toHaveTextContent('7:00');
  expect(notRed()).toEqual([]);
});

test('a fault while drawing gives a red screen, and the cues go on', async () => {
  const app = await redTimer();
  await press('dialog-confirm');
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const fault = jest.spyOn(describing, 'finishesAt').mockImplementation(() => {
    throw new Error('Planted');
  });
  await press('timer-extend');
  await act(async () => app.clock.run(60_000));
  expect(screen.getByText('The screen could not be drawn')).toBeVisible();
  expect(notRed()).toEqual([]);
  expect(app.device.sounded).toHaveLength(4);

  fault.mockRestore();
  fireEvent.press(screen.getByText('Try again'));
  expect(screen.getByTestId('timer-countdown')).toHaveTextContent('7:20');
});

test('the system’s bars are hidden in safelight, and only then', async () => {
  const listen = jest.mocked(AppState.addEventListener);
  // On iOS, React Native's StatusBar would make the deprecated call.
  const statusBarHidden = () =>
    Platform.OS === 'ios'
      ? !screen.UNSAFE_queryByType(StatusBar) &&
        screen.UNSAFE_queryAllByProps({ statusBarHidden: true }).length > 0
      : screen.UNSAFE_getByType(StatusBar).props.hidden;
  const homeIndicatorHidden = () => screen.UNSAFE_queryAllByProps({ homeIndicatorHidden: true });
  await redTimer();
  await press('dialog-confirm');
  expect(statusBarHidden()).toBe(true);
  if (Platform.OS === 'android') {
    navigationBar.setHidden.mockClear();
    listen.mock.lastCall![1]('active');
    expect(navigationBar.setHidden.mock.calls).toEqual([[true]]);
  } else {
    expect(homeIndicatorHidden()).not.toHaveLength(0);
  }

  await press('timer-safelight');
  await press('dialog-confirm');
  expect(statusBarHidden()).toBe(false);
  expect(homeIndicatorHidden()).toHaveLength(0);
  if (Platform.OS === 'android') expect(navigationBar.setHidden).toHaveBeenLastCalledWith(false);
});

test('the touch lock ignores every control and the back button until it is held', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  const app = await launchApp();
  await app.state().changeSettings({ safelightNoteSeen: true });
  await app.state().beginRun(plan({ safelight: true }));
  await renderApp(app);
  const back = () => act(() => listen.mock.lastCall![1]({ type: 'back', timeStamp: 0 }));
  await press('timer-lock');
  const locked = app.state().run;

  for (const button of screen.getAllByRole('button')) fireEvent.press(button);
  if (Platform.OS === 'android') expect(await back()).toBe(true);
  await act(settled);
  expect(app.state().run).toBe(locked);
  expect(screen.queryByTestId('dialog-confirm')).toBeNull();

  fireEvent(screen.getByTestId('timer-lock'), 'longPress');
  await (Platform.OS === 'android' ? back() : press('nav-back'));
  expect(screen.getByText('Switch safelight off?')).toBeVisible();
});
