import fc from 'fast-check';

import { commands, plans } from '../../test/arbitraries';
import { agitate, plan, step, t } from '../../test/fixtures';
import { audio } from '../../test/phone/expoAudio';
import { alertsOf, name, onAndroid, onIphone, running, wasHeard } from '../../test/phone/listening';
import { createPhone } from '../../test/phone/phone';
import { ios, system } from '../../test/phone/system';
import { readId } from '../lib/alerts/notification';
import { builtInRecipes } from '../lib/recipes/builtIn';
import { advance } from '../lib/timer/advance';
import { cuesAfter, cuesDue, isStepEnd } from '../lib/timer/cues';
import { countdown } from '../lib/timer/describe';

jest.mock('expo-audio', () => jest.requireActual('../../test/phone/expoAudio'));
jest.mock('expo-notifications', () => jest.requireActual('../../test/phone/expoNotifications'));
jest.mock('react-native-notify-kit', () => jest.requireActual('../../test/phone/notifyKit'));
jest.mock('../services/cues/sounds', () => jest.requireActual('../../test/phone/sounds'));

const onTime = { lateness: () => 0 };
/** An alert is 3 s behind its cue, and an iPhone rounds that up to a second. */
const alertSec = (cueSec: number) => cueSec + 3;

afterEach(() => delete process.env.EXPO_PUBLIC_IOS_BACKGROUND_AUDIO);

describe.each(builtInRecipes(t))('$film in $developerName', ({ steps }) => {
  test('locked and muted, sounds every cue within 0.5 s, and then lets the phone sleep', async () => {
    const phone = await running(plan({ stepsSnapshot: steps }), { muted: true });
    const cues = [...cuesAfter(phone.state().run!, system.now)];
    await phone.lock();
    await phone.pass(cues.at(-1)!.at + 7000 - system.now);
    expect(system.heard.slice(1).map(({ sound }) => sound)).toEqual(cues.map(({ kind }) => kind));
    expect(cues.filter((cue) => !wasHeard(cue, 500)).map(name)).toEqual([]);
    // These would be heard too with the ringer on.
    expect(system.rung.map(({ id }) => name(readId(id)!))).toEqual(
      cues.filter(isStepEnd).map(name),
    );
    expect([audio.isPlaying(), system.service, system.dropped]).toEqual([false, 'down', []]);
  });

  test('killed at random, sounds all but “rest” within 4 s and the alarm’s lateness', async () => {
    const phone = await running(plan({ stepsSnapshot: steps }));
    const cues = alertsOf(phone.state().run!, system.now);
    const seed = steps.reduce((sum, { durationSec }) => sum + durationSec, 0);
    const lives = fc.tuple(fc.nat(200_000), fc.nat(6), fc.nat(120_000));
    for (const [aliveMs, writes, deadMs] of fc.sample(lives, {
      seed,
      numRuns: 6,
      unbiased: true,
    })) {
      await phone.open();
      await phone.pass(200);
      await phone.lock();
      await phone.pass(aliveMs);
      system.writesLeft = writes;
      await phone.pass(deadMs);
    }
    await phone.kill();
    await phone.pass(3_600_000);
    const allowance = (at: number) => 4000 + (ios ? 0 : system.lateness(at + 3000));
    expect(cues.filter((cue) => !wasHeard(cue, allowance(cue.at))).map(name)).toEqual([]);
  });
});

test('in front the app plays each cue, and no alert sounds or shows, even a late one', async () => {
  const phone = await running(plan({ safelight: true }), { lateness: () => 15_000 });
  await phone.pass(100_000);
  await phone.becomeInactive();
  await phone.pass(700_000);
  expect(phone.heard(470)).toEqual([
    '470 drain app',
    '480 change app',
    '490 rest app',
    '510 change app',
    '740 drain app',
    '750 change app',
  ]);
  expect([system.rung, system.shown.size, system.pending.size]).toEqual([[], 0, 0]);
  expect(audio.mode).toMatchObject({ interruptionMode: 'mixWithOthers' });
  expect(system.heard.filter(({ fromMs }) => fromMs !== 0)).toEqual([]);
});

