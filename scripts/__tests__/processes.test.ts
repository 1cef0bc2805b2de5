import { spawnSync } from 'node:child_process';

import { ROOT_DIRECTORY } from '../support/paths';

/** Sends SIGUSR2 to its parent once it handles SIGINT. */
const CHILD_SOURCE = `
  process.on('SIGINT', () => process.stdout.write('child stopped', () => process.exit()));
  process.kill(process.ppid, 'SIGUSR2');
  setTimeout(() => {}, 10_000);`;

function runScriptBody(body) {
  const source = `
    const { runCommand, runScript } = require('./scripts/support/processes.ts');
    const runNode = (source) => runCommand(process.execPath, ['--eval', source]);
    const runChild = (onReady) => {
      process.on('SIGUSR2', onReady);
      return runNode(${JSON.stringify(CHILD_SOURCE)});
    };
    runScript(async () => { ${body} });`;
  return spawnSync(process.execPath, ['--require=tsx/cjs', '--eval', source], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
}

test('stops its child on SIGINT', () => {
  const result = runScriptBody(`await runChild(() => process.kill(process.pid, 'SIGINT'));`);

  expect(result).toMatchObject({ status: 130, stdout: 'child stopped' });
});

test('stops its child on an uncaught exception', () => {
  const result = runScriptBody(`await runChild(() => { throw new Error('uncaught'); });`);

  expect(result).toMatchObject({ status: 1, stdout: 'child stopped' });
});

test('spawns no child while it is exiting', () => {
  const result = runScriptBody(`
    await new Promise((resolve) => {
      process.on('SIGINT', resolve);
      runChild(() => process.kill(process.pid, 'SIGINT'));
    });
    await runNode('console.log("orphan")');`);

  expect(result.stdout).toBe('child stopped');
});

test('names the signal that terminated a command', () => {
  const result = runScriptBody(`await runNode('process.kill(process.pid, "SIGKILL")');`);

  expect(result.stderr).toContain('exited with signal SIGKILL');
});
