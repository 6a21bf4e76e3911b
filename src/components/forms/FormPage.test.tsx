import { act, fireEvent, screen } from '@testing-library/react-native';
import type { Control } from 'react-hook-form';
import { BackHandler, Platform } from 'react-native';

import { settled } from '../../../test/fixtures';
import { press, renderApp } from '../../../test/renderApp';
import type { RecipeText } from '../../lib/forms/recipeForm';
import { FormChoice, FormDate, FormText } from './fields';

afterEach(() => jest.restoreAllMocks());

/** Draws the app, opens a new recipe, and gives the phone's own way of going back. */
async function openEditor() {
  const handlers: Parameters<typeof BackHandler.addEventListener>[1][] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_name, handler) => {
    handlers.unshift(handler);
    return { remove: () => void handlers.splice(handlers.indexOf(handler), 1) };
  });
  await renderApp();
  await press('recipe-new');

  return async () => {
    if (Platform.OS === 'android') {
      act(() =>
        expect(handlers.some((handle) => handle({ type: 'back', timeStamp: 0 }))).toBe(true),
      );
    } else {
      // iOS undoes the swipe and says so if the screen has asked it to, and otherwise lets it go.
      const { props } = screen.UNSAFE_root.findAll(({ type }) => String(type) === 'RNSScreen').at(
        -1,
      )!;
      const tell = props.preventNativeDismiss ? props.onNativeDismissCancelled : props.onDismissed;
      act(() => tell({ nativeEvent: { dismissCount: 1 } }));
    }
    await act(settled);
  };
}

async function type(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await act(settled);
}

test('the back button or swipe leaves an unchanged form at once', async () => {
  const goBack = await openEditor();
  await type('Film', 'Acros');
  await type('Film', '');
  await goBack();
  expect(screen.queryByTestId('dialog-confirm')).toBeNull();
  expect(screen.queryByTestId('form-save')).toBeNull();
});

test('the back button or swipe asks before it discards a changed form', async () => {
  const goBack = await openEditor();
  await type('Film', 'Acros');
  await goBack();
  expect(screen.getByText('Discard your changes?')).toBeVisible();
  await (Platform.OS === 'android' ? goBack() : press('dialog-cancel'));
  expect(screen.getByDisplayValue('Acros')).toBeVisible();

  await goBack();
  await press('dialog-confirm');
  expect(screen.queryByTestId('form-save')).toBeNull();
  expect(screen.getByTestId('recipe-search')).toBeVisible();
});

test('an error goes when it is corrected, even from another field', async () => {
  await openEditor();
  await type('Then every (s)', '5');
  await press('form-save');
  expect(screen.getByText(/swapped/)).toBeVisible();
  await type('Then every (s)', '60');
  expect(screen.queryByText(/swapped/)).toBeNull();
  await type('Film', 'Acros');
  expect(screen.getByText(/Correct the marked fields/)).toBeVisible();
  await type('Time, minutes (min)', '9');
  expect(screen.queryByText(/Correct the marked fields/)).toBeNull();
});

/** Checked by the compiler, and never drawn. */
export const misnamed = (control: Control<RecipeText, unknown, unknown>) => [
  // @ts-expect-error -- the form has no such field
  <FormText key="typo" control={control} name="compFactorTypo" label="" />,
  // @ts-expect-error -- the field is not a date
  <FormDate key="kind" control={control} name="dilution" label="" />,
  // @ts-expect-error -- the field cannot hold these values
  <FormChoice key="values" control={control} name="film" label="" values={[1]} nameOf={String} />,
];
