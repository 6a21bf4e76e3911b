import { alertKinds, type AlertKind } from '../timer/cueKinds';

/** `test` is the trial alert in run setup. `status` is silent and only shows the time. */
const kinds = [...alertKinds, 'test', 'status'] as const;
export type Kind = AlertKind | 'test' | 'status';

export interface Content {
  readonly kind: Kind;
  /** The moment that it is about: for an alert, that of its cue. */
  readonly at: number;
  /** When to show it. One that is already due is shown at once. */
  readonly showAt: number;
  readonly title: string;
  readonly body: string;
  /** A change of bath that is not a reminder. */
  readonly stepEnd?: boolean;
  readonly runId?: string;
  readonly action?: 'pause' | 'resume';
  /** When a status is replaced by the next, and so should remove itself. */
  readonly until?: number;
  /** Where the system can keep time itself: the moment to count down to, or up from. */
  readonly clock?: { readonly direction: 'down' | 'up'; readonly at: number };
}

export interface Notification extends Content {
  readonly id: string;
}

function hash(text: string): string {
  let value = 0;
  for (let at = 0; at < text.length; at += 1) value = (value * 31 + text.charCodeAt(at)) % 2 ** 47;
  return value.toString(36);
}

const STEP_END = ':end';

/** The id follows from the content, so a list of ids says all that the system holds. */
export function identify(content: Content): Notification {
  const { kind, at, stepEnd } = content;
  const id = `${kind}:${at}:${hash(JSON.stringify(content))}${stepEnd ? STEP_END : ''}`;
  return { ...content, id };
}

export interface Identity extends Pick<Content, 'kind' | 'at' | 'stepEnd'> {
  readonly id: string;
}

/** Null for an id that this app did not make. Those of format version 1 begin the same way. */
export function readId(id: string): Identity | null {
  const [name, at] = id.split(':');
  const kind = kinds.find((each) => each === name);
  return kind && Number(at) > 0
    ? { id, kind, at: Number(at), stepEnd: id.endsWith(STEP_END) }
    : null;
}

/** Names a cue, and every alert for it whatever its words. */
export const cueKey = ({ kind, at }: { kind: string; at: number }): string => `${kind}:${at}`;

/** Leaves out the ids that this app did not make. */
export const readIds = (ids: readonly string[]): Identity[] =>
  ids.flatMap((id) => readId(id) ?? []);
