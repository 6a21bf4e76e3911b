/**
 * A simulated phone. The real store, notifier, cue player and wakefulness run against it. It stops
 * JavaScript or its timers out of sight, kills and restarts the process, and delivers what was
 * scheduled. A test file mocks the three libraries and the sounds with the stand-ins beside this.
 */
import { TurboModuleRegistry } from 'react-native';

import { createNotifier } from '../../src/services/alerts/notifier';
import { createWakefulness } from '../../src/services/awake/wakefulness';
import { withBeat } from '../../src/services/clock';
import { createCuePlayer } from '../../src/services/cues/cuePlayer';
import { createFakeServices } from '../../src/services/fakes/fakeServices';
import { createAppStore } from '../../src/store/createAppStore';
import { settled } from '../fixtures';
import { audio } from './expoAudio';
import { requestOf } from './expoNotifications';
import { display, EventType, raise } from './notifyKit';
import { ios, resetSystem, system, type Item } from './system';

const realGet = TurboModuleRegistry.get;
Object.defineProperty(TurboModuleRegistry, 'get', {
  value: (name: string) => (name === 'NotifeeApiModule' ? system.hasNotifyKit : realGet(name)),
});

/** An iPhone suspends the app this long after it was last in front or playing. */
const SUSPENDED_AFTER_MS = 3000;

