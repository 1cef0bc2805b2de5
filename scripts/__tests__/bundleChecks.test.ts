import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { COMMUTER_LOGIN } from '../../dev/seed/testLogins';
import { checkAppExport } from '../support/bundleChecks';

let exportDirectory;
beforeEach(() => {
  exportDirectory = mkdtempSync(path.join(tmpdir(), 'export-'));
});
afterEach(() => rmSync(exportDirectory, { recursive: true }));

function checkExport({ bytecode = 'bytecode', fontCount = 2 }) {
  const ios = { bundle: 'index.hbc', assets: Array(fontCount).fill({ ext: 'ttf' }) };
  writeFileSync(path.join(exportDirectory, ios.bundle), bytecode);
  writeFileSync(
    path.join(exportDirectory, 'metadata.json'),
    JSON.stringify({ fileMetadata: { ios } }),
  );
  checkAppExport(exportDirectory);
}

test('accepts a production export', () => {
  expect(() => checkExport({})).not.toThrow();
});

test('rejects a test login', () => {
  expect(() => checkExport({ bytecode: COMMUTER_LOGIN.email })).toThrow('development-only string');
});

test('rejects bytecode over the size limit', () => {
  expect(() => checkExport({ bytecode: Buffer.alloc(7_000_001) })).toThrow('received 7000001');
});

test('rejects a third font', () => {
  expect(() => checkExport({ fontCount: 3 })).toThrow('must have 2 fonts');
});
