import { expect } from '@playwright/test';

import type { App } from './app';

/** Adds a developer with one batch of a litre, and comes back to Develop. */
export async function addBatch(app: App, name: string, rollsUsed: number): Promise<void> {
  await app.tap('tab-more', 'more-chemicals', 'list-add');
  await app.field('Name').fill(name);
  await app.tap('form-save', 'chemical', 'list-add');
  await app.field('Rolls processed').fill(String(rollsUsed));
  await app.tap('form-save');
  await expect(app.get('batch')).toHaveCount(1);
  await app.tap('nav-back', 'nav-back', 'tab-develop');
}

export async function pickBatch(app: App, name: string): Promise<void> {
  await app.tap('batch-picker');
  await app.button(new RegExp(`^${name} · `)).click();
}

/** Opens the editor on a fresh copy of a built-in recipe. */
export async function editCopy(app: App, name?: string): Promise<void> {
  await app.openRecipe(name);
  await app.tap('recipe-duplicate', 'recipe-edit');
}
