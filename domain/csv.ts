import Papa from 'papaparse';

/** A string stays text in a spreadsheet. A `date` is in ISO form, and is meant to be read as one. */
export type CsvCell = string | number | null | { date: string };

const FORMULA = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;
// A spreadsheet turns 007 into 7, 1/2 into a date and true into TRUE.
const VALUE = /^(?:[($¥€£.]?\d[\d\s.,:/%)e+-]*|true|false)$/i;

function needsGuard(text: string): boolean {
  const bare = text.replace(/^'+/, '');
  return FORMULA.test(bare) || VALUE.test(bare);
}

function written(cell: CsvCell): string | number | null {
  if (typeof cell === 'string') return needsGuard(cell) ? `'${cell}` : cell;
  return typeof cell === 'object' && cell ? cell.date : cell;
}

/** Takes off the apostrophe that `toCsv` put before a cell, and no other. */
export function unguardCell(text: string): string {
  return text.startsWith("'") && needsGuard(text) ? text.slice(1) : text;
}

/** The byte order mark is what makes Excel read the file as UTF-8. */
export function toCsv(rows: CsvCell[][]): string {
  return `${Papa.BYTE_ORDER_MARK}${Papa.unparse(rows.map((row) => row.map(written)))}\r\n`;
}
