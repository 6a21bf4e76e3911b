import { createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

let pending: (() => void) | null = null;

/** Navigates from outside the navigator, which may not be mounted yet: the timer comes first. */
export function whenNavigable(navigate: (navigation: typeof navigationRef) => void): void {
  pending = () => navigate(navigationRef);
  if (navigationRef.isReady()) navigatePending();
}

export function navigatePending(): void {
  const navigate = pending;
  pending = null;
  navigate?.();
}
