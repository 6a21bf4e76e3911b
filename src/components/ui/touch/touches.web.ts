import { useEffect } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import { HOLD_MS, REACH, type Tap, type TouchGuard } from './touchGuard';

const CONTROLS = 'input, textarea, [role][tabindex="0"]';

export function useTouches(guard: TouchGuard): ViewProps {
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    addEventListener(
      'pointerdown',
      ({ clientX: x, clientY: y, timeStamp: at }) => guard.down({ x, y, at }),
      options,
    );
    addEventListener('pointermove', ({ clientX: x, clientY: y }) => guard.move({ x, y }), options);
    addEventListener('keydown', () => guard.down(null), options);
    // This is what moves the focus, after a finger's tap too.
    addEventListener(
      'mousedown',
      (event) => {
        if ((event.target as Element).closest(CONTROLS) && guard.ignoresTap())
          event.preventDefault();
      },
      options,
    );
    return () => listening.abort();
  }, [guard]);
  return {};
}

/** A key press comes as the browser's own event, and a click that no pointer made has no count. */
export function releasedAt(event: GestureResponderEvent): number | null {
  const { type, detail, timeStamp } = (event.nativeEvent ?? event) as unknown as UIEvent;
  return type === 'click' && detail > 0 ? timeStamp : null;
}

const holds = new Set<{ readonly tap: Tap | null }>();
const marked = new Set<HTMLElement>();
let changes: MutationObserver | undefined;

/** Whether a tap on the control could land within reach, as it stands or once scrolled into view. */
function isInReach(control: HTMLElement, tap: Tap | null): boolean {
  if (!tap) return true;
  if (control === tap.repeater) return false;
  const { left, right, top, bottom } = control.getBoundingClientRect();
  const across = Math.max(left - tap.x, 0, tap.x - right);
  const down = Math.max(top - tap.y, 0, tap.y - bottom);
  const atCentre = document.elementFromPoint((left + right) / 2, (top + bottom) / 2);
  return Math.hypot(across, down) <= REACH || !control.contains(atCentre);
}

function mark(): void {
  const controls = document.querySelectorAll<HTMLElement>(CONTROLS);
  const held = new Set(
    [...controls].filter((control) => [...holds].some(({ tap }) => isInReach(control, tap))),
  );
  for (const control of marked) {
    if (held.has(control)) continue;
    marked.delete(control);
    // One that has been disabled in earnest meanwhile has also left the tab order.
    if (control.tabIndex === 0) control.removeAttribute('aria-disabled');
  }
  for (const control of held) {
    marked.add(control);
    control.setAttribute('aria-disabled', 'true');
  }
}

/** Marks the controls that would ignore a tap as disabled, without their looking it. */
export function showHold(tap: Tap | null, release: () => void): void {
  const hold = { tap };
  holds.add(hold);
  changes ??= new MutationObserver(mark);
  changes.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ['class', 'style', 'inert'],
  });
  queueMicrotask(mark);

  function unmark(): void {
    if (!holds.delete(hold)) return;
    if (holds.size === 0) changes?.disconnect();
    mark();
  }
  setTimeout(unmark, HOLD_MS);
  // Frames keep their own time, so the controls come back even where the page's clock is stopped.
  // A frame follows the touches that were waiting, so this cannot let one of them through.
  document.body.animate(null, HOLD_MS).onfinish = () => (release(), unmark());
}
