import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readFareLinks } from '../../src/stations/readFareLinks';

const sourceDirectory = mkdtempSync(join(tmpdir(), 'fare-links-'));
afterAll(() => rmSync(sourceDirectory, { recursive: true }));

test('links two stations in both directions by their names', async () => {
  const interchanges = [{ a: { name: 'Mill Lane (DLR)' }, b: { name: 'Dock and Quay' } }];
  mkdirSync(join(sourceDirectory, 'rail'));
  writeFileSync(
    join(sourceDirectory, 'rail/out-of-station-interchanges.json'),
    JSON.stringify({ interchanges }),
  );

  const fareLinks = await readFareLinks(sourceDirectory, [
    { id: 'mill', name: 'Mill Lane' },
    { id: 'dock', name: 'Dock & Quay' },
    { id: 'park', name: 'Park' },
  ]);

  expect(Object.fromEntries(fareLinks)).toEqual({ mill: ['dock'], dock: ['mill'], park: [] });
});
