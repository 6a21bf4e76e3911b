import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { App } from '../src/components/App';
import { launchApp, settled } from './fixtures';

/** Draws the whole app over a launched store. */
export async function renderApp(launched?: Awaited<ReturnType<typeof launchApp>>) {
  const app = launched ?? (await launchApp());
  render(<App store={app.store} />);
  // The tab bar and the lists each finish their first render on a timeout.
  await act(settled);
  await act(() => new Promise((resolve) => setTimeout(resolve, 100)));
  return app;
}

export async function press(testID: string) {
  fireEvent.press(screen.getByTestId(testID));
  await act(settled);
}
