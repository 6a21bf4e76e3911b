import type { Held } from '../../lib/alerts/changes';
import type { Notification } from '../../lib/alerts/notification';
import type { Abilities } from '../../lib/alerts/plan';
import type { AlertKind } from '../../lib/timer/cueKinds';

export type Readiness = 'ready' | 'unasked' | 'refused' | 'inexact' | 'tabOnly';

/** `open` is a tap on a notification. `wake` is the system showing a status card. */
export type Action =
  | { readonly type: 'pause' | 'resume'; readonly runId: string }
  | { readonly type: 'open' | 'wake' };

/** The names of the buttons and channels, which the system keeps. */
export type Labels = Readonly<Record<'pause' | 'resume' | AlertKind | 'status', string>>;

export interface Listener {
  /** The process may be stopped as soon as this resolves. */
  onAction(action: Action): Promise<void>;
  /** Asked when an alert arrives with the app in front. `ring` sounds it but draws nothing. */
  onArrival(id: string): 'show' | 'ring' | 'drop';
}

export interface Notifier {
  readonly abilities: Abilities;
  /** Whether alarms can be lost while the system still lists them, as after a force stop. */
  readonly forgetsAlarms: boolean;
  listen(listener: Listener): void;
  prepare(labels: Labels): Promise<void>;
  readiness(): Promise<Readiness>;
  ask(): Promise<void>;
  openSettings(reason: Readiness): Promise<void>;
  /** `shownAt` says when the system showed each alert. */
  held(): Promise<Held & { readonly shownAt?: Readonly<Record<string, number>> }>;
  schedule(notification: Notification): Promise<void>;
  cancel(id: string): Promise<void>;
  dismiss(id: string): Promise<void>;
  /** Rings a scheduled alert now. Only where alarms can run late. */
  hasten?(id: string): Promise<void>;
}
