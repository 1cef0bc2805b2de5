import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { getBuildSettings } from '../../src/buildSettings';

test('a build without settings fails with the name of each one', () => {
  expect(getBuildSettings).toThrow(/FUNCTIONS_URL.*PROJECT_ID.*API_KEY.*SUPPORT_EMAIL/s);
});

test('the generated iOS project has no entitlement', () => {
  const configJson = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'config', '--type=introspect', '--json'],
    { cwd: path.join(__dirname, '../..'), encoding: 'utf8' },
  );

  expect(JSON.parse(configJson).ios.entitlements).toEqual({});
});
