import type { ChannelFailure } from '../../domain/channelFailures';
import type { ChannelRecord } from '../../domain/channels';

export type Standing =
  | { state: 'notSetUp' | 'off' | 'on'; failure?: undefined }
  | { state: 'trouble'; failure: ChannelFailure };

/** Faults that stop every reply until someone mends the setup, whatever customers still send. */
const SETUP_FAULTS = ['badCredentials', 'ipNotAllowed', 'notPermitted', 'addressNotAllowed'];

export function standingOf(record: ChannelRecord | undefined): Standing {
  if (!record) return { state: 'notSetUp' };
  if (!record.enabled) return { state: 'off' };
  if (record.channel === 'web' && record.settings.allowedOrigins.length === 0) {
    return { state: 'trouble', failure: { reason: 'noOrigins', detail: null } };
  }
  const failure = record.lastError;
  return failure && SETUP_FAULTS.includes(failure.reason)
    ? { state: 'trouble', failure }
    : { state: 'on' };
}
