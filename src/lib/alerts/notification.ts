import { alertKinds, type AlertKind } from '../timer/cueKinds';

/** `test` is the trial alert in run setup. `status` is silent and only shows the time. */
type Kind = AlertKind | 'test' | 'status';

export interface Content {
  readonly kind: Kind;
  /** When to show it. One that is already due is shown at once. */
  readonly at: number;
  readonly title: string;
  readonly body: string;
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

/** The id follows from the content, so a list of ids says all that the system holds. */
export function identify(content: Content): Notification {
  return { ...content, id: `${content.kind}:${content.at}:${hash(JSON.stringify(content))}` };
}

export interface Identity extends Pick<Content, 'kind' | 'at'> {
  readonly id: string;
}

/** Null for an id that this app did not make. */
export function readId(id: string): Identity | null {
  const match = new RegExp(`^(${alertKinds.join('|')}|test|status):(\\d+):`).exec(id);
  return match && { id, kind: match[1] as Kind, at: Number(match[2]) };
}
