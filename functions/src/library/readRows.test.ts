import fc from 'fast-check';
import iconv from 'iconv-lite';
import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { Draft, type EntryKind } from '../../../domain/library';
import { entriesToCsv, type Encoding } from '../../../domain/libraryImport';
import { Refusal } from '../../../domain/refusals';
import { planImport } from './planImport';
import { readRows } from './readRows';
import { readSpreadsheet } from './readSpreadsheet';

interface Options {
  kind?: EntryKind;
  encoding?: Encoding;
  existing?: Draft[];
}

async function read(
  file: string | Buffer,
  { kind = 'phrases', encoding, existing = [] }: Options = {},
) {
  const { sheets } = await readSpreadsheet(Buffer.from(file), encoding);
  return planImport(readRows(sheets, kind).rows, existing);
}

const PHRASES = [
  { shortcut: 'hi', text: 'Hello, how can I help you with your order today?' },
  { shortcut: '退款', text: '您好\n已退款' },
];

const table = (separator: string, header = ['shortcut', 'text']) =>
  [
    header.join(separator),
    ...PHRASES.map(({ shortcut, text }) => `${shortcut}${separator}"${text}"`),
    '',
  ].join('\n');

describe('a CSV file', () => {
  it.each<[string, string | Buffer]>([
    ['a byte order mark', `\ufeff${table(',')}`],
    ['GBK with little Chinese in it', iconv.encode(table(','), 'gbk')],
    ['GBK with a Chinese header', iconv.encode(table(',', ['快捷词', '内容']), 'gbk')],
    ['UTF-16 and tabs', iconv.encode(table('\t'), 'utf16')],
    ['big-endian UTF-16', iconv.encode(table(','), 'utf16be', { addBOM: true })],
    ['CRLF', table(',').replaceAll('\n', '\r\n')],
    ['mixed line ends', table(',').replace('\n', '\r\n')],
    ['a title above semicolons', `Table 1\n\n${table(';')}`],
    ['a line that names the separator', `sep=;\n${table(';')}`],
    ['empty rows', `,\n${table(',').replace('\n', '\n\n  \n,\n')}${',\n'.repeat(60_000)}`],
    ['a decorated header', table(',', [' SHORTCUT * ', 'Text (required)'])],
    ['Chatwoot’s header', table(',', ['short_code', 'content'])],
    ['a padding NUL', table(',').replace('hi', 'hi\0')],
    ['its header twice', table(',').replace('退款,', 'shortcut,text\n退款,')],
    [
      'other columns, in another order',
      `id,Content,Shortcut\n${PHRASES.map(({ shortcut, text }) => `7,"${text}",${shortcut}`).join('\n')}`,
    ],
  ])('is read with %s', async (_form, file) => {
    expect(await read(file)).toEqual({ additions: PHRASES, duplicates: 0, problems: [] });
  });

  it('keeps the one emoji of an English file', async () => {
    const text = 'Hello there and thank you for writing to the shop 😀';
    expect((await read(`shortcut,text\nhi,${text}`)).additions).toEqual([{ shortcut: 'hi', text }]);
  });

  it('is read as Western text when it can be nothing else, or when the agent says so', async () => {
    const western = (text: string) => iconv.encode(`shortcut,text\nhi,${text}`, 'win1252');
    expect((await read(western('Café — “open”'))).additions).toMatchObject([
      { text: 'Café — “open”' },
    ]);
    const chosen = await read(western('It’s open'), { encoding: 'windows-1252' });
    expect(chosen.additions).toMatchObject([{ text: 'It’s open' }]);
  });

  it('holds the kind that its header names', async () => {
    expect((await read('分类,问题,答案\n售后,退款,三天')).additions).toEqual([
      { title: '退款', body: '三天', category: '售后' },
    ]);
    const either = 'title,shortcut,content\nGreeting,hi,Hello';
    expect((await read(either)).additions).toMatchObject([{ shortcut: 'hi' }]);
    expect((await read(either, { kind: 'knowledge' })).additions).toMatchObject([
      { title: 'Greeting' },
    ]);
  });

  it('has each bad row reported under the number that a spreadsheet gives it', async () => {
    const rows = [
      'Replies',
      'shortcut,text',
      'ok,"Two\nlines"',
      '',
      ',No shortcut',
      `long,${'x'.repeat(501)}`,
      'ＯＫ,Other',
      'Bye,Other',
      'hi,Hello',
      'split,Hello, there',
      'open,"Never closed',
    ];
    const existing = [
      { shortcut: 'bye', text: 'Goodbye' },
      { shortcut: 'HI', text: 'Hello' },
    ];
    expect(await read(rows.join('\n'), { existing })).toMatchObject({
      additions: [{ shortcut: 'ok' }],
      duplicates: 1,
      problems: [
        { row: 5, reason: 'required', column: 'shortcut' },
        { row: 6, reason: 'tooLong', column: 'text' },
        { row: 7, reason: 'shortcutRepeated' },
        { row: 8, reason: 'shortcutTaken' },
        { row: 10, reason: 'extraCells' },
        { row: 11, reason: 'brokenQuotes' },
      ],
    });
  });

  it('is refused without a header, with the columns named', async () => {
    await expect(read('hi,Hello\nbye,Goodbye')).rejects.toThrow(/shortcut.*text.*title.*body/);
    await expect(read('')).rejects.toMatchObject({ reason: 'noHeader' });
  });

  it('may have 5,000 rows and no more', async () => {
    const file = `shortcut,text\n${Array.from({ length: 5000 }, (_, n) => `s${n},Text\n`).join('')}`;
    expect((await read(file)).additions).toHaveLength(5000);
    for (const gap of ['', '\n'.repeat(60_000)]) {
      await expect(read(`${file}${gap}one,more`)).rejects.toMatchObject({ reason: 'tooManyRows' });
    }
  });
});

