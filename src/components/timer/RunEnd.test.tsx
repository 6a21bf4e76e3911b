import { act, screen } from '@testing-library/react-native';

import { launchApp, plan, settled } from '../../../test/fixtures';
import { opened } from '../../../test/library';
import { press, renderApp } from '../../../test/renderApp';

/** The tab bar finishes its first render on a timeout. */
const tabsDrawn = () => act(() => new Promise((resolve) => setTimeout(resolve, 100)));

async function finished(safelight = false) {
  const app = await launchApp();
  await app.state().changeSettings({ safelightNoteSeen: true });
  await app.state().beginRun(plan({ safelight }));
  app.clock.run(800_000);
  await settled();
  return renderApp(app);
}

test('“Add to journal” stores the entry before anything is typed in it', async () => {
  const app = await finished();
  await press('timer-journal');
  await tabsDrawn();
  expect(screen.getByDisplayValue('Test film')).toBeVisible();
  const { run, library } = (await opened(app.relaunch())).state();
  expect([run, library.journal.length]).toEqual([null, 1]);
});

test('on a full disk the run stays, with an error, until the entry can be stored', async () => {
  const { device, state } = await finished();
  device.storage.full = true;
  await press('timer-journal');
  expect(screen.getByTestId('error-message')).toHaveTextContent(/Could not save/);
  expect([state().run?.position.state, state().library.journal]).toEqual(['finished', []]);
  device.storage.full = false;
  await press('timer-journal');
  expect([state().run, state().library.journal.length]).toEqual([null, 1]);
});

test('in safelight it is stored once, and the screen stays red until the user agrees', async () => {
  const { state } = await finished(true);
  await press('timer-journal');
  await press('dialog-cancel');
  expect([state().run?.safelight, state().library.journal.length]).toEqual([true, 1]);
  await press('timer-journal');
  await press('dialog-confirm');
  expect([state().run, state().library.journal.length]).toEqual([null, 1]);
});