export function createPhone(change: Partial<typeof system> = {}) {
  Object.assign(resetSystem(), change);
  Date.now = () => system.now;
  let services = createFakeServices();
  let store = createAppStore(services);
  let [activeAt, changes] = [0, 0];

  function start() {
    const { storage, disk } = services.device;
    services = createFakeServices(new Map(storage.data), system.now, new Map(disk));
    Object.assign(system, { dead: false, writesLeft: Infinity, handlers: {} });
    system.process += 1;
    audio.reset();
    services.device.setInFront(system.inFront);
    const clock = withBeat(services.clock);
    const cues = { ...createCuePlayer(clock), vibrate: services.cues.vibrate };
    const wakefulness = createWakefulness(clock, services.presence, cues);
    store = createAppStore({
      ...services,
      clock,
      cues,
      wakefulness,
      notifier: createNotifier(clock),
    });
    store.subscribe(() => (changes += 1));
    void store.launch();
  }

  const isAwake = () => !system.dead && (system.inFront || audio.isPlaying());
  const isSuspended = () => ios && !isAwake() && system.now >= activeAt + SUSPENDED_AFTER_MS;
  /** Out of sight, Android stops the timers even while the app runs. */
  const timersRun = () => !system.dead && (ios ? !isSuspended() : system.inFront);

  /** Lets the app finish its work, and hands it the system's events, starting it if need be. */
  async function idle() {
    for (let round = 0; round < 30; round += 1) {
      const reports = system.dead || isSuspended() ? [] : audio.events.splice(0);
      for (const report of reports) if (!system.dead) report();
      await settled();
      if (system.dead) {
        services.device.storage.writesLeft = 0;
        Object.assign(system, { inFront: false, service: 'down' });
        audio.reset();
      }
      for (const item of system.arriving.splice(0)) await present(item);
      const events = system.events.splice(0);
      if (events.length > 0 && system.dead) start();
      const handler = system.handlers[system.inFront ? 'foreground' : 'background'];
      for (const event of events) handler?.(event as never);
      if (events.length === 0 && (audio.events.length === 0 || isSuspended())) return;
    }
    throw new Error('The app keeps waking itself');
  }

  async function present(item: Item) {
    const asked =
      system.inFront && system.handlers.present?.({ request: requestOf(item) } as never);
    const behaviour = (await asked) as Record<string, boolean> | false;
    if (!system.granted || (behaviour && !behaviour.shouldShowList)) return;
    if (behaviour && behaviour.shouldShowBanner) system.banners.push(item.id);
    system.shown.set(item.id, { ...item, shownAt: system.now });
    if (!item.sound) return;
    system.rung.push({ ...item, rungAt: system.now });
    const sound = item.sound.replace('.wav', '');
    if (!system.muted) system.heard.push({ sound, at: system.now, by: 'alert', id: item.id });
  }

  function nextEventAt(end: number) {
    let next = end;
    for (const { armed, firesAt } of system.pending.values())
      if (armed) next = Math.min(next, firesAt);
    for (const { dueAt } of audio.players) next = Math.min(next, dueAt);
    for (const { at } of system.later) next = Math.min(next, at);
    if (timersRun()) next = Math.min(next, system.now + services.clock.untilNext());
    if (ios && timersRun() && !isAwake()) next = Math.min(next, activeAt + SUSPENDED_AFTER_MS);
    return Math.max(next, system.now);
  }

  async function pass(ms: number) {
    const end = system.now + ms;
    await idle();
    do {
      const [awake, running] = [isAwake(), timersRun()];
      const step = nextEventAt(end) - system.now;
      system.now += step;
      if (awake) activeAt = system.now;
      // With nothing to hold it awake the phone sleeps, and its monotonic clock stands still.
      services.clock[running ? 'run' : awake ? 'freeze' : 'adjust'](step);

      for (const player of audio.players) if (player.dueAt <= system.now) player.advance();
      const due = system.later.filter(({ at }) => at <= system.now);
      system.later = system.later.filter(({ at }) => at > system.now);
      for (const { run } of due) run();
      for (const [id, { expiresAt }] of system.shown) {
        if (expiresAt && expiresAt <= system.now) system.shown.delete(id);
      }
      for (const item of system.pending.values()) {
        if (!item.armed || item.firesAt > system.now) continue;
        system.pending.delete(item.id);
        if (item.library === 'notifee') display(item);
        else await present(item);
      }
      await idle();
    } while (system.now < end);
  }

  async function setInFront(inFront: boolean) {
    system.inFront = inFront;
    activeAt = system.now;
    audio.onPresence();
    if (!system.dead) services.device.setInFront(inFront);
    else if (inFront) start();
    await pass(0);
  }

  return {
    pass,
    state: () => store.getState(),
    changes: () => changes,
    services: () => services,
    stored: () => JSON.parse(services.device.storage.data.get('film:1:run') ?? 'null'),
    open: () => setInFront(true),
    lock: () => setInFront(false),
    /** Control Centre, or a permission's question: the app's state changes, but it stays in sight. */
    async becomeInactive() {
      if (!system.dead && system.inFront) await setInFront(true);
    },
    async kill() {
      system.dead = true;
      await idle();
    },
    /** The user sets the clock. Android's alarms keep their times of day, and an iPhone's their delays. */
    async setClock(ms: number) {
      system.now += ms;
      activeAt += ms;
      services.clock.adjust(ms);
      for (const item of ios ? system.pending.values() : []) item.firesAt += ms;
      for (const player of audio.players) player.dueAt += ms;
      await pass(0);
    },
    /** Does something in the app. It may die before it is done. */
    async use(action: (state: ReturnType<typeof store.getState>) => unknown) {
      action(store.getState());
      await pass(0);
    },
    async diagnostics() {
      await store.getState().shareDiagnostics();
      return new TextDecoder().decode(services.device.disk.get(services.exchange.shared.at(-1)!));
    },
    /** The notification that shows the time left: Android's card, or an iPhone's newest. */
    status: () =>
      [...system.shown.values()].filter(({ library }) => ios || library === 'notifee').at(-1),
    async press(item: Item, button: string) {
      if (!item.buttons.includes(button)) throw new Error(`No ${button} on ${item.title}`);
      if (item.library === 'notifee') {
        raise(EventType.ACTION_PRESS, item, button);
        return pass(0);
      }
      system.lastResponse = {
        actionIdentifier: button,
        notification: { request: requestOf(item) },
      };
      if (!system.dead) system.handlers.response?.(system.lastResponse as never);
      return setInFront(true);
    },
  };
}
