import { getCommandPath } from './prerequisites';

/** The browser resolves only loopback hostnames. */
export function getChromiumLaunchOptions() {
  return {
    executablePath: getCommandPath(
      process.env.CHROMIUM_PATH ?? 'chromium',
      'Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
    ),
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
      '--disable-gpu',
    ],
  };
}
