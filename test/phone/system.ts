import { Platform } from 'react-native';

export interface Item {
  id: string;
  library: 'expo' | 'notifee';
  /** The time that was asked for, and the time at which the system gets round to it. */
  at: number;
  firesAt: number;
  /** False for an alarm that a force stop has cancelled, though its library still lists it. */
  armed: boolean;
  title: string;
  body: string;
  sound: string | null;
  buttons: string[];
  payload: Record<string, any>; // eslint-disable-line @typescript-eslint/no-explicit-any
  expiresAt?: number;
}

type Handler = (event: never) => unknown;

function fresh() {
  return {
    now: Date.UTC(2027, 0, 6, 12, 0, 0, 250),
    inFront: true,
    granted: true,
    exactAlarms: true,
    hasNotifyKit: true,
    /** How late Android runs an ordinary alarm that was set for `at`. */
    lateness: (at: number) => (Math.floor(at / 1000) * 7919) % 15_001,
    pending: new Map<string, Item>(),
    shown: new Map<string, Item>(),
    /** Every notification that made a sound, with the moment it did. */
    rung: [] as (Item & { rungAt: number })[],
    channels: new Map<string, Item['payload']>(),
    categories: new Map<string, Item['payload'][]>(),
    lastResponse: null as unknown,
    /** notify-kit's events on their way to JavaScript. */
    events: [] as unknown[],
    writes: 0,
    /** The process dies when it tries one more native write than this. */
    writesLeft: Infinity,
    dead: true,
    handlers: {} as Partial<Record<'present' | 'response' | 'foreground' | 'background', Handler>>,
  };
}

/** The operating system: it outlives the app's process. */
export const system = fresh();
export const resetSystem = () => Object.assign(system, fresh());
export const ios = Platform.OS === 'ios';

/** A native call. For a dead process it never returns. */
export function native<Args extends unknown[], Result>(call: (...args: Args) => Result) {
  return async (...args: Args) => (system.dead ? new Promise<never>(() => {}) : call(...args));
}

export function nativeWrite<Args extends unknown[], Result>(call: (...args: Args) => Result) {
  return (...args: Args) => {
    if (system.writesLeft <= 0) system.dead = true;
    if (!system.dead)
      [system.writes, system.writesLeft] = [system.writes + 1, system.writesLeft - 1];
    return native(call)(...args);
  };
}

export function hold(item: Item) {
  system.pending.set(item.id, item);
  if (!ios && system.pending.size > 500)
    throw new Error('Maximum limit of concurrent alarms reached');
  if (ios && system.pending.size > 64) {
    system.pending.delete([...system.pending.values()].sort((a, b) => b.at - a.at)[0]!.id);
  }
}

export const ownedBy = (items: Map<string, Item>, library: Item['library']) =>
  [...items.values()].filter((item) => item.library === library);
