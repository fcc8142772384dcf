import { useEffect, useState } from 'react';

/** Returns the phone's time, and renders the caller again every `intervalMs`. Use it in leaf components. */
export function useNow(intervalMs = 30_000): Date {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