describe('a workbook', () => {
  it('is read from every sheet that has a header, with cells as they are shown', async () => {
    const day = { value: new Date('2026-11-03'), format: 'yyyy-mm-dd' };
    const file = await writeExcelFile([
      { sheet: 'Export Summary', data: [['This document was exported from Numbers.']] },
      {
        sheet: 'Sales',
        data: [['Replies'], [], ['Shortcut', 'Text'], [400, 0.1 + 0.2], ['empty']],
      },
      {
        sheet: '售后',
        data: [
          ['内容', '快捷词'],
          [day, '日期'],
          ['一_x000D_\n二', '换行'],
        ],
      },
    ]).toBuffer();

    expect(await read(file)).toMatchObject({
      additions: [
        { shortcut: '400', text: '0.3' },
        { shortcut: '日期', text: '2026-11-03' },
        { shortcut: '换行', text: '一\n二' },
      ],
      problems: [{ sheet: 'Sales', row: 5, reason: 'required', column: 'text' }],
    });
  });

  it.each(['504b0304', 'd0cf11e0'])(
    'is refused when it is damaged or too old (%s)',
    async (start) => {
      const file = Buffer.from(start.padEnd(200, '0'), 'hex');
      await expect(read(file)).rejects.toMatchObject({ reason: 'unreadableFile' });
    },
  );
});

it('imports an export unchanged', async () => {
  const awkward = fc.constantFrom(...'\'"=+-@01,;\t\n a退😀é');
  const cell = fc.string({ unit: awkward, maxLength: 12 }).map((text) => text.trim());
  const entry = fc
    .record({ title: cell, body: cell, category: cell })
    .filter((draft) => v.is(Draft, draft));
  const library = fc.uniqueArray(entry, { selector: (draft) => JSON.stringify(draft) });
  await fc.assert(
    fc.asyncProperty(library, async (entries) => {
      const exported = entriesToCsv('knowledge', entries);
      expect(await read(exported)).toEqual({ additions: entries, duplicates: 0, problems: [] });
    }),
    { seed: 5 },
  );
});

it('answers any bytes with a preview or a refusal', async () => {
  const start = fc.constantFrom('', 'shortcut,text\n', 'PK\x03\x04');
  await fc.assert(
    fc.asyncProperty(start, fc.uint8Array({ maxLength: 200 }), async (first, rest) => {
      const outcome = await read(Buffer.concat([Buffer.from(first), rest])).catch((error) => error);
      expect(outcome instanceof Refusal || Array.isArray(outcome.additions)).toBe(true);
    }),
    { seed: 5 },
  );
});
