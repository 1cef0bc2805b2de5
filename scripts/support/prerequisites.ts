import { detectPort } from 'detect-port';
import which from 'which';

/** Returns the path of `command`, or throws one line that ends with `installHint`. */
export function getCommandPath(command: string, installHint: string): string {
  const commandPath = which.sync(command, { nothrow: true });
  if (commandPath === null) throw new Error(`"${command}" is not on PATH. ${installHint}`);
  return commandPath;
}

export async function assertPortIsFree(port: number, serverName: string): Promise<void> {
  if ((await detectPort(port)) !== port) {
    throw new Error(
      `Port ${port} is in use and ${serverName} needs it. Stop the process that listens on it.`,
    );
  }
}
