import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { assertBundleLoads } from '../support/functionsBundle';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'bundle-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

test('names a bundle that fails to load', async () => {
  const bundlePath = path.join(outputDirectory, 'index.js');
  writeFileSync(bundlePath, 'process.exit(1);');

  await expect(assertBundleLoads(bundlePath)).rejects.toThrow(`${bundlePath} failed to load`);
});
