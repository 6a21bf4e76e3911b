import { expect } from '@playwright/test';

import type { Rect } from '../src/lib/schema/photo';
import { negative, spots, WIDE_FRAME, wideShot } from '../test/negative';
import { SMALL_PHONE, type App } from './support/app';
import { seriousFaults } from './support/axe';
import { drag, outline, preview, shared, slide, tapPreview } from './support/scanner';
import { test } from './support/test';

async function edit(app: App, picture = negative()) {
  await app.open();
  await app.openPicture(await picture.png().toBuffer());
}

const near = (rect: Partial<Rect>) =>
  Object.fromEntries(Object.entries(rect).map(([key, value]) => [key, expect.closeTo(value, 1.7)]));

test('a gesture is one step of undo, and Edit again replaces the photo', async ({ app }) => {
  await edit(app);
  const middle = async () => (await preview(app)).at(0.5, 0.6)[1]!;
  await expect.poll(middle).toBeGreaterThan(100);
  const before = await middle();
  await slide(app, 'Brightness', 0.6, 0.7, 0.9);
  await expect.poll(middle).toBeGreaterThan(before + 25);
  await app.button('Undo').click();
  await expect.poll(middle).toBe(before);
  await expect(app.button('Undo')).toBeDisabled();
  await app.button('Redo').click();
  await app.tap('editor-save', 'photo', 'photo-edit');

  await expect(app.page.getByRole('slider', { name: 'Brightness' })).toHaveAttribute(
    'aria-valuenow',
    /^[78]\d$/,
  );
  await app.button('Rotate').click();
  await slide(app, 'Size', 0.2);
  await app.tap('editor-output-tiff', 'editor-save', 'photo');
  const saved = await shared(app);
  expect(saved.height / saved.width).toBeCloseTo(1.5, 1);
  expect(saved.height).toBeLessThan(300);
  await app.tap('nav-back');
  await expect(app.get('photo')).toHaveCount(1);
});

test('the crop is dragged by its outline and corners, and a free one reopens free', async ({
  app,
  page,
}) => {
  await edit(app, await wideShot());
  await expect(app.get('editor-hint')).toContainText('Fit the outline to the frame');
  await expect(app.get('editor-crop-corner')).toHaveCount(4);
  const first = await outline(app);
  await drag(app, first, { x: 0.33, y: 0.35 });
  expect(await outline(app)).toMatchObject(near({ x: 0.33, y: 0.35, w: 0.595, h: 0.529 }));
  await drag(app, { x: 0.6, y: 0.6 }, { x: 0.4725, y: 0.4875 });
  expect(await outline(app)).toMatchObject(near(WIDE_FRAME));
  await expect(app.get('editor-base')).toHaveText('Film base: automatic');
  await expect(app.get('editor-hint')).not.toContainText('Fit the outline');
  expect(await seriousFaults(page)).toEqual([]);
  for (let step = 0; step < 2; step += 1) await app.button('Undo').click();
  expect(await outline(app)).toEqual(first);
  for (let step = 0; step < 2; step += 1) await app.button('Redo').click();

  const lock = page.getByRole('switch', { name: 'Keep the format’s proportions' });
  await lock.click();
  await drag(app, { x: 0.7975, y: 0.765 }, { x: 0.5, y: 0.765 });
  await app.tap('editor-save', 'photo');
  const saved = await shared(app);
  expect([saved.width, saved.height]).toEqual([expect.closeTo(238, -1), expect.closeTo(317, -1)]);
  await app.tap('photo-edit');
  await expect(lock).not.toBeChecked();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true, viewport: SMALL_PHONE });

  test('a finger drags a corner', async ({ app, page }) => {
    await edit(app);
    const { x, y } = (await app.get('editor-crop-corner').first().boundingBox())!;
    const finger = await page.context().newCDPSession(page);
    for (const by of [24, 40, 60, 84]) {
      const type = by === 24 ? 'touchStart' : 'touchMove';
      await finger.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [{ x: x + by, y: y + by }],
      });
    }
    await finger.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect(app.button('Undo')).toBeEnabled();
    expect((await outline(app)).w).toBeLessThan(0.65);
    await expect(app.get('editor-base')).toHaveText('Film base: automatic');
  });

  test('only a tap on film base is taken, and a refusal shows until the next edit', async ({
    app,
  }) => {
    await edit(app);
    await app.get('editor-output-png').scrollIntoViewIfNeeded();
    await tapPreview(app, spots.hole);
    await expect(app.get('editor-hint')).toContainText('bare light');
    await expect(app.get('editor-hint')).toBeInViewport({ ratio: 1 });
    await expect(app.button('Undo')).toBeDisabled();
    await app.button('Mirror').click();
    await expect(app.get('editor-hint')).not.toContainText('bare light');

    // The base beside a corner lies under that corner's grip.
    await app
      .get('editor-crop-corner')
      .first()
      .tap({ position: { x: 14, y: 24 } });
    await expect(app.get('editor-base')).toHaveText('Film base: tapped');
    await app.tap('editor-auto-base');
    await expect(app.get('editor-base')).toHaveText('Film base: automatic');
  });
});

