import { getRootCause, OperatorError } from './errors.ts';

/** Runs an entry point and exits with status 1 if it fails. */
export async function runMain(main: () => Promise<void>): Promise<void> {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof OperatorError ? error.message : getRootCause(error));
    process.exitCode = 1;
  }
}
