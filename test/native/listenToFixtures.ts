import { posix } from 'node:path';
import * as v from 'valibot';
import type * as real from '../../src/sync/listen';
import type { Filter } from '../../src/sync/query';
import { RECORDS } from './records';

function matchesFilter(record: object, [field, operator, value]: Filter) {
  return operator !== '==' || Reflect.get(record, field) === value;
}

function scheduleSnapshot(emitSnapshot: () => void) {
  let isSubscribed = true;
  void Promise.resolve().then(() => isSubscribed && emitSnapshot());
  return () => void (isSubscribed = false);
}

export const listenToQuery: typeof real.listenToQuery = (schema, spec, { onData }) => {
  const records = Object.entries(RECORDS)
    .filter(([path]) => posix.dirname(path) === spec.path)
    .filter(([, record]) => (spec.where ?? []).every((filter) => matchesFilter(record, filter)))
    .map(([, record]) => v.parse(schema, record));
  return scheduleSnapshot(() => onData(records, null));
};

export const listenToRecord: typeof real.listenToRecord = (schema, path, { onData }) =>
  scheduleSnapshot(() => onData(path in RECORDS ? v.parse(schema, RECORDS[path]) : null));

export const onServerAnswer: typeof real.onServerAnswer = () => () => undefined;
export const reviveListeners: typeof real.reviveListeners = () => undefined;
