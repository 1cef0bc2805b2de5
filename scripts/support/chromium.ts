import { getCommandPath } from './prerequisites';

export function getChromiumPath(): string {
  return getCommandPath(
    process.env.CHROMIUM_PATH ?? 'chromium',
    'Install Chromium, or set CHROMIUM_PATH to a Chromium or Chrome executable.',
  );
}
