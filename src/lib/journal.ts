import type { NamedBatch } from './chemistry/batch';
import { isCompensated } from './chemistry/compensation';
import type { Format } from './format';
import type { AsRun, JournalEntry } from './schema/journal';
import type { Run } from './schema/run';
import { keyOf } from './search';
import { stepsAsRun } from './timer/describe';

function asRun(run: Run): AsRun {
  const { exposureIndex = null, dilution = null, overrides = {}, sums } = run.development ?? {};
  const steps = stepsAsRun(run).map((step, index): AsRun['steps'][number] => {
    const { id, name, durationSec } = step;
    if (!isCompensated(step)) return [name, durationSec];
    const planned = run.stepsSnapshot[index]?.durationSec ?? durationSec;
    return [name, durationSec, sums?.[id] ?? { recipe: planned }];
  });
  return { exposureIndex, dilution, tankMl: run.tankMl, rolls: run.rolls, overrides, steps };
}

/** It takes the run's id, so that a run can never have two. */
export function entryOfRun(run: Run, batches: readonly NamedBatch[]): JournalEntry {
  const { id, recipeId, film, developerName, actualTempC } = run;
  return {
    id,
    runId: id,
    recipeId,
    date: new Date(run.startedAt).toISOString(),
    film,
    developerName,
    actualTempC,
    batch: batches.find((batch) => batch.id === run.batchId) ?? null,
    development: asRun(run),
    notes: '',
    rating: null,
  };
}

/** The time in developer, or 0 where that is unknown. */
export function developerSec({ development }: JournalEntry): number {
  return (development?.steps ?? []).reduce((total, [, sec, sum]) => total + (sum ? sec : 0), 0);
}

export function entryKey(entry: JournalEntry, format: Format): string {
  const { exposureIndex, dilution } = entry.development ?? {};
  return keyOf(
    entry.film,
    entry.developerName,
    exposureIndex && `EI${exposureIndex}`,
    dilution && format.dilution(dilution),
    entry.notes,
  );
}
