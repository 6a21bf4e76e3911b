import fc from 'fast-check';

import { commands, plans, waits } from '../../test/arbitraries';
import { agitate, plan, step, t } from '../../test/fixtures';
import { createPhone } from '../../test/phone/phone';
import { ios, ownedBy, system } from '../../test/phone/system';
import { readId } from '../lib/alerts/notification';
import { builtInRecipes } from '../lib/recipes/builtIn';
import type { Run } from '../lib/schema/run';
import { advance } from '../lib/timer/advance';
import { cuesAfter } from '../lib/timer/cues';
import { countdown } from '../lib/timer/describe';

jest.mock('expo-notifications', () => jest.requireActual('../../test/phone/expoNotifications'));
jest.mock('react-native-notify-kit', () => jest.requireActual('../../test/phone/notifyKit'));

type Phone = ReturnType<typeof createPhone>;
const onAndroid = ios ? test.skip : test;

async function running(runPlan = plan(), change: Partial<typeof system> = {}) {
  const phone = createPhone(change);
  await phone.open();
  await phone.use((app) => app.beginRun(runPlan));
  return phone;
}

const alertsOf = (run: Run, after: number) =>
  [...cuesAfter(run, after)].filter(({ kind }) => kind !== 'rest');
const name = ({ kind, at }: { kind: string; at: number }) => `${kind} ${at}`;
const names = (items: { id: string }[]) => items.map(({ id }) => name(readId(id)!));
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
  expect(statusSeconds(phone)).toBe(480);
  await phone.pass(121_000);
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
  await phone.pass(45_000);
  await phone.press(phone.status()!, 'pause');
  await phone.kill();
  await phone.pass(300_000);
  await phone.open();
  expect([phone.state().run?.position.state, secondsLeft(phone)]).toEqual(['paused', 435]);
});

test.each(builtInRecipes(t))(
  '$film in $developerName runs locked, with every alert once',
  async ({ steps }) => {
    const phone = await running(plan({ stepsSnapshot: steps }));
    const expected = alertsOf(phone.state().run!, system.now);
    await phone.lock();
    await phone.kill();
    await phone.pass(3_600_000);

    expect(names(system.rung).sort()).toEqual(expected.map(name).sort());
    for (const { id, at, sound } of system.rung) {
      const cue = readId(id)!;
      expect(at - cue.at).toBeGreaterThanOrEqual(0);
      expect(at - cue.at).toBeLessThanOrEqual(1000);
      expect(sound).toBe(`${cue.kind}.wav`);
    }
    expect(system.pending.size).toBe(0);
    expect(phone.played).toHaveLength(1);
    await phone.open();
    expect(phone.state().run?.missed?.stepIndex).toBe(0);
    expect(system.shown.size).toBe(0);
  },
);

test('an hour of cues every 30 s loses no step end, and says so if it must stop', async () => {
  const stepsSnapshot = [
    step('Developer', 3600, agitate(5, 30, 5)),
    step('Stop', 30),
    step('Fix', 240),
  ];
  const phone = await running(plan({ stepsSnapshot }));
  await phone.lock();
  await phone.pass(4_000_000);
  const rung = (kind: string) => system.rung.filter(({ id }) => id.startsWith(kind));
  expect(rung('change')).toHaveLength(3);
  expect(rung('agitate')).toHaveLength(ios ? 57 : 119);
  expect(rung('agitate').at(-1)?.body.includes('Open the app')).toBe(ios);
});

test('in front, the app plays each cue and no alert sounds or shows, even a late one', async () => {
  const phone = await running(plan({ safelight: true }), { lateness: () => 15_000 });
  await phone.pass(60_100);
  await phone.lock();
  await phone.pass(20_000);
  await phone.open();
  await phone.pass(800_000);
  expect(phone.played.filter(({ kind }) => kind === 'change')).toHaveLength(3);
  expect([system.rung, system.shown.size, system.pending.size]).toEqual([[], 0, 0]);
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
  system.shown.clear();
  await phone.pass(61_000);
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
  await phone.use((app) => app.command('unlock'));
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
  await phone.pass(400_000);
  expect(names(system.rung).sort()).toEqual(rest.map(name).sort());
});

test('the test alert rings once, unless a run starts first', async () => {
  const phone = createPhone();
  await phone.open();
  await phone.use((app) => app.sendTestAlert());
  await phone.lock();
  await phone.pass(30_000);
  await phone.open();
  await phone.use((app) => app.sendTestAlert());
  await phone.use((app) => app.beginRun(plan()));
  await phone.pass(30_000);
  expect(system.rung.map(({ title }) => title)).toEqual(['Test alert']);
});

onAndroid('the card is right at every moment, with the process dead', async () => {
  const phone = await running();
  const run = phone.state().run!;
  await phone.lock();
  for (let sec = 7; sec < 750; sec += 7) {
    await phone.kill();
    await phone.pass(7000);
    expect(ownedBy(system.shown, 'notifee')).toHaveLength(1);
    expect(statusSeconds(phone)).toBe(countdown(advance(run, system.now), system.now).sec);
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

test('after any mix of commands, locking, kills and actions, the alerts match the stored run', async () => {
  const moves = fc.oneof(
    fc.record({ command: commands, diesAfter: fc.option(fc.nat(12), { freq: 2 }) }),
    fc.constantFrom('lock', 'lock', 'open', 'kill', 'button'),
    waits,
    waits,
  );
  await fc.assert(
    fc.asyncProperty(
      plans,
      fc.array(moves, { minLength: 4, maxLength: 12 }),
      async (runPlan, script) => {
        const phone = await running(runPlan);
        for (const move of script) {
          if (typeof move === 'number') {
            // Whatever was due while the phone lay locked has rung, or is a late alarm still to come.
            const owed = system.inFront
              ? []
              : ownedBy(system.pending, 'expo').filter(({ sound }) => sound);
            const planned = new Set(alertsOf(phone.stored(), system.now).map(name));
            await phone.pass(move);
            const found = new Set(names([...system.rung, ...system.pending.values()]));
            expect(names(owed).filter((each) => planned.has(each) && !found.has(each))).toEqual([]);
          } else if (move === 'button') {
            const status = phone.status();
            if (status?.buttons[0]) await phone.press(status, status.buttons[0]);
          } else if (typeof move === 'string') {
            await phone[move as 'lock' | 'open' | 'kill']();
          } else {
            await phone.open();
            system.writesLeft = move.diesAfter ?? Infinity;
            await phone.use((app) => app.command(move.command));
            system.writesLeft = Infinity;
          }
        }
        expect(new Set(names(system.rung)).size).toBe(system.rung.length);

        await phone.open();
        const all = alertsOf(advance(phone.stored(), system.now), system.now);
        const ends = all.filter(({ kind }) => kind === 'change');
        const fit = [...ends, ...all.filter(({ kind }) => kind !== 'change')].slice(
          0,
          ios ? 60 : 400,
        );
        const pending = [...system.pending.values()].filter(({ sound }) => sound);
        expect(names(pending).sort()).toEqual(fit.map(name).sort());
      },
    ),
    { numRuns: 1000 },
  );
});
