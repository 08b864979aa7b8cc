import { useEffect, useState } from 'react';

/** Past this, the round trip says too little about when the server saw the write. */
const SLOWEST_SAMPLE_MS = 10_000;

let skewMs = 0;

/** The server's time. Wait times and deadlines would be wrong by a device clock's error. */
export function serverNow(): Date {
  return new Date(Date.now() + skewMs);
}

/** Takes a server stamp made between two readings of the device's clock; says if it was of use. */
export function correctClock(stamped: Date, fromMs: number, toMs: number): boolean {
  if (toMs - fromMs > SLOWEST_SAMPLE_MS) return false;
  const stampedMs = stamped.getTime();
  const agrees = stampedMs >= fromMs && stampedMs <= toMs;
  skewMs = agrees ? 0 : Math.round(stampedMs - (fromMs + toMs) / 2);
  return true;
}

export function useServerNow(everyMs = 30_000): Date {
  const [now, setNow] = useState(serverNow);
  useEffect(() => {
    const ticker = setInterval(() => setNow(serverNow()), everyMs);
    return () => clearInterval(ticker);
  }, [everyMs]);
  return now;
}
