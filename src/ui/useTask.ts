import { useState } from 'react';
import { errorText } from '../i18n';
import { toast } from './toast';

interface Task<Input extends unknown[]> {
  run: (...input: Input) => void;
  pending: boolean;
}

/** Work that a control starts: it is pending while it runs, and a failure is shown as a toast. */
export function useTask<Input extends unknown[]>(
  work: (...input: Input) => Promise<unknown>,
  describe: (error: unknown) => string = errorText,
): Task<Input> {
  const [pending, setPending] = useState(false);

  const run = (...input: Input): void => {
    setPending(true);
    work(...input)
      .catch((error: unknown) => toast(describe(error), { tone: 'bad' }))
      .finally(() => setPending(false));
  };
  return { run, pending };
}
