import * as v from 'valibot';
import { faultOfStatus, jsonOf, succeeded, type Answer } from '../../outbound/answer';
import { faultOfCode, type ErrorClasses } from '../errorClasses';
import { ChannelFault } from '../fault';
import { StaleToken } from '../tokens';

const CLASSES: ErrorClasses = {
  staleToken: [11243, 11244],
  unreachable: [
    100001, 22009, 40034100, 50055002, 40054006, 11242, 11252, 304082, 304083, 40034004, 850026,
    850027, 40093001,
  ],
  windowClosed: [40034005, 304103, 304027, 40034024, 304026],
  allowanceUsed: [40034128],
  recipientUnavailable: [40054004, 40054013],
  contentRefused: [40034006, 40054007, 40054018, 22006, 304061, 40011000],
  linkRefused: [304003, 40054010],
  imageRefused: [850019, 850031, 40093002, 304080],
  badCredentials: [100007, 100016, 10004, 11241, 11251],
  ipNotAllowed: [11298, 40023002],
  notPermitted: [11253, 11254, 11265, 40054016, 40034105],
};

const ALREADY_SENT = 40054005;
const UNDER_REVIEW = [304023, 304024];

const Code = v.fallback(v.number(), 0);
const ErrorBody = v.object({ err_code: Code, code: Code, message: v.fallback(v.string(), '') });

/** Null when QQ took the request. The two codes can differ, and both say more than the status. */
export function qqFault(answer: Answer): ChannelFault | null {
  const body = jsonOf(ErrorBody, answer);
  const codes = body ? [body.err_code, body.code].filter(Boolean) : [];
  if (codes.some((code) => code === ALREADY_SENT || UNDER_REVIEW.includes(code))) return null;

  const listed = faultOfCode(CLASSES, codes, body?.message ?? '');
  if (listed) return listed;
  if (answer.status === 401) return new StaleToken('HTTP 401');
  const byStatus = succeeded(answer) ? null : faultOfStatus(answer);
  return codes[0] && !byStatus?.passing ? new ChannelFault('refused', String(codes[0])) : byStatus;
}
