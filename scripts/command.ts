/** A failure whose message says all that the person at the terminal needs. */
export class CommandError extends Error {}

/** Runs a command's body and ends the process, even if an SDK still holds a connection open. */
export function runCommand(main: () => Promise<void>): void {
  main().then(
    () => process.stdout.write('', () => process.exit()),
    (error: unknown) => {
      console.error(error instanceof CommandError ? error.message : error);
      process.exit(1);
    },
  );
}
