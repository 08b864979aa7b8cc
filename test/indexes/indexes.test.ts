import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { fromRoot } from '../../scripts/paths';
import { readIndexUsage, type Index } from './usage';

interface FieldOverride {
  collectionGroup: string;
  fieldPath: string;
  indexes: { queryScope: string; order?: string; arrayConfig?: string }[];
}

const file: { indexes: Index[]; fieldOverrides: FieldOverride[] } = JSON.parse(
  readFileSync(fromRoot('firestore.indexes.json'), 'utf8'),
);

const singleFieldIndexes = file.fieldOverrides.flatMap(({ collectionGroup, fieldPath, indexes }) =>
  indexes.map(({ queryScope, ...mode }) => ({
    collectionGroup,
    queryScope,
    fields: [{ fieldPath, ...mode }],
  })),
);

/** One line of JSON with the keys in a fixed order, fit to compare and to paste into the file. */
function spelledOut(index: Index) {
  const keys = ['collectionGroup', 'queryScope', 'fields', 'fieldPath', 'order', 'arrayConfig'];
  return JSON.stringify(index, keys);
}

/** A search has one equality filter a word, which Firestore serves by merging built-in indexes. */
function isWordSearch({ collectionGroup, fields }: Index) {
  return (
    collectionGroup === 'searchIndex' &&
    fields.every(({ fieldPath }) => fieldPath.startsWith('tokens.'))
  );
}

describe.each(['backend', 'e2e'])('the queries of the %s tests', (part) => {
  it('have their indexes in firestore.indexes.json', () => {
    const declared = [...file.indexes, ...singleFieldIndexes].map(spelledOut);
    const needed = readIndexUsage(part).filter((index) => !isWordSearch(index));
    const missing = needed.map(spelledOut).filter((index) => !declared.includes(index));

    expect(needed).not.toEqual([]);
    expect(missing.sort().join(',\n')).toBe('');
  });
});
