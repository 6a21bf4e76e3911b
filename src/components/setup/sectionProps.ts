import type { Recipe } from '../../lib/schema/recipe';
import type { Setup, SetupDraft } from '../../lib/setup';

/** What each part of run setup is given. */
export interface SectionProps {
  readonly recipe: Recipe;
  readonly draft: SetupDraft;
  readonly setup: Setup;
  readonly setDraft: (change: (draft: SetupDraft) => SetupDraft) => void;
}
