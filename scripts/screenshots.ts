import { getChromiumLaunchOptions } from './support/chromium';
import { startDevServers } from './support/devServers';
import { runCommand, runScript } from './support/processes';

runScript(async () => {
  console.log(`Using ${getChromiumLaunchOptions().executablePath}`);
  await startDevServers('file');
  await runCommand('playwright', ['test', '--config=test/screens', ...process.argv.slice(2)]);
});
