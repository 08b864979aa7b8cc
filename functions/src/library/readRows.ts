import * as v from 'valibot';
import { unguardCell } from '../../../domain/csv';
import { ENTRY_KINDS, DRAFT_SCHEMAS, type Draft, type EntryKind } from '../../../domain/library';
import type { RowFault, RowPlace } from '../../../domain/libraryImport';
import { LIMITS } from '../../../domain/limits';
import { Refusal } from '../../../domain/refusals';
import { findHeader, type Header } from './header';
import type { Sheet } from './readSpreadsheet';

type Reading = { draft: Draft } | RowFault;
export type ReadRow = RowPlace & Reading;

interface Table {
  sheet: Sheet;
  header: Header;
}

const isBlank = (cells: string[]): boolean => cells.every((cell) => cell.trim() === '');

function readCells(cells: string[], { places }: Header, kind: EntryKind): Reading {
  const fields = places.map(([column, place]) => [column, unguardCell(cells[place] ?? '')]);
  const result = v.safeParse(DRAFT_SCHEMAS[kind], Object.fromEntries(fields));
  if (result.success) return { draft: result.output };
  const [issue] = result.issues;
  const [column = 'text'] = places.find(([name]) => name === v.getDotPath(issue)) ?? [];
  return { reason: issue.message === 'tooLong' ? 'tooLong' : 'required', column };
}

function* readTable({ sheet, header }: Table, kind: EntryKind): Generator<[number, Reading]> {
  const titles = sheet.rows[header.index] ?? [];
  for (const [index, cells] of sheet.rows.entries()) {
    if (index <= header.index || isBlank(cells)) continue;
    // Files that were pasted together repeat their header.
    if (header.places.every(([, place]) => cells[place] === titles[place])) continue;

    if (sheet.brokenRows?.has(index)) yield [index, { reason: 'brokenQuotes' }];
    else if (!isBlank(cells.slice(titles.length))) yield [index, { reason: 'extraCells' }];
    else yield [index, readCells(cells, header, kind)];
  }
}

function tablesOf(sheets: Sheet[], kind: EntryKind): Table[] {
  return sheets.flatMap((sheet) => {
    const header = findHeader(sheet.rows, kind);
    return header ? { sheet, header } : [];
  });
}

/** The header says whether a file holds phrases or knowledge. `preferred` breaks a tie. */
export function readRows(
  sheets: Sheet[],
  preferred: EntryKind,
): { kind: EntryKind; rows: ReadRow[] } {
  const kind = [preferred, ...ENTRY_KINDS].find((each) => tablesOf(sheets, each).length > 0);
  if (!kind) throw new Refusal('noHeader');

  const tables = tablesOf(sheets, kind);
  if (tables.some(({ sheet }) => sheet.cutShort)) throw new Refusal('tooManyRows');
  const rows: ReadRow[] = [];
  for (const table of tables) {
    const sheet = tables.length > 1 ? table.sheet.name : null;
    for (const [index, reading] of readTable(table, kind)) {
      if (rows.length === LIMITS.importRows) throw new Refusal('tooManyRows');
      rows.push({ sheet, row: index + 1, ...reading });
    }
  }
  return { kind, rows };
}
