import * as v from 'valibot';
import { ChannelFault } from '../channels/fault';

export interface Answer {
  status: number;
  retryAfterMs: number;
  /** Null when it was over the size cap. */
  body: Buffer | null;
}

/** The request may have arrived, but no answer came back. */
export class NoAnswer extends ChannelFault {
  constructor(detail: string) {
    super('unreachable', detail);
  }
}

export function succeeded({ status }: Answer): boolean {
  return status >= 200 && status < 300;
}

/** What a status means when the body says nothing more exact. */
export function faultOfStatus({ status, retryAfterMs }: Answer): ChannelFault {
  // A gateway that gave up cannot say whether the request went through.
  if (status === 504) return new NoAnswer('HTTP 504');
  const passing = status >= 500 || status === 408 || status === 429;
  return new ChannelFault(passing ? 'unreachable' : 'refused', `HTTP ${status}`, retryAfterMs);
}

/** The answer's JSON, or null if it is not of this shape. */
export function jsonOf<Data>(
  schema: v.GenericSchema<unknown, Data>,
  { body }: Answer,
): Data | null {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), body?.toString());
  return parsed.success ? parsed.output : null;
}

export function expectJson<Data>(schema: v.GenericSchema<unknown, Data>, answer: Answer): Data {
  const data = jsonOf(schema, answer);
  if (data === null) throw new NoAnswer('unreadable answer');
  return data;
}
