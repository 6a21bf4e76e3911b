import type { Notifier } from './types';

const nothing = (): Promise<void> => Promise.resolve();

/** A page cannot hand an alarm to the system, so in a browser the open tab plays every cue. */
export function createNotifier(): Notifier {
  return {
    abilities: { alerts: 0, cards: 0 },
    forgetsAlarms: false,
    listen: () => undefined,
    prepare: nothing,
    readiness: () => Promise.resolve('tabOnly'),
    ask: nothing,
    openSettings: nothing,
    held: () => Promise.resolve({ scheduled: [], shown: [] }),
    schedule: nothing,
    cancel: nothing,
    dismiss: nothing,
  };
}
