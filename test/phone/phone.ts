/**
 * A simulated phone. The real notifier and store run against it; it freezes JavaScript in the
 * background, kills and restarts the process, and delivers what was scheduled.
 */
import { TurboModuleRegistry } from 'react-native';

import { createNotifier } from '../../src/services/alerts/notifier';
import { createFakeServices } from '../../src/services/fakes/fakeServices';
import { createAppStore } from '../../src/store/createAppStore';
import { settled } from '../fixtures';
import { requestOf } from './expoNotifications';
import { display, EventType, raise } from './notifyKit';
import { ios, resetSystem, system, type Item } from './system';

const realGet = TurboModuleRegistry.get;
Object.defineProperty(TurboModuleRegistry, 'get', {
  value: (name: string) => (name === 'NotifeeApiModule' ? system.hasNotifyKit : realGet(name)),
});

export function createPhone(change: Partial<typeof system> = {}) {
  Object.assign(resetSystem(), change);
  Date.now = () => system.now;
  let services = createFakeServices();
  let store = createAppStore(services);
  /** The cues that the app itself played, in any of its processes. */
  const played: typeof services.device.sounded = [];

  function start() {
    services = createFakeServices(new Map(services.device.storage.data), system.now);
    Object.assign(system, { dead: false, writesLeft: Infinity, handlers: {} });
    services.device.sounded.push = (cue) => played.push(cue);
    services.device.setInFront(system.inFront);
    store = createAppStore({ ...services, notifier: createNotifier(services.clock) });
    void store.launch();
  }

  /** Lets the app finish its work, and hands it notify-kit's events, starting it if need be. */
  async function idle() {
    for (let round = 0; round < 20; round += 1) {
      await settled();
      if (system.dead) {
        services.device.storage.writesLeft = 0;
        system.inFront = false;
      }
      const events = system.events.splice(0);
      if (events.length === 0) return;
      if (system.dead) start();
      const handler = system.handlers[system.inFront ? 'foreground' : 'background'];
      for (const event of events) handler?.(event as never);
    }
    throw new Error('The app keeps waking itself');
  }

  async function deliver(item: Item) {
    system.pending.delete(item.id);
    if (item.library === 'notifee') return display(item);
    const asked =
      system.inFront && system.handlers.present?.({ request: requestOf(item) } as never);
    const behaviour = (await asked) as { shouldShowList: boolean } | false;
    if (!system.granted || (behaviour && !behaviour.shouldShowList)) return;
    system.shown.set(item.id, item);
    if (item.sound) system.rung.push({ ...item, rungAt: system.now });
  }

  async function pass(ms: number) {
    const end = system.now + ms;
    for (;;) {
      await idle();
      const armed = [...system.pending.values()].filter((item) => item.armed);
      const next = Math.min(end, ...armed.map(({ firesAt }) => firesAt));
      const step = Math.max(0, next - system.now);
      system.now += step;
      services.clock[system.inFront && !system.dead ? 'run' : 'freeze'](step);
      for (const [id, { expiresAt }] of system.shown) {
        if (expiresAt && expiresAt <= system.now) system.shown.delete(id);
      }
      const due = armed.filter(({ firesAt }) => firesAt <= system.now);
      for (const item of due) await deliver(item);
      if (due.length === 0) return idle();
    }
  }

  async function setInFront(inFront: boolean) {
    system.inFront = inFront;
    if (!system.dead) services.device.setInFront(inFront);
    else if (inFront) start();
    await pass(0);
  }

  return {
    played,
    pass,
    state: () => store.getState(),
    stored: () => JSON.parse(services.device.storage.data.get('film:1:run') ?? 'null'),
    open: () => setInFront(true),
    lock: () => setInFront(false),
    async kill() {
      system.dead = true;
      await idle();
    },
    /** Does something in the app. It may die before it is done. */
    async use(action: (state: ReturnType<typeof store.getState>) => unknown) {
      action(store.getState());
      await pass(0);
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
