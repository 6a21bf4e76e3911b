/** Writes the cue sounds to assets/sounds. They differ in count, pitch and direction. */
import { writeFileSync } from 'node:fs';

import type { CueKind } from '../src/lib/timer/cueKinds';

const RATE = 22_050;

/** Pitch in Hz, then start and length in seconds. */
type Note = readonly [hz: number, start: number, length: number];

/** Everything lies between 500 and 2,100 Hz, which a phone's speaker carries over running water. */
const tunes: Record<CueKind, readonly Note[]> = {
  agitate: [
    [880, 0, 0.18],
    [1319, 0.2, 0.35],
  ],
  rest: [[587, 0, 0.6]],
  drain: [0, 0.16, 0.32].map((start) => [2093, start, 0.09]),
  change: [0, 1].flatMap((bar) =>
    [1568, 1319, 1047, 784].map((hz, beat): Note => [
      hz,
      bar + beat * 0.2,
      beat === 3 ? 0.35 : 0.19,
    ]),
  ),
  // A trill, like nothing else here.
  paused: [0, 1, 2, 3, 4, 5, 6, 7].map((beat) => [beat % 2 === 0 ? 988 : 740, beat * 0.09, 0.09]),
};

function sample([hz, start, length]: Note, time: number): number {
  const t = time - start;
  if (t < 0 || t >= length) return 0;
  const envelope = Math.min(1, t / 0.005, (length - t) / 0.03) * Math.exp((-0.8 * t) / length);
  const phase = 2 * Math.PI * hz * t;
  return envelope * (0.72 * Math.sin(phase) + 0.25 * Math.sin(2 * phase));
}

/** 16-bit mono PCM, which both platforms accept as a notification sound. */
function wav(notes: readonly Note[], gain = 1): Buffer {
  const count = Math.ceil(RATE * Math.max(...notes.map(([, start, length]) => start + length)));
  const file = Buffer.alloc(44 + count * 2);
  file.write('RIFF', 0);
  file.writeUInt32LE(file.length - 8, 4);
  file.write('WAVEfmt ', 8);
  [16, 0x0001_0001, RATE, RATE * 2, 0x0010_0002].forEach((field, index) =>
    file.writeUInt32LE(field, 16 + index * 4),
  );
  file.write('data', 36);
  file.writeUInt32LE(count * 2, 40);
  for (let index = 0; index < count; index += 1) {
    const level = notes.reduce((sum, note) => sum + sample(note, index / RATE), 0);
    file.writeInt16LE(Math.round(level * gain * 32_767), 44 + index * 2);
  }
  return file;
}

for (const [kind, notes] of Object.entries(tunes)) {
  writeFileSync(`assets/sounds/${kind}.wav`, wav(notes));
}
// The bed: 80 dB down and too low for a phone's speaker, but not silence, which a player may skip.
writeFileSync('assets/sounds/bed.wav', wav([[40, 0, 4]], 1e-4));
