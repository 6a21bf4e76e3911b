import { agitate, plan, step } from '../../test/fixtures';
import {
  alertsOf,
  name,
  names,
  onAndroid,
  onIphone,
  running,
  wasHeard,
  type Phone,
} from '../../test/phone/listening';
import { createPhone } from '../../test/phone/phone';
import { hold, ios, ownedBy, system } from '../../test/phone/system';
import { advance } from '../lib/timer/advance';
import { isStepEnd } from '../lib/timer/cues';
import { countdown } from '../lib/timer/describe';
import { isSafelightOn } from './safelight';

jest.mock('expo-audio', () => jest.requireActual('../../test/phone/expoAudio'));
jest.mock('expo-notifications', () => jest.requireActual('../../test/phone/expoNotifications'));
jest.mock('react-native-notify-kit', () => jest.requireActual('../../test/phone/notifyKit'));
jest.mock('../services/cues/sounds', () => jest.requireActual('../../test/phone/sounds'));

const secondsLeft = ({ state }: Phone) => countdown(state().run!, state().now).sec;

/** The seconds left, as someone looking at the locked phone reads them. */
function statusSeconds(phone: Phone) {
  const { payload, body } = phone.status()!;
  if (payload.android?.showChronometer) return (payload.android.timestamp - system.now) / 1000;
  const [, minutes, seconds] = /(\d+):(\d\d) left/.exec(body)!;
  return Number(minutes) * 60 + Number(seconds);
}

test('acceptance check 4: locked for 2 minutes, the notification has the time and Pause freezes it', async () => {
  const phone = await running();
  await phone.lock();
  expect(Math.ceil(statusSeconds(phone))).toBe(480);
  await phone.until(121);
  expect(phone.status()?.title).toContain('Developer');
  // An iPhone shows the time at which its newest notification came.
  expect(statusSeconds(phone)).toBe(ios ? 360 : 359);

  await phone.press(phone.status()!, 'pause');
  await phone.lock();
  await phone.pass(600_000);
  expect(phone.status()?.body).toBe('Paused with 5:59 left');
  expect(system.pending.size).toBe(0);

  await phone.press(phone.status()!, 'resume');
  await phone.pass(9000);
  await phone.open();
  expect(secondsLeft(phone)).toBe(350);
});

test('paused from the notification with the app dead, it is still paused five minutes later', async () => {
  const phone = await running();
  await phone.lock();
  await phone.kill();
  await phone.until(45);
  await phone.press(phone.status()!, 'pause');
  await phone.kill();
  await phone.pass(300_000);
  await phone.open();
  expect([phone.state().run?.position.state, secondsLeft(phone)]).toEqual(['paused', 435]);
});

test('locked with the app dead, every alert rings once, and opening the app clears them', async () => {
  const phone = await running(plan({ betweenBaths: 20 }));
  const expected = alertsOf(phone.state().run!, system.now);
  await phone.lock();
  await phone.kill();
  await phone.pass(3_600_000);
  expect(names(system.rung).sort()).toEqual(expected.map(name).sort());
  expect(system.rung.map(({ title }) => title)).toEqual(
    expect.arrayContaining(['Change bath · Stop', 'Agitate · Stop']),
  );
  expect(system.pending.size).toBe(0);
  await phone.open();
  expect([phone.state().run?.missed?.stepIndex, system.shown.size]).toEqual([0, 0]);
});

test('an hour of cues every 30 s loses no step end, and says so if it must stop', async () => {
  const stepsSnapshot = [
    step('Developer', 3600, agitate(5, 30, 5)),
    step('Stop', 30),
    step('Fix', 240),
  ];
  const phone = await running(plan({ stepsSnapshot }));
  await phone.lock();
  await phone.kill();
  await phone.pass(4_000_000);
  const rung = (kind: string) => system.rung.filter(({ id }) => id.startsWith(kind));
  expect(rung('change')).toHaveLength(3);
  expect(rung('agitate')).toHaveLength(ios ? 57 : 119);
  expect(rung('agitate').at(-1)?.body.includes('Open the app')).toBe(ios);
});

const sixtySteps = () =>
  plan({
    stepsSnapshot: Array.from({ length: 60 }, (_, nth) =>
      step(`Step ${nth}`, 120, agitate(5, 30, 5)),
    ),
  });

onIphone('with more step ends than fit, no cue goes missing before the warning', async () => {
  const phone = await running(sixtySteps());
  const cues = alertsOf(phone.state().run!, system.now);
  await phone.lock();
  await phone.kill();
  await phone.pass(7_300_000);
  const warning = system.rung.findIndex(({ body }) => body.includes('Open the app'));
  expect(names(system.rung).slice(0, warning + 1)).toEqual(cues.slice(0, 20).map(name));
  expect(names(system.rung).slice(warning + 1)).toEqual(
    cues.slice(20).filter(isStepEnd).slice(0, 40).map(name),
  );
});

