import { ENTRY_SCHEMAS, kindOf } from '../../../domain/library';
import * as declared from '../../../domain/libraryImport';
import { LIMITS } from '../../../domain/limits';
import { Refusal } from '../../../domain/refusals';
import { agentCallable } from '../shared/callable';
import { queryRecords } from '../shared/records';
import { addEntries } from './addEntries';
import { planImport } from './planImport';
import { readRows } from './readRows';
import { readSpreadsheet } from './readSpreadsheet';
import { liveEntries, writableShelf } from './shelf';

export const previewImport = agentCallable(
  declared.previewImport,
  async (input, caller) => {
    const shelf = writableShelf(caller, input.kind, input.scope);
    const bytes = Buffer.from(input.fileBase64, 'base64');
    if (bytes.length > LIMITS.importBytes) throw new Refusal('fileTooLarge');

    const { sheets, encoding } = await readSpreadsheet(bytes, input.encoding);
    const { kind, rows } = readRows(sheets, input.kind);
    const stored = await queryRecords(ENTRY_SCHEMAS[kind], liveEntries({ ...shelf, kind }));
    const existing = stored.map(({ data }) => data);
    return { kind, encoding, ...planImport(rows, existing) };
  },
  // A workbook unpacks to many times its size, so each file gets an instance to itself.
  { memory: '1GiB', concurrency: 1 },
);

export const importEntries = agentCallable(
  declared.importEntries,
  async ({ scope, drafts }, caller) => {
    const [kind, otherKind] = new Set(drafts.map(kindOf));
    if (!kind || otherKind) throw new Refusal('invalidInput');
    return { added: await addEntries(writableShelf(caller, kind, scope), drafts) };
  },
);
