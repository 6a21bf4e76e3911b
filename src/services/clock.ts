export interface Clock {
  now(): number;
  /** Milliseconds that no setting of the clock moves. They may stand still while a phone sleeps. */
  uptime(): number;
  /** Calls back once after `ms`. Returns a function that cancels it. */
  after(ms: number, callback: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  uptime: () => performance.now(),
  after(ms, callback) {
    const timeout = setTimeout(callback, ms);
    return () => clearTimeout(timeout);
  },
};

export interface BeatingClock extends Clock {
  /** Calls back whatever is due, for when the system has stopped the timers but not the app. */
  beat(): void;
}

export function withBeat(clock: Clock): BeatingClock {
  const waiting = new Set<{ readonly due: number; fire(): void }>();
  return {
    ...clock,
    after(ms, callback) {
      const timeout = { due: clock.uptime() + ms, fire: () => (cancel(), callback()) };
      const cancelTimer = clock.after(ms, timeout.fire);
      function cancel(): void {
        waiting.delete(timeout);
        cancelTimer();
      }
      waiting.add(timeout);
      return cancel;
    },
    beat() {
      const uptime = clock.uptime();
      for (const timeout of [...waiting]) {
        if (timeout.due <= uptime && waiting.has(timeout)) timeout.fire();
      }
    },
  };
}
