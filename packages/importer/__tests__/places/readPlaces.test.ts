import { gzipSync } from 'node:zlib';

import { readPlaces } from '../../src/places/readPlaces';
import { setUpTemporaryDirectory } from '../temporaryDirectory';

const directory = setUpTemporaryDirectory();

function readSources({ osmRow = '', areaRow = '', geoNamesRow = '' }) {
  directory.writeFile(
    'places.csv.gz',
    gzipSync(`name,category,lat,lon,borough,alt_names,wikidata\n${osmRow}`),
  );
  directory.writeFile('neighbourhoods.csv', `name,kind,lat,lon,borough\n${areaRow}`);
  directory.writeFile('geonames-landmarks.csv', `name,category,lat,lon\n${geoNamesRow}`);
  return readPlaces(directory.path);
}

test('merges two entries for one place', async () => {
  const places = await readSources({
    osmRow: 'The Clock Museum,museum,51.5,-0.1,Camden,,',
    geoNamesRow: 'Clock Museum,museum,51.501,-0.1',
  });

  expect(places).toMatchObject([{ name: 'The Clock Museum', isNotable: true }]);
});

test('keeps distant namesakes', async () => {
  const places = await readSources({
    osmRow: 'Clock Museum,museum,51.5,-0.1,Camden,,',
    geoNamesRow: 'Clock Museum,museum,51.6,-0.1',
  });

  expect(places).toHaveLength(2);
});

test('converts an upper-case name to title case', async () => {
  const places = await readSources({ osmRow: "QUEEN'S SPORTS HALL,leisure,51.5,-0.1,Camden,," });

  expect(places).toMatchObject([{ name: "Queen's Sports Hall" }]);
});

test('omits a closed site', async () => {
  expect(await readSources({ geoNamesRow: 'Boleyn Ground,stadium,51.53,0.04' })).toEqual([]);
});

test.each([
  ['Mill End,Hamlet.,51.5,-0.1,Camden', 'row 2, column kind'],
  ['Total,hamlet,772.5,-1.5,', 'row 2, column lat'],
])('rejects the area "%s" at %s', async (areaRow, position) => {
  await expect(readSources({ areaRow })).rejects.toThrow(position);
});
