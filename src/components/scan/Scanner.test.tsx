import { act, fireEvent, screen } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';
import { Platform } from 'react-native';

import { settled } from '../../../test/fixtures';
import { press, renderApp } from '../../../test/renderApp';

const mockCamera = { granted: true };
const mockController = {
  device: { supportsExposureLocking: true, supportsFocusLocking: true },
  minExposureDuration: 1 / 8000,
  maxExposureDuration: 1,
  exposureDuration: 1 / 60,
  minISO: 32,
  maxISO: 3072,
  iso: 100,
  lensPosition: 0.5,
  setExposureLocked: jest.fn(),
  setFocusLocked: jest.fn(),
};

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
jest.mock('react-native-vision-camera', () => ({
  usePhotoOutput: () => ({}),
  Camera({ ref, onPreviewStarted }: { ref: { current: unknown }; onPreviewStarted: () => void }) {
    jest.requireActual('react').useEffect(() => {
      Object.assign(ref, { current: { controller: mockController } });
      onPreviewStarted();
    }, []);
    return null;
  },
}));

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

test('only an iPhone offers manual controls, and they stay within the camera’s range', async () => {
  await openScan(true);
  await press('scan-settings');
  expect(screen.queryByText('Manual') !== null).toBe(Platform.OS === 'ios');
  if (Platform.OS !== 'ios') return;

  fireEvent.press(screen.getByText('Manual'));
  await act(settled);
  expect(mockController.setExposureLocked).toHaveBeenLastCalledWith(1 / 60, 100);
  // The native slider's range starts at 1.
  fireEvent(screen.getByLabelText('ISO'), 'valueChange', 101);
  fireEvent(screen.getByLabelText('Shutter'), 'valueChange', 1);
  fireEvent(screen.getByLabelText('Focus'), 'valueChange', 21);
  await act(settled);
  expect(mockController.setExposureLocked).toHaveBeenLastCalledWith(1 / 8000, 3072);
  expect(mockController.setFocusLocked).toHaveBeenLastCalledWith(0.2);
});
