/**
 * Converts the pictures named in a folder's labels.json into build/positives, with the labelled crop
 * and with the first one, and checks them against the labels. docs/scanning.md gives the format.
 */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { z } from 'zod';

import { median } from '../bench/measure';
import { channels, histograms, mean, percentile, type Histograms } from '../src/lib/scan/pixels';
import { analysisFor, renderingFor, type Rendering } from '../src/lib/scan/rendering';
import { isBlank, isBlueClipped, type Analysis } from '../src/lib/scan/tone';
import { noEdits, photoSchema, type Rect, type Treatment } from '../src/lib/schema/photo';
import type { Capture } from '../src/services/scan/types';
import { nodeImaging } from './nodeImaging';

const { filmType, base, edits } = photoSchema.shape;
const labelSchema = z.object({ file: z.string(), filmType, base, crop: edits.shape.crop });
type Label = z.infer<typeof labelSchema>;

const OUTPUT = 'build/positives';
/** How far green and blue may gain on red, on average, when the crop is not fitted to the frame. */
const MOST_WASH = 20;
const breathe = (): Promise<void> => Promise.resolve();

interface Converted {
  readonly analysis: Analysis;
  readonly rendering: Rendering;
}

async function convert(
  capture: Capture,
  label: Label,
  crop: Rect | null,
  name: string,
): Promise<Converted> {
  const treatment: Treatment = { ...label, format: '135', base: null, edits: { ...noEdits, crop } };
  const analysis = analysisFor(capture, treatment);
  const rendering = renderingFor(capture, treatment, analysis);
  const { parts } = await capture.write(rendering, 'jpeg', { breathe });
  writeFileSync(join(OUTPUT, `${basename(label.file)}.${name}.jpg`), Buffer.concat(parts));
  return { analysis, rendering };
}

const cyanOf = ({ r, g, b }: Histograms): number => (mean(g) + mean(b)) / 2 - mean(r);

function baseError({ analysis }: Converted, { base }: Label): number | null {
  return (
    base && Math.max(...channels.map((each) => Math.abs(analysis.auto.base[each] - base[each])))
  );
}

async function main(folder: string | undefined, ...blankFiles: string[]): Promise<void> {
  if (!folder) throw new Error('Usage: npm run convert -- FOLDER [BLANK_FILE...]');
  const imaging = await nodeImaging();
  const labels = z
    .array(labelSchema)
    .parse(JSON.parse(readFileSync(join(folder, 'labels.json'), 'utf8')));
  const errors: number[] = [];
  const faults: string[] = [];
  mkdirSync(OUTPUT, { recursive: true });

  async function tones(capture: Capture, rendering: Rendering): Promise<Histograms> {
    const positive = await imaging.open(capture.thumbnail(rendering), breathe);
    positive.close();
    return histograms(positive.pixels);
  }

  for (const label of labels) {
    const { file } = label;
    const capture = await imaging.open(readFileSync(join(folder, file)), breathe);
    const fitted = await convert(capture, label, label.crop, 'positive');
    const first = await convert(capture, label, null, 'first');
    const { luma } = await tones(capture, fitted.rendering);
    const cyan =
      cyanOf(await tones(capture, first.rendering)) -
      cyanOf(await tones(capture, { ...first.rendering, curves: fitted.rendering.curves }));
    capture.close();

    const [dark, bright] = [percentile(luma, 0.005), percentile(luma, 0.995)];
    const error = baseError(fitted, label);
    const blank = isBlank(fitted.analysis);
    const wash = blank ? 0 : Math.round(cyan);
    if (error !== null) errors.push(error);
    if (blank !== blankFiles.includes(file))
      faults.push(`${file} is${blank ? '' : ' not'} reported as blank`);
    if (!blank && (dark > 40 || bright < 220)) faults.push(`${file} does not span 40-220`);
    if (wash > MOST_WASH) faults.push(`${file} is washed cyan by its first crop`);
    const facts = [
      blank ? 'blank' : `spans ${dark}-${bright}`,
      ...(isBlueClipped(fitted.analysis) ? ['blue clipped'] : []),
      `base error ${error ?? 'not labelled'}`,
    ];
    console.log(
      `${file}: ${facts.join(', ')}; first crop: base error ${baseError(first, label) ?? 'not labelled'}, cyan wash ${wash}`,
    );
  }

  console.log(`Median base error, in its worst channel: ${median(errors)}`);
  if (median(errors) > 15) faults.push('The median base error is over 15');
  if (faults.length > 0) throw new Error(faults.join('\n'));
}

main(process.argv[2], ...process.argv.slice(3)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
