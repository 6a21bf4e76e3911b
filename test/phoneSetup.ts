import { jest } from '@jest/globals';

jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

const mockNavigationBar = { setHidden: jest.fn(async () => {}) };
jest.mock('expo', () => {
  const expo = jest.requireActual<typeof import('expo')>('expo');
  return {
    ...expo,
    requireNativeModule: (name: string) =>
      name === 'ExpoNavigationBar' ? mockNavigationBar : expo.requireNativeModule(name),
  };
});
