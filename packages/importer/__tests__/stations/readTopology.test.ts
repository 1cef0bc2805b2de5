import { readTopology } from '../../src/stations/readTopology';
import { setUpTemporaryDirectory } from '../temporaryDirectory';

const directory = setUpTemporaryDirectory();

const HEADERS = {
  stations: 'UniqueId,HubNaptanCode,Wifi,OutsideStationUniqueId',
  platforms:
    'UniqueId,StationUniqueId,PlatformNumber,CardinalDirection,PlatformNaptanCode,IsCustomerFacing,AccessibleEntranceName,HasStepFreeRouteInformation',
  'platform-services': 'PlatformUniqueId,StopAreaNaptanCode,Line',
};
const VALID_ROWS = { stations: 'S,,,outside', platforms: 'P1,S,,,,,,' };

test.each([
  [{ stations: '' }, 'stations.csv, row 2: expected a row'],
  [{ 'platform-services': 'P9,S,victoria' }, 'row 2, column PlatformUniqueId: expected a UniqueId'],
  [{ 'platform-services': 'P1,S,Victoria' }, 'row 2, column Line: expected a line id'],
])('%j is rejected with "%s"', async (invalidRows, message) => {
  for (const [name, row] of Object.entries({ ...VALID_ROWS, ...invalidRows })) {
    directory.writeFile(`rail/station-topology/${name}.csv`, `${HEADERS[name]}\n${row}`);
  }

  await expect(readTopology(directory.path)).rejects.toThrow(message);
});
