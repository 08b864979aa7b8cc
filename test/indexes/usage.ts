import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { PROJECT_ID } from '../../dev/addresses';
import { local } from '../../dev/stack/local';
import { fromWork } from '../../scripts/paths';

interface Field {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface Index {
  collectionGroup: string;
  queryScope: string;
  fields: Field[];
}

interface Usage {
  reports?: { index: { name: string; queryScope: string; fields: Field[] } }[];
}

const reportOf = (part: string) => fromWork('index-usage', `${part}.json`);

/** Keeps the emulator's list of the indexes that a part's queries would need in production. */
export async function saveIndexUsage(part: string) {
  const project = `projects/${PROJECT_ID}`;
  const response = await fetch(
    `${local.firestoreUrl}/emulator/v1/${project}:indexUsage?database=${project}/databases/(default)`,
  );
  mkdirSync(fromWork('index-usage'), { recursive: true });
  writeFileSync(reportOf(part), await response.text());
}

/** Every index ends in the document's name, in the direction of the field before it. */
function isImplied({ fieldPath, order }: Field, place: number, fields: Field[]) {
  return fieldPath === '__name__' && order === (fields[place - 1]?.order ?? 'ASCENDING');
}

export function readIndexUsage(part: string): Index[] {
  if (!existsSync(reportOf(part))) throw new Error(`Run \`npm test -- ${part}\` first.`);
  const { reports = [] }: Usage = JSON.parse(readFileSync(reportOf(part), 'utf8'));
  return reports.map(({ index: { name, queryScope, fields } }) => ({
    collectionGroup: String(name.split('/').at(-3)),
    queryScope,
    fields: fields.filter((...field) => !isImplied(...field)),
  }));
}
