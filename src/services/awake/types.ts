import type { Awake } from '../../lib/alerts/live';

export interface Need {
  /** Android's service can be started only in front, so it is kept for the whole run. */
  readonly service: boolean;
  /** The bed is what holds the phone awake, so it plays only while a cue is ahead. */
  readonly bed: boolean;
}

export interface WakefulnessListener {
  /** The bed has reported, or the service has come up. */
  onReport(): void;
  onError(error: unknown): void;
}

/** Keeps the app running, and able to play, while it is out of sight. */
export interface Wakefulness {
  /** False where the app has no such means: in a browser, or on an iPhone built without it. */
  readonly possible: boolean;
  listen(listener: WakefulnessListener): void;
  /** `title` goes on the notification that Android shows for its service. */
  hold(need: Need, title: string): void;
  status(): Awake;
}

export interface ForegroundService {
  /** Calls `onUp` once the system has really started it, which may be never. */
  start(title: string, onUp: () => void): Promise<void>;
  stop(): Promise<void>;
  isUp(): boolean;
}
