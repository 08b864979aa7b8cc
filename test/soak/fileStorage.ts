import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';
import { deserialize, serialize } from 'node:v8';
import type { OutboxItem } from '../../src/outbox/item';
import type { OutboxStorage } from '../../src/outbox/savedItems';

/** Outbox storage that survives SIGKILL, because each write replaces the file atomically. */
export function createFileStorage(filePath: string): OutboxStorage {
  mkdirSync(dirname(filePath), { recursive: true });
  const items: Map<string, OutboxItem> = existsSync(filePath)
    ? deserialize(readFileSync(filePath))
    : new Map();

  function writeItems() {
    writeFileSync(`${filePath}.tmp`, serialize(items));
    renameSync(`${filePath}.tmp`, filePath);
  }

  return {
    readAll: async () => new Map(items),
    async save(clientId, item) {
      items.set(clientId, item);
      writeItems();
    },
    async remove(clientId) {
      items.delete(clientId);
      writeItems();
    },
  };
}
