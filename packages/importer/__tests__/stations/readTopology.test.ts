import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readTopology } from '../../src/stations/readTopology';

const HEADERS = {
  stations: 'UniqueId,HubNaptanCode,Wifi,OutsideStationUniqueId',
  platforms:
    'UniqueId,StationUniqueId,PlatformNumber,CardinalDirection,PlatformNaptanCode,IsCustomerFacing,AccessibleEntranceName,HasStepFreeRouteInformation',
  'platform-services': 'PlatformUniqueId,StopAreaNaptanCode,Line',
};
const VALID_ROWS = { stations: 'S,,,outside', platforms: 'P1,S,,,,,,' };

const sourceDirectory = mkdtempSync(join(tmpdir(), 'topology-'));
afterAll(() => rmSync(sourceDirectory, { recursive: true }));

test.each([
  [{ stations: '' }, 'stations.csv, row 2: expected a row'],
  [{ 'platform-services': 'P9,S,victoria' }, 'row 2, column PlatformUniqueId: expected a UniqueId'],
  [{ 'platform-services': 'P1,S,Victoria' }, 'row 2, column Line: expected a line id'],
])('%j is rejected with "%s"', async (invalidRows, message) => {
  const directory = join(sourceDirectory, 'rail/station-topology');
  mkdirSync(directory, { recursive: true });
  for (const [name, row] of Object.entries({ ...VALID_ROWS, ...invalidRows })) {
    writeFileSync(join(directory, `${name}.csv`), `${HEADERS[name]}\n${row}`);
  }

  await expect(readTopology(sourceDirectory)).rejects.toThrow(message);
});
