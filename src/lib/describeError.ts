import { ZodError } from 'zod';

const LONGEST_MESSAGE = 160;
const MOST_CAUSES = 3;
const MOST_FRAMES = 3;
/** Taking out a shorter name would only garble the message. */
const SHORTEST_NAME = 3;

/** A property that the engine names in quotes, such as (reading 'stepIndex'). */
const PROPERTY = /(reading|property) '(\w+)'/g;
/** Libraries quote the value that they stumbled on, or give its key or its path. */
const FROM_A_VALUE_ON = /(['"“‘{[]|\S*[/\\]|film:).*/s;

function messageOf(error: Error, names: readonly string[]): string {
  if (error instanceof ZodError) {
    const [issue] = error.issues;
    return `${issue?.code} at ${issue?.path.join('.')}`;
  }
  const words = error.message.replace(PROPERTY, '$1 $2').replace(FROM_A_VALUE_ON, '…');
  return names
    .reduce(
      (text, name) => (name.length >= SHORTEST_NAME ? text.replaceAll(name, '…') : text),
      words,
    )
    .replace(/\s+/g, ' ')
    .slice(0, LONGEST_MESSAGE);
}

/** Where it was thrown, as functions and places in the bundle. */
function framesOf({ stack = '', message }: Error): string[] {
  return [...stack.replace(message, '').matchAll(/^\s+at (?:async )?([\w.]+)?.*?(:\d+:\d+)/gm)]
    .slice(0, MOST_FRAMES)
    .map(([, name = '', place]) => name + place);
}

/**
 * An error and its causes on one line, for the log. A message is cut where it starts to quote, and
 * rid of `names`, so that nothing the user wrote is in it.
 */
export function describeError(thrown: unknown, names: readonly string[]): string {
  const causes: string[] = [];
  let frames: string[] = [];
  for (let cause = thrown; cause !== undefined && causes.length < MOST_CAUSES;) {
    // Native modules and browsers also reject with things that are not of this realm's Error.
    const error = Object(cause) as Error & { code?: unknown };
    const hasMessage = typeof error.message === 'string';
    const code = typeof error.code === 'string' ? ` (${error.code})` : '';
    causes.push(hasMessage ? `${error.name}${code}: ${messageOf(error, names)}` : typeof cause);
    if (hasMessage) frames = framesOf(error);
    cause = error.cause;
  }
  return `${causes.join(' < ')}${frames.length > 0 ? ` [${frames.join(' ')}]` : ''}`;
}
