import type { TFunction } from 'i18next';

import { formatDuration, type Format } from '../format';
import type { Position, Run } from '../schema/run';
import { countdown } from '../timer/describe';
import { afterStep, isPouring, stepAt, type Running } from '../timer/position';
import type { AlertCue } from './choose';
import type { Content } from './notification';

export interface Words {
  readonly t: TFunction;
  readonly format: Format;
}

type Text = Pick<Content, 'title' | 'body' | 'runId' | 'action'>;

function timeLeft(run: Run, position: Position, at: number): string {
  return formatDuration(countdown({ ...run, position }, at).sec);
}

/** What to say of a run that stands at `position`, at the moment `at`. */
export function statusText(run: Run, position: Position, at: number, { t, format }: Words): Text {
  const step = stepAt(run, position.stepIndex).name;
  const about = {
    runId: run.id,
    title: isPouring(position) ? t('timer.prompts.pour', { step }) : step,
  };
  switch (position.state) {
    case 'running': {
      const values = { time: timeLeft(run, position, at), end: format.time(position.stepEndsAt) };
      return { ...about, body: t('alerts.left', values), action: 'pause' };
    }
    case 'paused':
      return {
        ...about,
        body: t('alerts.paused', { time: timeLeft(run, position, at) }),
        action: 'resume',
      };
    case 'waiting': {
      const next = stepAt(run, position.stepIndex + 1).name;
      return {
        ...about,
        title: t('alerts.ended', { step }),
        body: t('alerts.waiting', { step: next }),
      };
    }
    default:
      return { ...about, title: t('timer.finished'), body: run.film };
  }
}

/** For a card whose countdown the system draws. */
export function cardText(run: Run, step: Running, words: Words): Text {
  const body = words.t('alerts.ends', { end: words.format.time(step.stepEndsAt) });
  return { ...statusText(run, step, step.stepEndsAt, words), body };
}

/** An alert tells where the run stands once its cue has sounded. */
export function alertText(run: Run, { kind, at, position: before }: AlertCue, words: Words): Text {
  const ends = before.state === 'running' && before.stepEndsAt === at;
  const position = ends ? afterStep(run, before) : before;
  const text = statusText(run, position, at, words);
  if (position.state !== 'running' && position.state !== 'paused') return text;
  const step = stepAt(run, position.stepIndex).name;
  return { ...text, title: `${words.t(`cues.${kind}`)} · ${step}` };
}
