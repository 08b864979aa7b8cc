import { ENCODINGS, type Encoding } from '../../../domain/libraryImport';
import { LIMITS } from '../../../domain/limits';
import { Refusal } from '../../../domain/refusals';

export interface Sheet {
  name: string;
  rows: string[][];
  /** The indexes of rows whose quotation marks do not pair up. */
  brokenRows?: Set<number | undefined>;
  /** The file goes on after these rows. */
  cutShort?: boolean;
}

interface Spreadsheet {
  sheets: Sheet[];
  encoding: Encoding | null;
}

// The first bytes of .xlsx, and of the older .xls, which is then refused as unreadable.
const WORKBOOK_SIGNATURES = ['504b0304', 'd0cf11e0'];
const DELIMITERS = [',', ';', '\t'];
// Leaves room for empty rows, which do not count against the limit.
const ROWS_PARSED = 10 * LIMITS.importRows;

// Any bytes pass for Western text, and chardet ranks it first for English with a little Chinese.
const WESTERN = 'windows-1252';
const DETECTABLE = ENCODINGS.filter((encoding) => encoding !== WESTERN);

const tidied = (text: string): string => text.replace(/\r\n?/g, '\n').replaceAll('\0', '');

/** As the spreadsheet shows it. Excel stores a carriage return as _x000D_. */
function cellText(cell: unknown): string {
  if (typeof cell === 'number') return String(Number(cell.toPrecision(15)));
  if (!(cell instanceof Date)) return tidied(String(cell ?? '').replaceAll('_x000D_', '\r'));
  return cell.toISOString().slice(0, 16).replace('T00:00', '').replace('T', ' ');
}

async function readWorkbook(bytes: Buffer): Promise<Spreadsheet> {
  const { default: readExcelFile } = await import('read-excel-file/node');
  const workbook = await readExcelFile(bytes).catch(() => {
    throw new Refusal('unreadableFile');
  });
  const sheets = workbook.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(cellText)),
  }));
  return { sheets, encoding: null };
}

/** Gives a sheet for each delimiter. As in a workbook, only one with a header row counts. */
async function readCsv(bytes: Buffer, chosen?: Encoding | null): Promise<Spreadsheet> {
  const [{ default: chardet }, { default: iconv }, { default: Papa }] = await Promise.all([
    import('chardet'),
    import('iconv-lite'),
    import('papaparse'),
  ]);
  const [encoding = WESTERN] = chosen
    ? [chosen]
    : chardet.analyse(bytes).flatMap(({ name }) => DETECTABLE.filter((known) => known === name));
  const text = tidied(iconv.decode(bytes, encoding));

  const sheets = DELIMITERS.map((delimiter) => {
    const { data, errors, meta } = Papa.parse<string[]>(text, { delimiter, preview: ROWS_PARSED });
    return {
      name: delimiter,
      rows: data,
      brokenRows: new Set(errors.map(({ row }) => row)),
      cutShort: meta.truncated && /[^\s,;]/.test(text.slice(meta.cursor)),
    };
  });
  return { sheets, encoding };
}

export function readSpreadsheet(bytes: Buffer, encoding?: Encoding | null): Promise<Spreadsheet> {
  const isWorkbook = WORKBOOK_SIGNATURES.includes(bytes.toString('hex', 0, 4));
  return isWorkbook ? readWorkbook(bytes) : readCsv(bytes, encoding);
}
