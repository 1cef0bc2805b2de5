import { DataError } from '../tables';

/** Reports bad input, a bad option or a file system error in one line, and a bug with its stack. */
export function runCommand(runSteps: () => Promise<void>): void {
  runSteps().catch((error: unknown) => {
    const isExpected = error instanceof DataError || (error instanceof Error && 'code' in error);
    console.error(isExpected ? error.message : error);
    process.exitCode = 1;
  });
}
