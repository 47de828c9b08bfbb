import { useEffect, useState } from 'react';
import { DOUBLE_TAP_MS } from '@/constants/timing';

/** False for a moment after what a button acts on has changed, and unless `atFirst`, after it appears. */
export function useHasSettled(subject: string, { atFirst = false } = {}): boolean {
  const [settled, setSettled] = useState(atFirst ? subject : undefined);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(subject), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [subject]);
  return settled === subject;
}
