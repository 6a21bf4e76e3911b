import { useDeferredValue } from 'react';

import { isActive } from '../../lib/timer/position';
import { useApp } from '../app/storeHooks';

const TURN_MS = 500;

/**
 * The value, but a moment later when the clock has just changed the step. The new step's name and
 * digits are then drawn by themselves, on time even on a slow phone, and the rest follows.
 */
export function useAfterTurn<Value>(value: Value): Value {
  // `now` is still the moment of the turn until the next second, or the user's next command.
  const turning = useApp(({ run, now }) => isActive(run) && now - (run?.turnedAt ?? 0) < TURN_MS);
  const deferred = useDeferredValue(value);
  return turning ? deferred : value;
}
