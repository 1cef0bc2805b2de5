import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

/** Registers hooks that give each test an empty directory at the returned object's `path`. */
export function setUpTemporaryDirectory() {
  const directory = {
    path: '',
    /** Returns the file's absolute path. */
    writeFile(relativePath, content) {
      const filePath = join(directory.path, relativePath);
      mkdirSync(dirname(filePath), { recursive: true });
      writeFileSync(filePath, content);
      return filePath;
    },
  };
  beforeEach(() => {
    directory.path = mkdtempSync(join(tmpdir(), 'alight-'));
  });
  afterEach(() => rmSync(directory.path, { recursive: true }));
  return directory;
}