onIphone('at the limit, moving every alert never leaves the system to drop one', async () => {
  const phone = await running(sixtySteps());
  await phone.use((app) => app.command('extend'));
  expect([system.pending.size, system.dropped]).toEqual([60, []]);
});

test('a refused alert is not reported as ready, and is tried again', async () => {
  const phone = await running();
  const { size } = system.pending;
  system.failingWrites = 4;
  await phone.use((app) => app.command('restart'));
  expect(phone.state().alerts).toBe('failed');
  await phone.pass(1000);
  expect([phone.state().alerts, system.pending.size]).toEqual(['ready', size]);
});

test('what version 1 scheduled and showed is found and cancelled', async () => {
  const phone = createPhone();
  phone.services().device.storage.data.set('film:root', '{"schemaVersion":1,"generation":1}');
  const old = (id: string, library: 'expo' | 'notifee') =>
    ({
      id,
      library,
      at: system.now + 60_000,
      firesAt: system.now + 60_000,
      armed: true,
      payload: {},
    }) as never;
  hold(old(`change:${system.now + 60_000}:1x2y3z`, 'expo'));
  hold(old(`status:${system.now + 60_000}:4a5b6c`, ios ? 'expo' : 'notifee'));
  const shownId = `status:${system.now - 5000}:7d8e9f`;
  system.shown.set(shownId, old(shownId, ios ? 'expo' : 'notifee'));
  await phone.open();
  expect([system.pending.size, system.shown.size]).toEqual([0, 0]);
});

test.each<[string, (data: Map<string, string>) => void]>([
  ['damaged', (data) => data.set('film:1:run', '{"id":')],
  ['lost with the whole store', (data) => data.clear()],
])('a red run that is %s keeps its alerts and the dark, launch after launch', async (_, spoil) => {
  const phone = await running(plan({ safelight: true }));
  await phone.use((app) => app.changeSettings({ safelightNoteSeen: true }));
  const expected = alertsOf(phone.state().run!, system.now);
  await phone.kill();
  spoil(phone.services().device.storage.data);
  for (let launches = 0; launches < 3; launches += 1) {
    await phone.pass(150_000);
    await phone.kill();
    await phone.open();
    expect(isSafelightOn(phone.state())).toBe(true);
    await phone.kill();
  }
  await phone.pass(400_000);
  expect(names(system.rung).sort()).toEqual(expected.map(name).sort());
  await phone.open();
  await phone.lock();
  await phone.open();
  expect(system.shown.size).toBe(0);
});

test('on a full disk, a run that was replaced does not come back, and the new one’s alerts stay', async () => {
  const phone = await running();
  await phone.until(300);
  phone.services().device.storage.full = true;
  await phone.use((app) => app.beginRun(plan({ film: 'Second' })));
  const expected = alertsOf(phone.state().run!, system.now);
  await phone.kill();
  await phone.open();
  expect(phone.state().run).toBeNull();
  await phone.lock();
  await phone.pass(800_000);
  expect(names(system.rung).sort()).toEqual(expected.map(name).sort());
});

onAndroid.each(['dead', 'awake but inaudible'])(
  'with alarms 9 minutes late and the app %s, each step’s end rings, and the app owns up',
  async (how) => {
    const phone = await running(plan(), { lateness: () => 540_000, mediaVolume: 0 });
    const cues = alertsOf(phone.state().run!, system.now);
    await phone.lock();
    if (how === 'dead') await phone.kill();
    await phone.until(1400);
    expect(cues.filter((cue) => isStepEnd(cue) && !wasHeard(cue, 5500))).toEqual([]);
    if (how !== 'dead') return;
    // Nothing says to drain once the bath has been changed, and no two sounds come together.
    expect(
      phone.heard(480).filter((line) => line.includes('drain') && Number.parseInt(line) < 750),
    ).toEqual([]);
    expect(new Set(system.heard.map(({ at }) => at)).size).toBe(system.heard.length);
    expect(phone.heard(1).slice(0, 2)).toEqual(['120 agitate alert', '240 agitate alert']);
    await phone.kill();
    await phone.open();
    expect(phone.state().alertsRanLate).toBe(true);
  },
);

test('the first request for permission is made once, and its answer holds', async () => {
  const phone = createPhone({ granted: false, canAsk: true });
  await phone.open();
  expect(phone.state().alerts).toBe('unasked');
  await phone.use((app) => app.askForAlerts());
  await phone.becomeInactive();
  expect(phone.state().alerts).toBe('ready');
});

onAndroid('the card is silent, on a channel that a lock screen shows', async () => {
  const phone = await running();
  const { sound, payload } = phone.status()!;
  expect([sound, system.channels.get(payload.android.channelId)?.importance]).toEqual([null, 3]);
});

