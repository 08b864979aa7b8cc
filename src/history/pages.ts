interface Row {
  id: string;
  version: number;
}

interface Pages<R, Cursor> {
  records: R[];
  next: Cursor | null;
}

function notAmong<R extends Row>(rows: R[]): (row: R) => boolean {
  const ids = new Set(rows.map(({ id }) => id));
  return ({ id }) => !ids.has(id);
}

/**
 * Only the first page is live. Rows that it pushes off its end stay, so that no gap opens before
 * the older pages; when it no longer meets them at all, they are let go.
 */
export function withFirstPage<R extends Row, Cursor>(
  shown: Pages<R, Cursor>,
  first: Pages<R, Cursor>,
): Pages<R, Cursor> {
  const last = first.records.at(-1);
  if (!last || !first.next) return first;

  const join = shown.records.findIndex(
    ({ id, version }) => id === last.id && version === last.version,
  );
  const older = join < 0 ? [] : shown.records.slice(join + 1).filter(notAmong(first.records));
  return older.length > 0 ? { records: [...first.records, ...older], next: shown.next } : first;
}

/** A page asked for from a place where the list no longer ends is ignored. */
export function withOlderPage<R extends Row, Cursor>(
  shown: Pages<R, Cursor>,
  after: Cursor,
  older: Pages<R, Cursor>,
): Pages<R, Cursor> {
  if (shown.next !== after) return shown;
  const records = [...shown.records, ...older.records.filter(notAmong(shown.records))];
  return { records, next: older.next };
}