test.each([
  ['before it plays', 0, [`${alertSec(60)} agitate alert`]],
  ['between playing and cancelling', 1, ['60 agitate app', `${alertSec(60)} agitate alert`]],
  ['after cancelling', 2, ['60 agitate app']],
])('killed %s, the cue is heard', async (_, writes, heard) => {
  const phone = await running(plan(), onTime);
  await phone.lock();
  await phone.until(59.9);
  system.writesLeft = writes;
  await phone.until(61);
  await phone.kill();
  await phone.until(69);
  expect(phone.heard(59)).toEqual(heard);
});

test.each([
  [61, '61 agitate app'],
  [62.5, `${alertSec(60)} agitate alert`],
])('unlocked from Fallback at %d s, the cue of 60 s is heard once', async (sec, heard) => {
  process.env.EXPO_PUBLIC_IOS_BACKGROUND_AUDIO = 'off';
  const phone = await running(plan({ safelight: true }), { ...onTime, refusesService: true });
  await phone.lock();
  await phone.until(sec);
  await phone.open();
  await phone.until(69);
  expect([phone.heard(1), system.banners]).toEqual([[heard], []]);
});

test('where the app cannot stay awake, it says so and every alert rings', async () => {
  process.env.EXPO_PUBLIC_IOS_BACKGROUND_AUDIO = 'off';
  const phone = await running(plan(), { ...onTime, refusesService: true });
  const cues = alertsOf(phone.state().run!, system.now);
  await phone.until(5);
  expect([phone.state().staysAwake, audio.isPlaying()]).toEqual([false, false]);
  await phone.lock();
  await phone.until(800);
  expect(system.heard.slice(1).map(({ sound, by }) => [sound, by])).toEqual(
    cues.map(({ kind }) => [kind, 'alert']),
  );
  expect(cues.filter((cue) => !wasHeard(cue, 4000))).toEqual([]);
});

test('with the media volume at zero, each step’s end is still heard', async () => {
  const phone = await running(plan(), { ...onTime, mediaVolume: 0 });
  await phone.lock();
  await phone.until(800);
  expect(phone.heard()).toEqual([480, 510, 750].map((sec) => `${alertSec(sec)} change alert`));
});

test.each(['locking', 'a call'])(
  'no part of a cue is heard later, after %s in the middle of it',
  async (what) => {
    const phone = await running();
    await phone.until(480.5);
    if (what === 'locking') await phone.lock();
    else audio.beginCall();
    await phone.until(487);
    audio.endCall(true);
    await phone.open();
    await phone.until(495);
    expect(phone.heard(480)).toEqual(['480 change app', '490 rest app']);
  },
);

onIphone.each([
  ['resumes', true, '120 agitate app'],
  ['does not resume', false, '123 agitate alert'],
  ['never ends', null, '123 agitate alert'],
])('through a call that %s, alerts stand in', async (_, resumes, after) => {
  const phone = await running();
  await phone.lock();
  await phone.until(30);
  audio.beginCall();
  await phone.until(100);
  if (resumes !== null) audio.endCall(resumes);
  await phone.until(125);
  expect(phone.heard(30)).toEqual(['63 agitate alert', after]);
  expect(await phone.diagnostics()).toContain('Fallback since 2027-01-06T12:00:30');
});

onIphone('in front during a call, the cue that cannot be played rings', async () => {
  const phone = await running();
  await phone.until(30);
  audio.beginCall();
  await phone.until(65);
  audio.endCall(false);
  await phone.until(75);
  expect(phone.heard(30)).toEqual(['63 agitate alert', '70 rest app']);
});

test('unplugging headphones stops nothing', async () => {
  const phone = await running(plan(), { muted: true });
  await phone.lock();
  await phone.until(30);
  audio.unplug();
  await phone.until(75);
  expect(phone.heard(30)).toEqual(['60 agitate app', '70 rest app']);
});

test('a cue that falls in the moment after unplugging is still played', async () => {
  const phone = await running(plan(), { muted: true });
  await phone.lock();
  await phone.until(479.98);
  audio.unplug();
  await phone.until(485);
  expect(phone.heard(479)).toEqual(['480 change app']);
});

onIphone(
  'muted and in front, a step’s end that a call covered is played with its alert',
  async () => {
    const phone = await running(plan(), { muted: true });
    await phone.until(475);
    audio.beginCall();
    await phone.until(480.5);
    audio.endCall(false);
    await phone.until(485);
    expect(phone.heard(475)).toEqual(['483 change app']);
  },
);