test('alerts are time-sensitive, or alarms without lights or pop-ups', async () => {
  await running();
  const alerts = ownedBy(system.pending, 'expo').filter(({ sound }) => sound);
  expect(alerts[0]).toMatchObject({ title: 'Change bath · Stop', sound: 'change.wav' });
  expect(alerts[0]?.body).toMatch(/^0:30 left, ends \d\d:\d\d$/);
  const kinds = ios
    ? alerts.map(({ payload }) => payload.interruptionLevel)
    : [...system.channels.values()]
        .filter(({ sound }) => sound)
        .map((channel) =>
          [channel.audioAttributes.usage, channel.importance, channel.enableLights].join(),
        );
  expect(new Set(kinds)).toEqual(new Set([ios ? 'timeSensitive' : '4,5,false']));
});

test('a swiped notification and markup in a name do no harm', async () => {
  const stepName = '<b>Fix</b> & rinse';
  const phone = await running(plan({ stepsSnapshot: [step(stepName, 300)] }));
  await phone.lock();
  await phone.kill();
  system.shown.clear();
  await phone.pass(121_000);
  expect(phone.status()?.title).toBe(stepName);
  await phone.pass(300_000);
  expect(system.rung.map(({ title }) => title)).toEqual([
    `Get ready to drain · ${stepName}`,
    'Run finished',
  ]);
});

test('a repeated action, or one from an earlier run, does nothing', async () => {
  const phone = await running();
  await phone.lock();
  const status = phone.status()!;
  await phone.press(status, 'pause');
  const paused = phone.stored();
  await phone.pass(5000);
  await phone.press(status, 'pause');
  expect(phone.stored()).toEqual(paused);

  await phone.open();
  await phone.use((app) => app.beginRun(plan()));
  await phone.press(status, 'pause');
  expect(phone.stored().position.state).toBe('running');
});

test('an unchanged plan writes nothing, and abandoning leaves nothing', async () => {
  const phone = await running();
  await phone.lock();
  const writes = system.writes;
  await phone.pass(2000);
  await phone.lock();
  expect(system.writes).toBe(writes);
  await phone.open();
  await phone.use((app) => app.command('abandon'));
  expect([system.pending.size, system.shown.size]).toEqual([0, 0]);
});

test('a run that waits between steps says so and schedules nothing further', async () => {
  const phone = await running(plan({ betweenBaths: 'wait' }));
  await phone.lock();
  await phone.pass(3_600_000);
  expect(phone.status()).toMatchObject({ title: 'Developer has ended', buttons: [] });
  expect(system.pending.size).toBe(0);
});

test('permission granted in the middle of a run brings the rest of its alerts', async () => {
  const phone = await running(plan(), { granted: false });
  expect(phone.state().alerts).toBe('refused');
  await phone.pass(400_000);
  await phone.lock();
  system.granted = true;
  await phone.open();
  expect(phone.state().alerts).toBe('ready');
  const rest = alertsOf(phone.state().run!, system.now);
  await phone.lock();
  await phone.kill();
  await phone.pass(400_000);
  expect(names(system.rung).sort()).toEqual(rest.map(name).sort());
});

onAndroid('the card is right at every moment, with the process dead', async () => {
  const phone = await running();
  const run = phone.state().run!;
  await phone.lock();
  for (let sec = 7; sec < 750; sec += 7) {
    await phone.kill();
    await phone.pass(7000);
    expect(ownedBy(system.shown, 'notifee')).toHaveLength(1);
    expect(Math.ceil(statusSeconds(phone))).toBe(
      countdown(advance(run, system.now), system.now).sec,
    );
    expect(system.shown.size).toBeLessThanOrEqual(5);
  }
});

onAndroid.each(['a force stop', 'allowing exact alarms'])(
  'alarms are set again after %s',
  async (what) => {
    const phone = await running(plan(), { exactAlarms: what === 'a force stop' });
    expect(phone.state().alerts).toBe(system.exactAlarms ? 'ready' : 'inexact');
    await phone.lock();
    if (system.exactAlarms) {
      await phone.kill();
      for (const item of system.pending.values()) item.armed = false;
    }
    system.exactAlarms = true;
    await phone.open();
    for (const { armed, at, firesAt } of system.pending.values()) {
      expect([armed, firesAt - at <= 15_000]).toEqual([true, true]);
    }
    expect(system.pending.size).toBeGreaterThan(15);
  },
);

onAndroid('without notify-kit’s native part the alerts still ring', async () => {
  const phone = await running(plan(), { hasNotifyKit: false });
  const expected = alertsOf(phone.state().run!, system.now);
  await phone.lock();
  await phone.pass(800_000);
  expect(system.rung).toHaveLength(expected.length);
});
