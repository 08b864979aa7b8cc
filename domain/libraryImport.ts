import * as v from 'valibot';
import { callable } from './callables';
import { toCsv } from './csv';
import {
  Draft,
  ENTRY_FIELDS,
  EntryKind,
  Scope,
  categoryOf,
  contentOf,
  nameOf,
  type EntryField,
} from './library';

/** The rows of one `importEntries` call. At their longest they still fit one commit. */
export const IMPORT_BATCH = 100;

/** What spreadsheets save a CSV file in. */
export const ENCODINGS = ['UTF-8', 'GB18030', 'UTF-16LE', 'UTF-16BE', 'windows-1252'] as const;
export type Encoding = (typeof ENCODINGS)[number];

export interface RowPlace {
  /** Named only when rows come from more than one sheet. */
  sheet: string | null;
  /** As a spreadsheet numbers it. */
  row: number;
}

export type RowFault =
  | { reason: 'required' | 'tooLong'; column: EntryField }
  | { reason: 'shortcutTaken' | 'shortcutRepeated' | 'extraCells' | 'brokenQuotes' };

export type RowProblem = RowPlace & RowFault;

export interface ImportPreview {
  kind: EntryKind;
  /** Null for a workbook. */
  encoding: Encoding | null;
  additions: Draft[];
  /** Rows that the library, or the file further up, already holds. */
  duplicates: number;
  problems: RowProblem[];
}

/** Reads a file and writes nothing. `kind` decides only when the header would suit both. */
export const previewImport = callable(
  'previewImport',
  v.object({
    scope: Scope,
    kind: EntryKind,
    fileBase64: v.string(),
    encoding: v.nullish(v.picklist(ENCODINGS)),
  }),
)<ImportPreview>();

export const importEntries = callable(
  'importEntries',
  v.object({
    scope: Scope,
    drafts: v.pipe(v.array(Draft), v.maxLength(IMPORT_BATCH)),
  }),
)<{ added: number }>();

export function entriesToCsv(kind: EntryKind, drafts: Draft[]): string {
  const header = ENTRY_FIELDS[kind];
  const rows = drafts.map((draft) => [nameOf(draft), contentOf(draft), categoryOf(draft)]);
  return toCsv([header, ...rows.map((row) => row.slice(0, header.length))]);
}