test('players that have failed are made to work again', async () => {
  const phone = await running(plan(), { muted: true });
  await phone.lock();
  await phone.until(30);
  for (const player of audio.players) player.fail();
  await phone.until(75);
  expect(phone.heard(30)).toEqual(['60 agitate app', '70 rest app']);
});

test('a command in an earlier run, before the clock was set back, silences nothing', async () => {
  const phone = await running(plan(), { ...onTime, mediaVolume: 0 });
  await phone.use((app) => app.command('abandon').then(app.closeRun));
  await phone.setClock(-3_600_000);
  await phone.use((app) => app.beginRun(plan()));
  await phone.pass(500);
  await phone.lock();
  await phone.pass(490_000);
  expect(system.heard.map(({ sound }) => sound)).toEqual(['change']);
});

test('slow native calls cost no cue and repeat none', async () => {
  const phone = await running(
    plan({ stepsSnapshot: [step('Developer', 130, agitate(10, 30, 5))] }),
    onTime,
  );
  await phone.lock();
  system.slowMs = 300;
  await phone.until(100);
  expect(phone.heard(1).map((line) => line.replace(/^\d+ /, ''))).toEqual(
    ['rest', 'agitate', 'rest', 'agitate', 'rest', 'agitate', 'rest'].map((kind) => `${kind} app`),
  );
});

test('a cue that is played while the alerts are still being set gets no alert', async () => {
  const steps = [step('Developer', 60, agitate(1, 2, 1)), ...Array(8).fill(step('Wash', 60))];
  const phone = await running(plan({ stepsSnapshot: steps }), { ...onTime, slowMs: 300 });
  await phone.until(1.9);
  await phone.lock();
  await phone.until(30);
  expect(phone.heard().filter((line) => line.endsWith('alert'))).toEqual([]);
});

test('a step end that a pause has put off does not ring, though a kill left its alert', async () => {
  const phone = await running(plan(), onTime);
  await phone.until(475);
  system.writesLeft = 0;
  await phone.use((app) => app.command('pause'));
  await phone.until(481);
  await phone.open();
  await phone.until(490);
  expect([phone.state().run!.position.state, phone.heard(476)]).toEqual(['paused', []]);
});

test('a pause holds the phone awake only for as long as it reminds', async () => {
  const phone = await running(plan(), { muted: true });
  await phone.until(20);
  await phone.use((app) => app.command('pause'));
  await phone.lock();
  await phone.until(330);
  expect(phone.heard(20)).toEqual(
    Array.from({ length: 11 }, (_, nth) => `${20 + 30 * nth} paused app`),
  );
  expect([audio.isPlaying(), system.service]).toEqual([false, ios ? 'down' : 'up']);

  await phone.until(900);
  await phone.press(phone.status()!, 'resume');
  await phone.lock();
  await phone.until(945);
  expect(phone.heard(330)).toEqual(['940 agitate app']);
});

test('a clock that is set while the phone is locked and Live costs the step nothing', async () => {
  const phone = await running(plan(), { muted: true });
  await phone.lock();
  await phone.until(20);
  await phone.setClock(-120_000);
  await phone.pass(45_000);
  await phone.open();
  expect(countdown(phone.state().run!, phone.state().now).sec).toBe(415);
  expect(system.heard.map(({ sound }) => sound)).toEqual(['agitate', 'rest', 'agitate']);
});

test('the log tells who sounded each cue and how late, and each change of state', async () => {
  const phone = await running(plan(), onTime);
  await phone.lock();
  await phone.until(65);
  await phone.kill();
  await phone.until(125);
  await phone.open();
  const log = await phone.diagnostics();
  expect(log).toContain('Live, out of sight');
  expect(log).toMatch(/cue agitate due \S+12:01:00.250Z: app, \d+ ms late/);
  expect(log).toMatch(/cue agitate due \S+12:02:00.250Z: its alert rang, \d+ ms late/);
});

