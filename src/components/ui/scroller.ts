import { createContext, use, useLayoutEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';

/** What the content of a `Scroll` may ask of it. */
export interface Scroller {
  /** Lists a view that needs the user's attention, until the returned function is called. */
  mark(view: RefObject<View | null>): () => void;
  /** Brings the highest marked view into sight, with the field above it. */
  revealFirst(): void;
  /** Scrolls until the view is at this height in the window, making room at an end if it must. */
  place(view: View, top: number): void;
}

export const ScrollerContext = createContext<Scroller | null>(null);

/** A ref for a view that `revealFirst` should find for as long as it is shown. */
export function useMark(): RefObject<View | null> {
  const scroller = use(ScrollerContext);
  const ref = useRef<View>(null);
  useLayoutEffect(() => scroller?.mark(ref), [scroller]);
  return ref;
}

/** Call `hold` before a change that moves the view, and the page scrolls so that it stays put. */
export function useStaysPut(): [ref: RefObject<View | null>, hold: () => void] {
  const scroller = use(ScrollerContext);
  const ref = useRef<View>(null);
  const heldAt = useRef<number | undefined>(undefined);
  useLayoutEffect(() => {
    if (ref.current && heldAt.current !== undefined) scroller?.place(ref.current, heldAt.current);
    heldAt.current = undefined;
  });
  return [ref, () => void (heldAt.current = ref.current?.getBoundingClientRect?.().top)];
}
