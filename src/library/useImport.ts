import { useEffect, useRef, useState } from 'react';
import type { EntryKind, Scope } from '../../domain/library';
import {
  IMPORT_BATCH,
  importEntries,
  previewImport,
  type Encoding,
  type ImportPreview,
} from '../../domain/libraryImport';
import { call } from '../sync';
import { pickSpreadsheet, type Spreadsheet } from './pickSpreadsheet';

// Sending 5 MB over a phone's link takes longer than an ordinary call may.
const UPLOAD = { timeoutMs: 120_000 };

interface Source {
  file: Spreadsheet;
  scope: Scope;
  encoding?: Encoding;
}

export interface ImportState {
  activity: 'idle' | 'reading' | 'importing' | 'done';
  read?: Source & { preview: ImportPreview };
  /** How many of the preview's additions the server has answered for, and how many it added. */
  sent: number;
  added: number;
  error?: unknown;
}

export interface Import extends ImportState {
  pickFile: (scope: Scope) => Promise<void>;
  readAgain: (changes: Partial<Source>) => Promise<void>;
  /** Starts, or goes on from where a failure stopped it. */
  run: () => Promise<void>;
}

const FRESH: ImportState = { activity: 'idle', sent: 0, added: 0 };

export function useImport(kind: EntryKind): Import {
  const [state, setState] = useState(FRESH);
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);

  const fail = (error: unknown): void => setState((now) => ({ ...now, activity: 'idle', error }));

  async function read({ file, scope, encoding }: Source): Promise<void> {
    setState((now) => ({ ...now, activity: 'reading', error: undefined }));
    const request = { kind, scope, encoding, fileBase64: file.fileBase64 };
    const preview = await call(previewImport, request, UPLOAD);
    setState({ ...FRESH, read: { file, scope, encoding, preview } });
  }

  async function pickFile(scope: Scope): Promise<void> {
    const file = await pickSpreadsheet();
    if (!file) return;
    setState(FRESH);
    await read({ file, scope });
  }

  async function run(): Promise<void> {
    if (!state.read) return;
    const { scope, preview } = state.read;
    let { sent, added } = state;
    while (sent < preview.additions.length && mounted.current) {
      setState({ activity: 'importing', read: state.read, sent, added });
      const drafts = preview.additions.slice(sent, sent + IMPORT_BATCH);
      added += (await call(importEntries, { scope, drafts }, UPLOAD)).added;
      sent += drafts.length;
    }
    setState({ activity: 'done', read: state.read, sent, added });
  }

  return {
    ...state,
    pickFile: (scope) => pickFile(scope).catch(fail),
    readAgain: async (changes) => state.read && read({ ...state.read, ...changes }).catch(fail),
    run: () => run().catch(fail),
  };
}
