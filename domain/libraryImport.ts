import * as v from 'valibot';
import { callable } from './callables';
import { toCsv } from './csv';
import {
  EntryKind,
  KnowledgeDraft,
  PhraseDraft,
  Scope,
  categoryOf,
  contentOf,
  nameOf,
  type Draft,
} from './library';

/** The rows of one `importEntries` call. At their longest they still fit one commit. */
export const IMPORT_BATCH = 100;

/** What spreadsheets save a CSV file in. */
export const ENCODINGS = ['UTF-8', 'GB18030', 'UTF-16LE', 'UTF-16BE', 'windows-1252'] as const;
export type Encoding = (typeof ENCODINGS)[number];

export type Column = keyof PhraseDraft | keyof KnowledgeDraft;

export interface RowPlace {
  /** Named only when rows come from more than one sheet. */
  sheet: string | null;
  /** As a spreadsheet numbers it. */
  row: number;
}

export type RowFault =
  | { reason: 'required' | 'tooLong'; column: Column }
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
    drafts: v.pipe(v.array(v.union([PhraseDraft, KnowledgeDraft])), v.maxLength(IMPORT_BATCH)),
  }),
)<{ added: number }>();

export const COLUMNS: Record<EntryKind, Column[]> = {
  phrases: ['shortcut', 'text'],
  knowledge: ['title', 'body', 'category'],
};

export function entriesToCsv(kind: EntryKind, drafts: Draft[]): string {
  const header = COLUMNS[kind];
  const rows = drafts.map((draft) => [nameOf(draft), contentOf(draft), categoryOf(draft)]);
  return toCsv([header, ...rows.map((row) => row.slice(0, header.length))]);
}
