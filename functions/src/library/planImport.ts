import { contentOf, type Draft } from '../../../domain/library';
import type { ImportPreview } from '../../../domain/libraryImport';
import { matchKeyOf } from './matchKey';
import type { ReadRow } from './readRows';

type Plan = Pick<ImportPreview, 'additions' | 'duplicates' | 'problems'>;

/** An import only adds: a row that would change an existing phrase is reported instead. */
export function planImport(rows: ReadRow[], existing: Draft[]): Plan {
  const inLibrary = new Map(existing.map((entry) => [matchKeyOf(entry), entry]));
  const inFile = new Map<string, Draft>();
  const problems: Plan['problems'] = [];
  let duplicates = 0;

  for (const row of rows) {
    if (!('draft' in row)) {
      problems.push(row);
      continue;
    }
    const { draft, ...place } = row;
    const key = matchKeyOf(draft);
    const twin = inLibrary.get(key) ?? inFile.get(key);
    const reason = inLibrary.has(key) ? 'shortcutTaken' : 'shortcutRepeated';
    if (!twin) inFile.set(key, draft);
    else if (contentOf(twin) === contentOf(draft)) duplicates += 1;
    else problems.push({ ...place, reason });
  }
  return { additions: [...inFile.values()], duplicates, problems };
}
