/** A failure whose message says all that the person at the terminal needs. */
export class CommandError extends Error {}

function isMisuse(error: unknown): error is Error {
  const code = error instanceof Error && 'code' in error ? String(error.code) : '';
  return error instanceof CommandError || code.startsWith('ERR_PARSE_ARGS');
}

/** Runs a command's body and ends the process, even if an SDK still holds a connection open. */
export function runCommand(main: () => Promise<void>): void {
  main().then(
    () => process.stdout.write('', () => process.exit()),
    (error: unknown) => {
      console.error(isMisuse(error) ? error.message : error);
      process.exit(1);
    },
  );
}
