import { defineUnsent } from '../sync/unsentWork';
import { OutboxItem } from './item';

export const OUTBOX = 'outbox';

/** The format's number is part of each key. A new format must go on reading the old one. */
export const storedItems = defineUnsent(OUTBOX, 1, OutboxItem);
