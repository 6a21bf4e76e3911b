import type { Position, Run } from '../schema/run';
import { isStepEnd } from '../timer/cues';
import { isActive, lengthSec, positionsAhead, type Running } from '../timer/position';
import { chooseAlerts } from './choose';
import { ALERT_DELAY_MS } from './live';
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

/** Each card's delivery wakes the app, which tops up the plan and rings what is overdue. */
const CARD_MS = 120_000;
const UPDATE_MS = 60_000;

function alerts({ run, now }: Situation, room: number, words: Words): Content[] {
  const { cues, lastBeforeGap } = chooseAlerts(run, now, room);
  return cues.map((cue) => ({
    ...alertText(run, cue, words),
    kind: cue.kind,
    at: cue.at,
    showAt: cue.at + ALERT_DELAY_MS,
    stepEnd: isStepEnd(cue),
    ...(cue === lastBeforeGap && { body: words.t('alerts.openApp') }),
  }));
}

interface Span {
  readonly step: Running;
  readonly at: number;
  readonly until: number;
}

/** Cuts each step into spans counted back from its end, from the span that holds `now`. */
function spans({ run, now }: Situation, ms: number, most: number): Span[] {
  const found: Span[] = [];
  for (const step of positionsAhead(run)) {
    if (step.state !== 'running') break;
    const start = step.stepEndsAt - lengthSec(run, step) * 1000;
    for (let left = Math.ceil((step.stepEndsAt - Math.max(start, now)) / ms); left > 0; left -= 1) {
      if (found.length >= most) return found;
      const until = step.stepEndsAt - (left - 1) * ms;
      found.push({ step, at: Math.max(start, until - ms), until });
    }
  }
  return found;
}

const statusAt = (at: number): Pick<Content, 'kind' | 'at' | 'showAt'> => ({
  kind: 'status',
  at,
  showAt: at,
});

/** The card for where the run stops by itself. */
function lastCard(run: Run, position: Position, words: Words): Content {
  const at = 'endedAt' in position ? position.endedAt : run.movedAt;
  return {
    ...statusText(run, position, at, words),
    ...statusAt(at),
    ...(position.state === 'waiting' && { clock: { direction: 'up', at } }),
    // A finished run needs no card, but its last alert may need the wake.
    ...(position.state === 'finished' && { until: at + ALERT_DELAY_MS }),
  };
}

function cards(situation: Situation, room: number, words: Words): Content[] {
  const { run } = situation;
  return [
    ...spans(situation, CARD_MS, room - 1).map(({ step, at, until }): Content => ({
      ...cardText(run, step, words),
      ...statusAt(at),
      until,
      clock: { direction: 'down', at: step.stepEndsAt },
    })),
    lastCard(run, [...positionsAhead(run)].at(-1) ?? run.position, words),
  ];
}

/** With no live countdown, the newest notification is the status: one on leaving, then one a minute. */
function updates(situation: Situation, room: number, words: Words): Content[] {
  const { run, leftAt } = situation;
  const status = (position: Position, at: number): Content => ({
    ...statusText(run, position, at, words),
    ...statusAt(at),
  });
  const [current, ...later] = spans(situation, UPDATE_MS, room + 1);
  return [
    ...(leftAt === null
      ? []
      : [status(run.position, Math.max(leftAt, run.movedAt, current?.at ?? 0))]),
    ...later.map(({ step, at }) => status(step, at)),
  ];
}

/** Everything that the system should hold or show for the run. */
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
      : updates(situation, abilities.alerts - loud.length, words);
  return [...loud, ...silent].map(identify);
}
