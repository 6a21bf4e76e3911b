import fc from 'fast-check';

import { filmFormatSchema, GUIDE_PERCENT } from '../schema/film';
import { noEdits, photoSchema } from '../schema/photo';
import { cornerOf, corners, isInProportion, moved, resized } from './crop';
import { guideRect } from './geometry';

const view = { width: 4000, height: 3000 };
const share = fc.double({ min: -2, max: 2, noNaN: true });

test.each([
  ['6x4.5', 56 / 41.5],
  ['6x6', 1],
  ['6x7', 70 / 56],
  ['6x9', 84 / 56],
] as const)('the %s guide has its frame’s proportions at any size', (format, ratio) => {
  const { w, h } = guideRect(format, 40, view);
  expect([(w * 4) / (h * 3), Math.max(w, h)]).toEqual([expect.closeTo(ratio), expect.closeTo(0.4)]);
});

test('a free corner follows the finger', () => {
  const crop = resized({ x: 0.2, y: 0.2, w: 0.6, h: 0.6 }, corners[1]!, { x: -0.1, y: 0.3 }, null);
  expect(Object.values(crop)).toEqual([0.2, 0.5, 0.5, 0.3].map((value) => expect.closeTo(value)));
});

test('any drags leave a crop that can be stored, with the far corner still and a lock kept', () => {
  const drag = fc.record({
    corner: fc.option(fc.constantFrom(...corners)),
    by: fc.record({ x: share, y: share }),
  });
  fc.assert(
    fc.property(
      fc.constantFrom(...filmFormatSchema.options),
      fc.integer(GUIDE_PERCENT),
      fc.boolean(),
      fc.array(drag),
      (format, percent, locked, drags) => {
        let crop = guideRect(format, percent, view);
        for (const { corner, by } of drags) {
          const before = crop;
          crop = corner ? resized(crop, corner, by, locked ? view : null) : moved(crop, by);
          photoSchema.shape.edits.parse({ ...noEdits, crop });
          expect(Math.max(crop.x + crop.w, crop.y + crop.h)).toBeLessThan(1 + 1e-9);
          expect(!locked || isInProportion(crop, format, view)).toBe(true);
          if (!corner) continue;
          const [was, is] = [before, crop].map((each) =>
            cornerOf(each, { x: 1 - corner.x, y: 1 - corner.y }),
          );
          expect(Math.hypot(was!.x - is!.x, was!.y - is!.y)).toBeLessThan(1e-9);
        }
      },
    ),
  );
});
