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
  shownAt?: number;
}

type Handler = (event: never) => unknown;

/** A sound as someone near the phone hears it. */
export interface Heard {
  sound: string;
  at: number;
  by: 'app' | 'alert';
  /** For an alert, its id. For the app, how far into the sound it began. */
  id?: string;
  fromMs?: number;
}

function fresh() {
  return {
    now: Date.UTC(2027, 0, 6, 12, 0, 0, 250),
    inFront: true,
    granted: true,
    /** Whether the system will still put the question, and what the user then answers. */
    canAsk: false,
    allows: true,
    /** An iPhone's mute switch, or a Samsung's ringer: it silences alerts and nothing else. */
    muted: false,
    mediaVolume: 1,
    /** A call has taken an iPhone's audio session. */
    interrupted: false,
    service: 'down' as 'down' | 'starting' | 'up',
    refusesService: false,
    /** How long each native call takes, and how many of the next writes fail. */
    slowMs: 0,
    failingWrites: 0,
    later: [] as { at: number; run: () => void }[],
    heard: [] as Heard[],
    /** The ids that an iPhone had no room for, and those that drew a banner over the app. */
    dropped: [] as string[],
    banners: [] as string[],
    calls: 0,
    process: 0,
    exactAlarms: true,
    hasNotifyKit: true,
    /** How late Android runs an ordinary alarm that was set for `at`. */
    lateness: (at: number) => (Math.floor(at / 1000) * 7919) % 15_001,
    pending: new Map<string, Item>(),
    arriving: [] as Item[],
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
    handlers: {} as Partial<
      Record<'present' | 'response' | 'foreground' | 'background' | 'service', Handler>
    >,
  };
}

/** The operating system: it outlives the app's process. */
export const system = fresh();
export const resetSystem = () => Object.assign(system, fresh());
export const ios = Platform.OS === 'ios';

/** A native call. For a process that is dead, or dies meanwhile, it never returns. */
export function native<Args extends unknown[], Result>(call: (...args: Args) => Result) {
  return async (...args: Args) => {
    const { process, slowMs, now } = system;
    system.calls += 1;
    if (slowMs > 0) await new Promise<void>((run) => system.later.push({ at: now + slowMs, run }));
    return system.dead || system.process !== process ? new Promise<never>(() => {}) : call(...args);
  };
}

/** Counts a write, and says whether the process lives to make it. */
export function survivesWrite() {
  if (system.writesLeft <= 0) system.dead = true;
  if (!system.dead) [system.writes, system.writesLeft] = [system.writes + 1, system.writesLeft - 1];
  return !system.dead;
}

export function nativeWrite<Args extends unknown[], Result>(call: (...args: Args) => Result) {
  return (...args: Args) => {
    if (!survivesWrite() || system.failingWrites <= 0) return native(call)(...args);
    system.failingWrites -= 1;
    return Promise.reject(new Error('The system refused'));
  };
}

export function hold(item: Item) {
  system.pending.set(item.id, item);
  if (!ios && system.pending.size > 500)
    throw new Error('Maximum limit of concurrent alarms reached');
  if (ios && system.pending.size > 64) {
    const { id } = [...system.pending.values()].sort((a, b) => b.at - a.at)[0]!;
    system.pending.delete(id);
    system.dropped.push(id);
  }
}

export const ownedBy = (items: Map<string, Item>, library: Item['library']) =>
  [...items.values()].filter((item) => item.library === library);
