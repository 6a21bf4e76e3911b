import { readId } from '../../src/lib/alerts/notification';
import type { Run } from '../../src/lib/schema/run';
import type { RunPlan } from '../../src/lib/timer/commands';
import { cuesAfter } from '../../src/lib/timer/cues';
import { plan } from '../fixtures';
import { createPhone } from './phone';
import { ios, system } from './system';

export type Phone = ReturnType<typeof createPhone>;

export const onAndroid = ios ? test.skip : test;
export const onIphone = ios ? test : test.skip;

/** A phone in front, 200 ms into a run. */
export async function running(runPlan: RunPlan = plan(), change: Partial<typeof system> = {}) {
  const phone = createPhone(change);
  await phone.open();
  await phone.use((app) => app.beginRun(runPlan));
  const { startedAt } = phone.state().run!;
  await phone.pass(200);
  return {
    ...phone,
    /** Lets time pass until this second of the run. */
    until: (sec: number) => phone.pass(startedAt + sec * 1000 - system.now),
    /** What was heard from this second on, as "second sound by". */
    heard: (fromSec = 0) =>
      system.heard
        .filter(({ at }) => at >= startedAt + fromSec * 1000)
        .map(({ at, sound, by }) => `${Math.floor((at - startedAt) / 1000)} ${sound} ${by}`),
  };
}

export const alertsOf = (run: Run, after: number) =>
  [...cuesAfter(run, after)].filter(({ kind }) => kind !== 'rest');
export const name = ({ kind, at }: { kind: string; at: number }) => `${kind} ${at}`;
export const names = (items: { id: string }[]) => items.map(({ id }) => name(readId(id)!));

/** Whether a cue was heard, by anyone, within this long of its time. */
export const wasHeard = ({ kind, at }: { kind: string; at: number }, withinMs: number) =>
  system.heard.some((each) => each.sound === kind && each.at >= at && each.at <= at + withinMs);
