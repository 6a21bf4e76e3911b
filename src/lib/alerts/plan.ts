import type { Position, Run } from '../schema/run';
import { hasAlert } from '../timer/cueKinds';
import { cuesAfter, isStepEnd, type Cue } from '../timer/cues';
import { afterStep, endsBath, isActive, lengthSec, type Running } from '../timer/position';
import { identify, type Content, type Notification } from './notification';
import { alertText, cardText, statusText, type Words } from './wording';

/** What a platform's notifications can do. */
export interface Abilities {
  /** How many alerts may be pending. */
  readonly alerts: number;
  /** How many status cards with a live countdown may be, on top of those. 0 if it has none. */
  readonly cards: number;
}

export interface Situation {
  /** Already advanced to `now`. */
  readonly run: Run;
  readonly now: number;
  /** When the app went out of sight; null while it is in front. */
  readonly leftAt: number | null;
}

/** Each card's delivery wakes the app, which tops up the plan and clears old alerts. */
const CARD_MS = 120_000;
const UPDATE_MS = 60_000;

function take<Item>(items: Iterable<Item>, count: number, keep: (item: Item) => boolean): Item[] {
  const taken: Item[] = [];
  for (const item of items) {
    if (taken.length >= count) break;
    if (keep(item)) taken.push(item);
  }
  return taken;
}

/** This step and those that will follow it by themselves. */
function stepsAhead(run: Run): Running[] {
  const steps: Running[] = [];
  for (let step: Position = run.position; step.state === 'running'; step = afterStep(run, step)) {
    steps.push(step);
  }
  return steps;
}

/** Every step end, then as many of the nearest cues as there is room for. */
function alerts({ run, now }: Situation, room: number, words: Words): Content[] {
  const ends = stepsAhead(run)
    .filter(({ pouring, stepIndex }) => !pouring && endsBath(run, stepIndex))
    .map((step): Cue => ({ kind: 'change', at: step.stepEndsAt, position: step }));
  const cues = take(cuesAfter(run, now), room + 1, (cue) => hasAlert(cue.kind) && !isStepEnd(cue));
  const wanted = [...ends, ...cues];
  return wanted.slice(0, room).map((cue, index) => ({
    ...alertText(run, cue, words),
    kind: cue.kind === 'rest' ? 'status' : cue.kind,
    at: cue.at,
    ...(index === room - 1 && wanted.length > room && { body: words.t('alerts.openApp') }),
  }));
}

/** Cuts each step into spans counted back from its end, from the span that holds `now`. */
function* spans(
  run: Run,
  now: number,
  ms: number,
): Generator<{ step: Running; at: number; until: number }> {
  for (const step of stepsAhead(run)) {
    const start = step.stepEndsAt - lengthSec(run, step) * 1000;
    for (let left = Math.ceil((step.stepEndsAt - Math.max(start, now)) / ms); left > 0; left -= 1) {
      const until = step.stepEndsAt - (left - 1) * ms;
      yield { step, at: Math.max(start, until - ms), until };
    }
  }
}

function cards({ run, now }: Situation, room: number, words: Words): Content[] {
  const timed = take(spans(run, now, CARD_MS), room, () => true).map(
    ({ step, at, until }): Content => ({
      ...cardText(run, step, words),
      kind: 'status',
      at,
      until,
      clock: { direction: 'down', at: step.stepEndsAt },
    }),
  );
  const last = stepsAhead(run).at(-1);
  const held = last ? afterStep(run, last) : run.position;
  if (held.state !== 'paused' && held.state !== 'waiting') return timed;
  const at = held.state === 'waiting' ? held.endedAt : run.movedAt;
  const clock = held.state === 'waiting' ? ({ direction: 'up', at } as const) : undefined;
  return [...timed, { ...statusText(run, held, at, words), kind: 'status', at, clock }];
}

/** With no live countdown, the newest notification is the status: one on leaving, then one a minute. */
function updates(
  { run, now, leftAt }: Situation,
  taken: Content[],
  room: number,
  words: Words,
): Content[] {
  const status = (position: Position, at: number): Content => ({
    ...statusText(run, position, at, words),
    kind: 'status',
    at,
  });
  const alertTimes = new Set(taken.map(({ at }) => at));
  const later = take(
    spans(run, now, UPDATE_MS),
    room - taken.length,
    ({ at }) => at > now && !alertTimes.has(at),
  );
  return [
    ...(leftAt === null ? [] : [status(run.position, Math.max(leftAt, run.movedAt))]),
    ...later.map(({ step, at }) => status(step, at)),
  ];
}

/** Everything that the system should hold or show for the run, most important first. */
export function planNotifications(
  situation: Situation,
  abilities: Abilities,
  words: Words,
): Notification[] {
  if (!isActive(situation.run)) return [];
  const loud = alerts(situation, abilities.alerts, words);
  const silent =
    abilities.cards > 0
      ? cards(situation, abilities.cards, words)
      : updates(situation, loud, abilities.alerts, words);
  return [...loud, ...silent].map(identify);
}
