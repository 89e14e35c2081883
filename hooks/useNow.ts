import { useEffect, useState } from 'react';
import { SECOND } from '@/types/time';

/** The time, for text such as "2 min ago" that ages by itself. */
export function useNow(every = 5 * SECOND): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), every);
    return () => clearInterval(timer);
  }, [every]);
  return now;
}
