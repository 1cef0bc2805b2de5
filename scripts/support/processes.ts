import { spawn, type ChildProcess, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';

import waitOn from 'wait-on';

import { ROOT_DIRECTORY } from './paths';

const SERVER_START_TIMEOUT_MS = 300_000;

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
  const [exitCode] = await once(spawnChild(command, args, options), 'exit');
  if (exitCode !== 0) throw new Error(`${command} exited with code ${exitCode}`);
}

/** Resolves when the wait-on `readyResources` are available. The server's exit ends the script. */
export async function startServer(
  command: string,
  args: string[],
  readyResources: string[],
  options?: SpawnOptions,
): Promise<void> {
  spawnChild(command, args, options).once('exit', (exitCode) => {
    void exitScript(1, `${command} exited unexpectedly with code ${exitCode}`);
  });
  await waitOn({
    resources: readyResources,
    simultaneous: 1,
    proxy: false,
    timeout: SERVER_START_TIMEOUT_MS,
  });
}

function spawnChild(command: string, args: string[], options?: SpawnOptions): ChildProcess {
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
  if (child.pid === undefined) return;
  process.kill(-child.pid, 'SIGINT');
  await once(child, 'exit');
}

async function exitScript(exitCode: number, errorMessage?: string): Promise<void> {
  if (isExiting) return;
  isExiting = true;
  await Promise.all([...runningChildren].map(stopChild));
  if (errorMessage) console.error(errorMessage);
  process.exit(exitCode);
}