test('Rotate repeats in place, and a second touch samples no base', async ({ app, page }) => {
  await edit(app, negative(600, 800));
  const place = await app.button('Rotate').boundingBox();
  await app.button('Rotate').click({ clickCount: 3 });
  expect(await app.button('Rotate').boundingBox()).toEqual(place);
  await app.button('Undo').dblclick();
  await expect(app.button('Undo')).toBeEnabled();
  await app.button('Undo').click();
  await expect(app.button('Undo')).toBeDisabled();

  // The first tap is on Auto base, just below the picture.
  const [button, picture] = [
    (await app.get('editor-auto-base').boundingBox())!,
    (await app.get('editor-preview').boundingBox())!,
  ];
  await app.get('editor-auto-base').click({ position: { x: 20, y: 2 } });
  const [x, y] = [button.x + 20, picture.y + picture.height - 2];
  await page.mouse.click(x, y);
  await expect(app.get('editor-base')).toHaveText('Film base: automatic');
  await page.waitForTimeout(600);
  await page.mouse.click(x, y);
  await expect(app.get('editor-base')).toHaveText('Film base: tapped');
});

test('Back during a save stops it, so Discard leaves the photo as it was', async ({
  app,
  page,
}) => {
  await app.open();
  await app.openPicture(await negative(4000, 3000).jpeg().toBuffer());
  await app.tap('editor-save', 'photo', 'photo-edit');
  await app.button('Rotate').click();
  const slowing = await page.context().newCDPSession(page);
  await slowing.send('Emulation.setCPUThrottlingRate', { rate: 8 });
  await app.tap('editor-output-tiff', 'editor-save', 'nav-back');
  await slowing.send('Emulation.setCPUThrottlingRate', { rate: 1 });
  await expect(app.text(/^Saving/)).toHaveCount(0);
  await app.tap('dialog-cancel', 'nav-back', 'dialog-confirm');
  await app.open();
  await app.tap('tab-photos', 'photo');
  await expect(app.text('3400 × 2267')).toBeVisible();
});

test('an edit survives the timer coming in front of it', async ({ app, page }) => {
  await page.clock.install();
  await app.open();
  await app.startRun();
  await app.tap('nav-back');
  await app.openPicture(await negative().png().toBuffer());
  await drag(app, await outline(app), { x: 0.4, y: 0.45 });
  const [crop, shown] = [await outline(app), (await preview(app)).at(0.7, 0.7)];
  await page.clock.fastForward('09:00');
  await expect(app.get('timer-notice')).toBeVisible();
  await app.tap('nav-back');
  await expect.poll(async () => (await preview(app)).at(0.7, 0.7)).toEqual(shown);
  expect(await outline(app)).toEqual(crop);
});

test('clipped blue is named, and a black-and-white histogram has no colour', async ({ app }) => {
  await edit(app, negative().linear([1, 1, 1], [0, 0, -45]));
  await expect(app.get('editor-clipped')).toContainText('Blue is clipped');
  const lines = app.get('editor-histogram').locator('polyline');
  await expect(lines).toHaveCount(3);
  await app.tap('editor-film-bwNeg');
  await expect(app.get('editor-clipped')).toHaveCount(0);
  await expect(lines).toHaveAttribute('stroke', '#F5EDE0');
});
