export { queuePhotos, queueTexts } from './queue';
export { onStored, outbox, runOutbox, useOutbox } from './running';
export { repliesSettled, unsentCount, useHasFailed, useUnsent } from './unsent';
