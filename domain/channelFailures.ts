import * as v from 'valibot';

/** The channel answered, and said no. */
const REJECTIONS = [
  'windowClosed',
  'allowanceUsed',
  'recipientUnavailable',
  'contentRefused',
  'linkRefused',
  'imageRefused',
  'badCredentials',
  'ipNotAllowed',
  'notPermitted',
  'refused',
] as const;

const OTHER_FAILURES = [
  'unreachable',
  'unconfirmed',
  'channelOff',
  'addressNotAllowed',
  'noOrigins',
] as const;

export const ChannelFailure = v.object({
  reason: v.fallback(v.picklist([...REJECTIONS, ...OTHER_FAILURES]), 'refused'),
  /** The platform's code, or for `ipNotAllowed` the address to add. Never the platform's prose. */
  detail: v.nullable(v.string()),
});
export type ChannelFailure = v.InferOutput<typeof ChannelFailure>;
export type FailureReason = ChannelFailure['reason'];

export function isRejection(reason: FailureReason): boolean {
  return REJECTIONS.some((rejection) => rejection === reason);
}
