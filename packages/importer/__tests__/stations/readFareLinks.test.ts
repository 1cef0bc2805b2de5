import { readFareLinks } from '../../src/stations/readFareLinks';
import { setUpTemporaryDirectory } from '../temporaryDirectory';

const directory = setUpTemporaryDirectory();

test('links two stations in both directions by their names', async () => {
  const interchanges = [{ a: { name: 'Mill Lane (DLR)' }, b: { name: 'Dock and Quay' } }];
  directory.writeFile('rail/out-of-station-interchanges.json', JSON.stringify({ interchanges }));

  const fareLinks = await readFareLinks(directory.path, [
    { id: 'mill', name: 'Mill Lane' },
    { id: 'dock', name: 'Dock & Quay' },
    { id: 'park', name: 'Park' },
  ]);

  expect(Object.fromEntries(fareLinks)).toEqual({ mill: ['dock'], dock: ['mill'], park: [] });
});