describe('the test in run setup', () => {
  async function tested(change: Partial<typeof system> = {}) {
    const phone = createPhone({ ...onTime, ...change });
    await phone.open();
    await phone.use((app) => app.startLockedTest());
    await phone.pass(2000);
    await phone.lock();
    await phone.pass(30_000);
    await phone.open();
    return [
      phone.state().lockedTest?.appCue,
      ...system.heard.map(({ sound, by }) => `${sound} ${by}`),
    ];
  }

  test('proves both paths, and then lets go', async () => {
    expect(await tested()).toEqual(['played', 'agitate app', 'change alert']);
    expect([audio.isPlaying(), system.service]).toEqual([false, 'down']);
  });

  test('says so when the app could not play', async () => {
    process.env.EXPO_PUBLIC_IOS_BACKGROUND_AUDIO = 'off';
    expect(await tested({ refusesService: true })).toEqual(['silent', 'change alert']);
  });

  test('falls silent once a run starts', async () => {
    const phone = createPhone({ muted: true });
    await phone.open();
    await phone.use((app) => app.startLockedTest());
    await phone.use((app) => app.beginRun(plan()));
    await phone.pass(500);
    await phone.lock();
    await phone.pass(30_000);
    expect([system.heard.map(({ sound }) => sound), system.rung]).toEqual([
      ['agitate', 'rest'],
      [],
    ]);
  });
});

onAndroid('a start with no screen plays nothing', async () => {
  const phone = await running();
  await phone.lock();
  await phone.kill();
  await phone.until(800);
  expect(system.heard.slice(1).filter(({ by }) => by === 'app')).toEqual([]);
});

test('1,000 mixes of locks, calls, unplugging, kills and commands lose no step’s end', async () => {
  const events = fc.constantFrom(
    'lock',
    'lock',
    'open',
    'kill',
    'button',
    'call',
    'hang up',
    'resume',
    'unplug',
  );
  const moves = fc.oneof(
    fc.record({ command: commands, diesAfter: fc.option(fc.nat(12), { freq: 2 }) }),
    { arbitrary: events, weight: 2 },
    fc.nat(40_000),
    fc.record({ aroundNextEnd: fc.integer({ min: -500, max: 6000 }) }),
  );
  await fc.assert(
    fc.asyncProperty(
      plans,
      fc.array(moves, { minLength: 4, maxLength: 10 }),
      async (runPlan, script) => {
        const phone = await running(runPlan);
        let owed: { kind: string; at: number }[] = [];
        /** A process that is killed in the middle of a command's sync has not set every alert yet. */
        let torn = false;

        async function pass(ms: number) {
          const ends = cuesDue(phone.stored(), system.now, system.now + ms).filter(isStepEnd);
          if (!torn) owed.push(...ends);
          await phone.pass(ms);
        }
        /** Someone who gives a command has seen the screen, and needs no alert that is still to come. */
        const forgetRecent = () => (owed = owed.filter(({ at }) => at < system.now - 19_000));

        for (const move of script) {
          if (typeof move === 'number') await pass(move);
          else if (move === 'call') audio.beginCall();
          else if (move === 'hang up' || move === 'resume') audio.endCall(move === 'resume');
          else if (move === 'unplug') audio.unplug();
          else if (move === 'button') {
            const status = phone.status();
            if (status?.buttons[0]) await phone.press(status, status.buttons[0]);
            forgetRecent();
          } else if (typeof move === 'string') await phone[move as 'lock' | 'open' | 'kill']();
          else if ('aroundNextEnd' in move) {
            const end = [...cuesAfter(phone.stored(), system.now)].find(isStepEnd);
            await pass(Math.max(0, (end?.at ?? 0) - system.now + move.aroundNextEnd));
          } else {
            await phone.open();
            forgetRecent();
            system.writesLeft = move.diesAfter ?? Infinity;
            await phone.use((app) => app.command(move.command));
            [system.writesLeft, torn] = [Infinity, system.dead];
          }
          await phone.pass(0);
          torn &&= !system.inFront;
        }
        await phone.pass(19_000);
        expect(owed.filter((cue) => !wasHeard(cue, 19_000)).map(name)).toEqual([]);
        expect(new Set(system.rung.map(({ id }) => id)).size).toBe(system.rung.length);
        expect(system.dropped).toEqual([]);

        await phone.open();
        const ahead = alertsOf(advance(phone.stored(), system.now), system.now);
        const pending = [...system.pending.values()]
          .flatMap(({ id, sound }) => (sound ? readId(id)! : []))
          .filter(({ at }) => at > system.now);
        expect(pending).toHaveLength(Math.min(ahead.length, ios ? 60 : 400));
        expect(ahead.map(name)).toEqual(expect.arrayContaining(pending.map(name)));
        expect(pending.map(name)).toEqual(
          expect.arrayContaining(ahead.filter(isStepEnd).map(name)),
        );
      },
    ),
    { numRuns: 1000 },
  );
}, 400_000);
