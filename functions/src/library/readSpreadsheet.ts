import { ENCODINGS, type Encoding } from '../../../domain/libraryImport';
import { Refusal } from '../../../domain/refusals';

export interface Sheet {
  name: string;
  rows: string[][];
  /** The indexes of rows whose quotation marks do not pair up. */
  brokenRows: Set<number | undefined>;
}

interface Spreadsheet {
  sheets: Sheet[];
  encoding: Encoding | null;
}

const ZIP_SIGNATURE = 'PK\x03\x04';
const DELIMITERS = [',', ';', '\t'];

// Any bytes pass for Western text, and chardet ranks it first for English with a little Chinese.
const WESTERN = 'windows-1252';
const DETECTABLE = ENCODINGS.filter((encoding) => encoding !== WESTERN);

const withPlainNewlines = (text: string): string => text.replace(/\r\n?/g, '\n');

function cellText(cell: unknown): string {
  if (cell instanceof Date)
    return cell.toISOString().slice(0, 16).replace('T00:00', '').replace('T', ' ');
  return withPlainNewlines(String(cell ?? ''));
}

async function readWorkbook(bytes: Buffer): Promise<Spreadsheet> {
  const { default: readExcelFile } = await import('read-excel-file/node');
  const workbook = await readExcelFile(bytes).catch(() => {
    throw new Refusal('unreadableFile');
  });
  const sheets = workbook.map(({ sheet, data }) => ({
    name: sheet,
    rows: data.map((row) => row.map(cellText)),
    brokenRows: new Set<number>(),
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
  const text = withPlainNewlines(iconv.decode(bytes, encoding));
  if (text.includes('\0')) throw new Refusal('unreadableFile');

  const sheets = DELIMITERS.map((delimiter) => {
    const { data, errors } = Papa.parse<string[]>(text, { delimiter });
    return { name: delimiter, rows: data, brokenRows: new Set(errors.map(({ row }) => row)) };
  });
  return { sheets, encoding };
}

export function readSpreadsheet(bytes: Buffer, encoding?: Encoding | null): Promise<Spreadsheet> {
  const isWorkbook = bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  return isWorkbook ? readWorkbook(bytes) : readCsv(bytes, encoding);
}
