import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { plan, settled } from '../../../test/fixtures';
import * as mockVisionCamera from '../../../test/phone/visionCamera';
import { press, renderApp } from '../../../test/renderApp';

const { lens, resetLens, SETTLED_GAIN } = mockVisionCamera;
const mockCamera = { granted: true };

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  Camera: { requestCameraPermissionsAsync: async () => mockCamera },
}));
jest.mock('@react-native-community/slider', () => 'Slider');
jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: 'View' }));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  default: 'View',
  BottomSheetScrollView: 'View',
}));
jest.mock('react-native-vision-camera', () => mockVisionCamera.library);

async function openScan(granted: boolean) {
  mockCamera.granted = granted;
  const app = await renderApp();
  await press('tab-scan');
  await screen.findByTestId('scan-open');
  await act(settled);
  return app;
}

test('with the camera refused, Open settings opens the system’s', async () => {
  await openScan(false);
  fireEvent.press(screen.getByText('Open settings'));
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('Open a picture goes to the photo library, and Files is in the settings', async () => {
  const { exchange } = (await openScan(false)).services;
  const [library, files] = [jest.spyOn(exchange, 'pickPhoto'), jest.spyOn(exchange, 'pick')];
  await press('scan-open');
  expect([library.mock.calls.length, files.mock.calls.length]).toEqual([1, 0]);
  await press('scan-settings');
  await press('scan-open-file');
  expect([library.mock.calls.length, files.mock.calls.length]).toEqual([1, 1]);
});

test('a screen reader’s change of the guide, which comes with no slide, is remembered', async () => {
  const app = await openScan(true);
  fireEvent(screen.getByLabelText('Guide size'), 'valueChange', 26);
  await act(settled);
  expect(app.state().settings.guidePercent).toBe(50);
});

test('the camera is off while the timer is open', async () => {
  const app = await openScan(true);
  const cameras = () => screen.UNSAFE_queryAllByType('CameraView' as never).length;
  expect(cameras()).toBe(1);
  await act(() => app.state().beginRun(plan()));
  expect(cameras()).toBe(0);
});

test('only an iPhone offers manual controls', async () => {
  await openScan(true);
  await press('scan-settings');
  expect(screen.queryByText('Manual') !== null).toBe(Platform.OS === 'ios');
});

if (Platform.OS === 'ios') {
  describe('manual mode', () => {
    const locks = () => [lens.exposure, lens.focus, lens.redGain];
    async function choose(mode: string) {
      fireEvent.press(screen.getByText(mode));
      await act(settled);
      await act(() => jest.advanceTimersByTimeAsync(2000));
    }
    async function slide(name: string, percent: number) {
      // The native slider's range starts at 1.
      fireEvent(screen.getByLabelText(name), 'valueChange', percent + 1);
      await act(settled);
    }
    beforeEach(async () => {
      resetLens();
      await openScan(true);
      await press('scan-settings');
      jest.useFakeTimers({ doNotFake: ['setImmediate', 'nextTick'] });
    });
    afterEach(() => jest.useRealTimers());

    test('locks what the camera settled on, and reaches both ends of its range', async () => {
      await choose('Manual');
      expect(locks()).toEqual([[1 / 50, 100], 0.5, SETTLED_GAIN]);
      await slide('ISO', 100);
      await slide('Shutter', 0);
      await slide('Focus', 20);
      expect(locks()).toEqual([[15e-6, 3072], 0.2, SETTLED_GAIN]);
    });

    test('holds a value that is out of range within it', async () => {
      lens.autoISO = 8000;
      await choose('Manual');
      expect(lens.exposure?.[1]).toBe(3072);
      lens.maxISO = 2000;
      await slide('Focus', 20);
      expect([lens.exposure?.[1], screen.queryByTestId('error-message')]).toEqual([2000, null]);
    });

    test('reports a refused value, and keeps the viewfinder', async () => {
      await choose('Manual');
      lens.busy = true;
      await slide('ISO', 50);
      expect(screen.getByTestId('error-message')).toHaveTextContent(/did not take that setting/);
      expect(screen.getByTestId('scan-shutter')).toBeEnabled();
    });

    test('that cannot start leaves Auto working', async () => {
      lens.startFails = true;
      await choose('Manual');
      expect(screen.queryByTestId('frame-guide')).toBeNull();
      await choose('Auto');
      expect(screen.getByTestId('frame-guide')).toBeVisible();
    });

    test.each(['Auto', 'Photos'])(
      'frees exposure, focus and white balance on going to %s',
      async (way) => {
        await choose('Manual');
        expect(locks()).not.toContain(null);
        await choose(way);
        expect(locks()).toEqual([null, null, null]);
      },
    );
  });
}
