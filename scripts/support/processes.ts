import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import waitOn from 'wait-on';

import { ROOT_DIRECTORY } from './paths';

const SERVER_START_TIMEOUT_MS = 300_000;
const STOP_TIMEOUT_MS = 30_000;

/** Disables the telemetry, update checks and metadata server detection of every tool. */
const OFFLINE_VARIABLES = {
  DO_NOT_TRACK: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  npm_config_offline: 'true',
};

const runningChildren = new Set<ChildProcess>();
let isExiting = false;

/** Runs a script's body. However it ends, every child process is stopped first. */
export function runScript(main: () => Promise<void>): void {
  Object.assign(process.env, OFFLINE_VARIABLES);
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => void exitScript(130));
  }
  // Also receives unhandled rejections, and the EPIPE of a closed standard output.
  process.on('uncaughtException', (error) => void exitScript(1, error.stack));
  main().then(
    () => exitScript(0),
    (error: Error) => exitScript(1, error.message),
  );
}

/** Rejects unless the command exits with code 0. */
export async function runCommand(
  command: string,
  args: string[],
  options?: SpawnOptions,
): Promise<void> {
  const [exitCode, signal] = await once(spawnChild(command, args, options), 'exit');
  if (exitCode !== 0)
    throw new Error(`${command} exited with ${formatExitStatus(exitCode, signal)}`);
}

/** Resolves when the wait-on `readyResources` are available. The server's exit ends the script. */
export async function startServer(
  command: string,
  args: string[],
  readyResources: string[],
  options?: SpawnOptions,
): Promise<void> {
  spawnChild(command, args, options).once('exit', (exitCode, signal) => {
    void exitScript(1, `${command} exited unexpectedly with ${formatExitStatus(exitCode, signal)}`);
  });
  await waitOn({
    resources: readyResources,
    simultaneous: 1,
    proxy: false,
    timeout: SERVER_START_TIMEOUT_MS,
  });
}

function formatExitStatus(exitCode: number | null, signal: string | null): string {
  return signal ? `signal ${signal}` : `code ${exitCode}`;
}

function spawnChild(command: string, args: string[], options?: SpawnOptions): ChildProcess {
  // `main` continues while exitScript waits, and a child spawned then would be orphaned.
  if (isExiting) throw new Error(`Cannot spawn ${command}: the script is exiting`);

  // In its own process group a child receives one SIGINT, from exitScript. A second one, from the
  // terminal, would make the Firebase CLI exit without stopping the Firestore emulator.
  const child = spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    ...options,
  });
  runningChildren.add(child);
  child.once('exit', () => runningChildren.delete(child));
  return child;
}

async function stopChild(child: ChildProcess): Promise<void> {
  const { pid } = child;
  if (pid === undefined) return;
  process.kill(-pid, 'SIGINT');
  const timer = setTimeout(() => process.kill(-pid, 'SIGKILL'), STOP_TIMEOUT_MS);
  await once(child, 'exit');
  clearTimeout(timer);
}

async function exitScript(exitCode: number, errorMessage?: string): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  // Signalling a child that has just exited throws ESRCH, or EPERM on macOS.
  await Promise.allSettled([...runningChildren].map(stopChild));
  if (errorMessage) console.error(errorMessage);
  process.exit(exitCode);
}
