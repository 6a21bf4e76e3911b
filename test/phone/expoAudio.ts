/** Stands in for expo-audio, as its Kotlin and Swift behave. */
import { statSync } from 'node:fs';

import { ios, native, survivesWrite, system } from './system';

/** From `play` to the first sound. */
const LATENCY_MS = 40;
const BYTES_PER_MS = 44.1;

const backgroundMode = () => process.env.EXPO_PUBLIC_IOS_BACKGROUND_AUDIO !== 'off';

class Player {
  loop = false;
  volume = 1;
  /** When the next report is due; Infinity unless it is playing, or about to. */
  dueAt = Infinity;
  playing = false;
  /** What the library will start again by itself. */
  resumesAfter: 'call' | 'unlock' | null = null;
  private error: string | null = null;
  private positionMs = 0;
  private movedAt = 0;
  private listener?: (status: object) => void;
  private readonly lengthMs: number;

  constructor(
    readonly sound: string,
    private readonly intervalMs: number,
  ) {
    this.lengthMs = Math.round(statSync(`assets/sounds/${sound}.wav`).size / BYTES_PER_MS);
  }

  get currentTime() {
    return this.positionMs / 1000;
  }

  addListener(_: string, listener: (status: object) => void) {
    this.listener = listener;
  }

  seekTo = native((seconds: number) => {
    this.positionMs = seconds * 1000;
    this.report();
  });

  play() {
    if (!survivesWrite()) return;
    if (system.interrupted) throw new Error('Session activation failed');
    this.start();
  }

  pause() {
    const was = this.playing;
    [this.playing, this.dueAt] = [false, Infinity];
    if (was) this.report();
  }

  /** After an error, `play` does nothing until the source is set again. */
  fail() {
    [this.playing, this.dueAt, this.error] = [false, Infinity, 'The decoder failed'];
    this.report();
  }

  replace() {
    [this.error, this.positionMs] = [null, 0];
  }

  start() {
    const barred = ios && !system.inFront && !backgroundMode();
    if (this.dueAt === Infinity && !barred && !this.error) this.dueAt = system.now + LATENCY_MS;
  }

  /** Called at `dueAt`. */
  advance() {
    if (this.playing) this.positionMs += system.now - this.movedAt;
    else if (this.positionMs < this.lengthMs) this.beHeard();
    [this.playing, this.movedAt] = [true, system.now];
    if (this.loop) this.positionMs %= this.lengthMs;
    const leftMs = this.loop ? Infinity : this.lengthMs - this.positionMs;
    if (leftMs <= 0) [this.playing, this.dueAt] = [false, Infinity];
    else this.dueAt = system.now + Math.min(this.intervalMs, leftMs);
    this.report(leftMs <= 0);
  }

  /** Without its service, Android plays out of sight as if nothing were wrong, and inaudibly. */
  private beHeard() {
    const allowed = ios
      ? audio.mode.playsInSilentMode || !system.muted
      : system.inFront || system.service === 'up';
    if (this.sound === 'bed' || !allowed || this.volume * system.mediaVolume === 0) return;
    system.heard.push({ sound: this.sound, at: system.now, by: 'app', fromMs: this.positionMs });
  }

  private report(didJustFinish = false) {
    const { playing, currentTime, error } = this;
    audio.reports += 1;
    audio.events.push(() => this.listener?.({ playing, currentTime, didJustFinish, error }));
  }
}

function pauseAll(resumesAfter: Player['resumesAfter']) {
  for (const player of audio.players.filter(({ dueAt }) => dueAt < Infinity)) {
    player.resumesAfter = resumesAfter;
    player.pause();
  }
}

function resumeAll(after: Player['resumesAfter']) {
  for (const player of audio.players.filter(({ resumesAfter }) => resumesAfter === after)) {
    player.resumesAfter = null;
    player.start();
  }
}

/** The process's players, and what the system does to them. */
export const audio = {
  players: [] as Player[],
  mode: {} as Record<string, unknown>,
  /** Reports on their way to JavaScript. */
  events: [] as (() => void)[],
  reports: 0,
  reset: () => Object.assign(audio, { players: [], mode: {}, events: [] }),
  isPlaying: () => audio.players.some(({ playing }) => playing),
  onPresence() {
    if (system.inFront) resumeAll('unlock');
    else if (!audio.mode.shouldPlayInBackground || (ios && !backgroundMode())) pauseAll('unlock');
  },
  /** A player that mixes with others takes no audio focus on Android, and so loses none. */
  beginCall() {
    system.interrupted = ios;
    if (ios) pauseAll('call');
  },
  endCall(shouldResume: boolean) {
    system.interrupted = false;
    if (shouldResume) resumeAll('call');
    for (const player of audio.players)
      if (player.resumesAfter === 'call') player.resumesAfter = null;
  },
  unplug: () => ios && pauseAll(null),
};

export const setAudioModeAsync = native(
  (mode: Record<string, unknown>) => void (audio.mode = mode),
);

export function createAudioPlayer(sound: string, { updateInterval = 500 }) {
  const player = new Player(sound, updateInterval);
  audio.players.push(player);
  return player;
}
