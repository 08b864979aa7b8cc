import type { FailureReason } from '../../../domain/channelFailures';
import { ChannelFault } from './fault';
import { StaleToken } from './tokens';

type ErrorClass = FailureReason | 'staleToken';

/** A platform's error codes, by what each means for the reply. */
export type ErrorClasses = Partial<Record<ErrorClass, number[]>>;

const IP_ADDRESS = /\b\d{1,3}(\.\d{1,3}){3}\b/;

/** The fault for the first of these codes that is listed. */
export function faultOfCode(
  classes: ErrorClasses,
  codes: number[],
  words: string,
): ChannelFault | null {
  for (const code of codes) {
    const found = (Object.keys(classes) as ErrorClass[]).find((name) =>
      classes[name]?.includes(code),
    );
    if (found === 'staleToken') return new StaleToken(String(code));
    if (found === 'ipNotAllowed') return new ChannelFault(found, IP_ADDRESS.exec(words)?.[0]);
    if (found) return new ChannelFault(found, String(code));
  }
  return null;
}
