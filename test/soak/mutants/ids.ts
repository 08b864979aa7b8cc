import { randomUUID } from 'node:crypto';

export { customerIdOf, derivedId } from '../../../functions/src/shared/ids';

/** Returns a new id for a repeated webhook, so ingest cannot deduplicate it. */
const createRandomMessageId = () => randomUUID();

export { createRandomMessageId as inboundMessageIdOf };
