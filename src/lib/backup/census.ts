import { limits } from '../limits';
import { Refusal } from '../refusal';

const [QUOTE, COMMA, BACKSLASH] = [0x22, 0x2c, 0x5c];
const [OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = [0x5b, 0x5d, 0x7b, 0x7d];

/** A collection is a list inside the outer object. Whatever lies deeper is part of one record. */
const COLLECTION_DEPTH = 2;
const MOST_INSIDE_A_RECORD = 20 * limits.steps;
const MOST_DEPTH = 32;
/** In all: fifty values for each record of the fullest collection. */
const MOST_VALUES = 50 * limits.backupRecords;

/**
 * Gives a function that counts the values in `data.json`, a chunk at a time and without parsing.
 * It throws once there are more than any library has: a few kilobytes of zip can hold enough empty
 * records to exhaust a phone's memory.
 */
export function createCensus(): (chunk: Uint8Array) => void {
  const open: number[] = [];
  let [items, values, inText, escaped] = [0, 0, false, false];

  return (chunk) => {
    for (let at = 0; at < chunk.length; at += 1) {
      const byte = chunk[at];
      if (inText) {
        inText = escaped || byte !== QUOTE;
        escaped = !escaped && byte === BACKSLASH;
      } else if (byte === QUOTE) {
        inText = true;
      } else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) {
        items = open.pop() ?? 0;
      } else if (byte === COMMA || byte === OPEN_LIST || byte === OPEN_OBJECT) {
        if (byte !== COMMA) open.push(items);
        items = byte === COMMA ? items + 1 : 1;
        values += 1;
        const most = open.length > COLLECTION_DEPTH ? MOST_INSIDE_A_RECORD : limits.backupRecords;
        if (items > most || values > MOST_VALUES || open.length > MOST_DEPTH) {
          throw new Refusal('backup.errors.tooMany', { max: limits.backupRecords });
        }
      }
    }
  };
}
