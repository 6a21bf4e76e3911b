/** A wet finger's second touch comes within this time, and this many points, of the first. */
export const HOLD_MS = 500;
export const REACH = 48;
/** A finger that has moved this far is dragging. */
const SLOP = 10;

export interface Spot {
  readonly x: number;
  readonly y: number;
}

export interface Tap extends Spot {
  /** By the events' own clock, which a busy moment in the app does not distort. */
  readonly at: number;
  /** The control that took it, if that is one whose taps may be repeated. */
  readonly repeater?: unknown;
}

/** Tells a tap that was meant from one that lands on something the user has not yet seen. */
export interface TouchGuard {
  /** Follows the finger. Null stands for a keyboard or a screen reader, which are never held up. */
  down(touch: Tap | null): void;
  move(spot: Spot): void;
  /** Whether the touch under way, or just over, is a tap to ignore. */
  ignoresTap(): boolean;
  /** Takes the touch as a tap that ended `at`, unless it is to be ignored. */
  accept(at: number, repeater?: unknown): boolean;
  /** The screen has changed by itself: no tap counts for a moment, nor any press already begun. */
  interrupt(): void;
}

interface Hooks {
  /** Called before a tap is judged, so that a change which is already due can interrupt it. */
  catchUp(): void;
  /** Told of each hold as it starts. It may `release` it once its time has passed by another clock. */
  onHold(tap: Tap | null, release: () => void): void;
}

/** Around a tap, or everywhere since a moment of `performance.now()`. */
type Hold = Tap | { readonly since: number };

const apart = (a: Spot, b: Spot): number => Math.hypot(a.x - b.x, a.y - b.y);

export function createTouchGuard({ catchUp, onHold }: Hooks): TouchGuard {
  const holds = new Set<Hold>();
  /** With the holds that it came down in, or that began while it was down. */
  let touch: (Spot & { readonly heldBy: Hold[]; dragged: boolean }) | null = null;

  function hold(added: Hold): void {
    holds.add(added);
    onHold('since' in added ? null : added, () => holds.delete(added));
  }

  const isHeld = (repeater?: unknown): boolean =>
    !!touch?.heldBy.some((each) => !repeater || 'since' in each || each.repeater !== repeater);

  return {
    ignoresTap: () => !touch?.dragged && isHeld(),
    down(start) {
      touch = null;
      if (!start) return;
      for (const each of holds) {
        const age = 'since' in each ? performance.now() - each.since : start.at - each.at;
        if (age >= HOLD_MS) holds.delete(each);
      }
      const heldBy = [...holds].filter((each) => 'since' in each || apart(each, start) <= REACH);
      touch = { ...start, heldBy, dragged: false };
    },
    move(spot) {
      if (touch && apart(touch, spot) > SLOP) touch.dragged = true;
    },
    accept(at, repeater) {
      if (!touch) return true;
      catchUp();
      // A finger that slid and still pressed the button has tapped it.
      if (isHeld(repeater)) return false;
      hold({ x: touch.x, y: touch.y, at, repeater });
      touch = null;
      return true;
    },
    interrupt() {
      const everywhere = { since: performance.now() };
      touch?.heldBy.push(everywhere);
      hold(everywhere);
    },
  };
}
