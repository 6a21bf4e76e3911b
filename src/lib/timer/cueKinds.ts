// The app's configuration reads this file too, so it imports nothing.

export const cueKinds = ['agitate', 'rest', 'drain', 'change', 'paused'] as const;
export type CueKind = (typeof cueKinds)[number];

/** Every cue has an alert behind it but "rest": late, it would do no good. */
export type AlertKind = Exclude<CueKind, 'rest'>;
export const hasAlert = (kind: CueKind): kind is AlertKind => kind !== 'rest';
export const alertKinds = cueKinds.filter(hasAlert);
