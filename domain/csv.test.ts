import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { toCsv, unguardCell } from './csv';

const firstRow = (csv: string) =>
  Papa.parse<string[]>(csv, { delimiter: ',', newline: '\r\n' }).data[0] ?? [];

describe('toCsv', () => {
  it('writes a byte order mark, CRLF, and numbers and dates as they are', () => {
    expect(toCsv([['退款, please', -3, null, { date: '2026-11-03' }]])).toBe(
      '\ufeff"退款, please",-3,,2026-11-03\r\n',
    );
  });

  it.each(['=1+1', '+86 10', '-x', '@me', '=A1\nB', ' =1', '＝1', '007', '1/2', '1e5', 'true'])(
    'keeps %j as text',
    (cell) => expect(firstRow(toCsv([[cell]]))).toEqual([`'${cell}`]),
  );

  it('leaves an ordinary apostrophe alone', () => {
    expect(firstRow(toCsv([["'Tis done", '7 days']]))).toEqual(["'Tis done", '7 days']);
    expect(unguardCell("'Tis done")).toBe("'Tis done");
  });

  it('reads back every cell unchanged', () => {
    const cell = fc.string({ unit: fc.constantFrom(...'\'=+-@1.,;"\n\t a退'), maxLength: 8 });
    fc.assert(
      fc.property(fc.array(cell, { minLength: 1 }), (row) => {
        expect(firstRow(toCsv([row])).map(unguardCell)).toEqual(row);
      }),
      { seed: 5, numRuns: 500 },
    );
  });
});
