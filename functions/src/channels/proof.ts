import { MINUTE_MS } from '../../../domain/limits';
import { HttpRefusal } from '../shared/http';

const TOLERANCE_MS = 5 * MINUTE_MS;

export function badSignature(why = 'The signature does not match'): HttpRefusal {
  return new HttpRefusal(401, 'invalid_signature', why);
}

/** A signed request is good for five minutes, so a recorded one cannot be played back later. */
export function requireFresh(unixSeconds: string): void {
  const skewMs = Math.abs(Number(unixSeconds) * 1000 - Date.now());
  if (!/^\d+$/.test(unixSeconds) || skewMs > TOLERANCE_MS) {
    throw badSignature('The timestamp is more than five minutes off');
  }
}
