export interface Brightness {
  /** The level to put back later; null if the system remembers it, or the screen is already dim. */
  ownLevel(): Promise<number | null>;
  /** Rejects where the screen cannot be dimmed. */
  dim(): Promise<void>;
  restore(ownLevel: number | null): Promise<void>;
}
