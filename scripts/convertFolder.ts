/**
 * Converts the pictures named in a folder's labels.json into build/positives, and checks the
 * automatic base and the tonal range against the labels. docs/scanning.md gives the format.
 */
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { z } from 'zod';

import { median } from '../bench/measure';
import { channels, histograms, percentile } from '../src/lib/scan/pixels';
import { analysisFor, renderingFor } from '../src/lib/scan/rendering';
import { isBlank } from '../src/lib/scan/tone';
import { noEdits, photoSchema, type Treatment } from '../src/lib/schema/photo';
import { nodeImaging } from './nodeImaging';

const { filmType, base, edits } = photoSchema.shape;
const labelsSchema = z.array(
  z.object({ file: z.string(), filmType, base, crop: edits.shape.crop }),
);
const OUTPUT = 'build/positives';
const nothing = (): Promise<void> => Promise.resolve();

async function main(folder: string | undefined, ...blankFiles: string[]): Promise<void> {
  if (!folder) throw new Error('Usage: npm run convert -- FOLDER [BLANK_FILE...]');
  const imaging = await nodeImaging();
  const errors: number[] = [];
  const faults: string[] = [];
  mkdirSync(OUTPUT, { recursive: true });

  for (const label of labelsSchema.parse(
    JSON.parse(readFileSync(join(folder, 'labels.json'), 'utf8')),
  )) {
    const capture = await imaging.open(readFileSync(join(folder, label.file)), nothing);
    const treatment: Treatment = {
      format: '135',
      filmType: label.filmType,
      base: null,
      edits: { ...noEdits, crop: label.crop },
    };
    const analysis = analysisFor(capture, treatment);
    const { parts } = await capture.write(renderingFor(capture, treatment), 'jpeg', nothing);
    const file = Buffer.concat(parts);
    writeFileSync(join(OUTPUT, `${basename(label.file)}.positive.jpg`), file);

    const positive = await imaging.open(file, nothing);
    const [dark = 0, bright = 0] = [0.005, 0.995].map((share) =>
      percentile(histograms(positive.pixels).luma, share),
    );
    const error =
      label.base &&
      Math.max(
        ...channels.map((channel) =>
          Math.abs(analysis.auto.base[channel] - (label.base?.[channel] ?? 0)),
        ),
      );
    const blank = isBlank(analysis);
    if (error !== null) errors.push(error);
    if (blank !== blankFiles.includes(label.file))
      faults.push(`${label.file} is${blank ? '' : ' not'} reported as blank`);
    if (!blank && (dark > 40 || bright < 220)) faults.push(`${label.file} does not span 40-220`);
    console.log(
      `${label.file}: ${blank ? 'blank' : `spans ${dark}-${bright}`}, base error ${error ?? 'not labelled'}`,
    );
    for (const each of [capture, positive]) each.close();
  }

  console.log(`Median base error, in its worst channel: ${median(errors)}`);
  if (median(errors) > 15) faults.push('The median base error is over 15');
  if (faults.length > 0) throw new Error(faults.join('\n'));
}

main(process.argv[2], ...process.argv.slice(3)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
