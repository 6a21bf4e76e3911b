import { startTransition, useEffect, useState } from 'react';

/** More than fills a screen. */
const AT_FIRST = 12;
const AT_A_TIME = 50;

/** A long list, a part at a time until it is whole, so that its screen opens and answers at once. */
export function useGradually<Item>(items: readonly Item[]): readonly Item[] {
  const [count, setCount] = useState(AT_FIRST);
  const whole = count >= items.length;
  useEffect(() => {
    if (!whole) startTransition(() => setCount(count + AT_A_TIME));
  }, [count, whole]);
  return items.slice(0, count);
}
