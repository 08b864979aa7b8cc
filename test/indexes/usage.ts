import { mkdirSync, writeFileSync } from 'node:fs';
import { PROJECT_ID } from '../../dev/addresses';
import { local } from '../../dev/stack/local';
import { fromWork } from '../../scripts/paths';

/** Keeps the emulator's list of the indexes that a part's queries would need in production. */
export async function saveIndexUsage(part: string) {
  const project = `projects/${PROJECT_ID}`;
  const response = await fetch(
    `${local.firestoreUrl}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  mkdirSync(fromWork('index-usage'), { recursive: true });
  writeFileSync(fromWork('index-usage', `${part}.json`), await response.text());
}
