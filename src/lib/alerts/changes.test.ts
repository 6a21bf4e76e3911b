import { changesFor, type Options } from './changes';
import { isLive } from './live';

const NOW = 1_000_000;
/** The id of an alert whose cue was this many seconds ago. */
const ago = (kind: string, sec: number) =>
  `${kind}:${NOW - sec * 1000}:x${kind === 'change' ? ':end' : ''}`;

function changes(held: { scheduled?: string[]; shown?: string[] }, options: Partial<Options> = {}) {
  const usual = {
    now: NOW,
    turnedAt: 0,
    inFront: false,
    live: true,
    room: 60,
    runsLate: true,
    rearm: false,
  };
  return changesFor(
    [],
    { scheduled: [], shown: [], ...held },
    { ...usual, isOwed: () => true, ...options },
  ).map((change) => ('id' in change ? `${change.type} ${change.id}` : change.type));
}

test('an alert is rung once it is 2 s overdue, or at once if the app cannot play', () => {
  expect(changes({ scheduled: [ago('change', 4.999)] })).toEqual([]);
  expect(changes({ scheduled: [ago('change', 5)] })).toEqual([`hasten ${ago('change', 5)}`]);
  expect(changes({ scheduled: [ago('change', 0)] }, { live: false })).toEqual([
    `hasten ${ago('change', 0)}`,
  ]);
});

test('out of sight a step’s end is never too late to ring, but in front it is after a minute', () => {
  const id = ago('change', 61);
  expect(changes({ scheduled: [id] })).toEqual([`hasten ${id}`]);
  expect(changes({ scheduled: [id] }, { inFront: true })).toEqual([`cancel ${id}`]);
});

test('an alert is not dismissed while it may be sounding, nor out of sight while it is the newest', () => {
  const shown = [ago('agitate', 30), ago('drain', 9), ago('change', 4)];
  expect(changes({ shown })).toEqual([`dismiss ${shown[0]}`]);
  expect(changes({ shown }, { inFront: true })).toEqual([`dismiss ${shown[0]}`]);
  expect(changes({ shown: [shown[0]!] })).toEqual([]);
});

test('out of sight, Live needs the service and a report within the last second', () => {
  const live = (bedAgeMs: number, serviceUp = true) => isLive(false, { bedAgeMs, serviceUp });
  expect([live(1000), live(1001), live(0, false)]).toEqual([true, false, false]);
});
