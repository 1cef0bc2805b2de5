import { getTestNetwork } from '../../../../test/support/transitServer';
import { getLocation } from '../../src/transit/locations/getLocation';
import { requestTransit } from '../requestTransit';

function requestLocations(parameters) {
  return requestTransit('/locations').query(parameters);
}

async function listLocations(parameters) {
  return (await requestLocations(parameters).expect(200)).body.locations;
}

test('no packed stop name, description or headsign contains "Stn" or "Portand"', () => {
  const { timetable } = getTestNetwork();
  const texts = [
    ...timetable.stops.flatMap(({ name, description }) => [name, description]),
    ...Array.from({ length: timetable.patternCount }, (_, index) => timetable.getHeadsign(index)),
  ];

  expect(texts.filter((text) => /\bStns?\b|Portand/i.test(text))).toEqual([]);
});

describe('search', () => {
  test.each([
    ['kings cross', 'station', "King's Cross St Pancras"],
    ['King’s Cross', 'station', "King's Cross St Pancras"],
    ['KINGS X', 'station', "King's Cross St Pancras"],
    ['kingscross', 'station', "King's Cross St Pancras"],
    ['pancras', 'station', "King's Cross St Pancras"],
    ['elephant and castle', 'station', 'Elephant & Castle'],
    ['elephant an', 'station', 'Elephant & Castle'],
    ['tcr', 'station', 'Tottenham Court Road'],
    ['picadilly', 'station', 'Piccadilly Circus'],
    ['brixotn', 'station', 'Brixton'],
    ['  green park station ', 'station', 'Green Park'],
    ['tottenham ct rd', 'station', 'Tottenham Court Road'],
    ['heathrow t5', 'station', 'Heathrow Terminal 5'],
    ['sw1a1aa', 'postcode', 'SW1A 1AA'],
    ['10 Downing St, London sw1a 2aa', 'postcode', 'SW1A 2AA'],
    ['e11', 'postcode', 'E11'],
    ['tate modern', 'place', 'Tate Modern'],
    ['the o2', 'place', 'The O2'],
    ['oxford street', 'street', 'Oxford Street'],
    ['400 Oxford St, London', 'street', 'Oxford Street'],
  ])('"%s" returns the %s %s first', async (query, type, name) => {
    const [firstLocation] = await listLocations({ query });

    expect(firstLocation).toMatchObject({ type, name });
  });

  test('finds a bus stop by its five-digit code', async () => {
    const busStop = getTestNetwork().timetable.stops.find(({ smsCode }) => /^\d{5}$/.test(smsCode));

    const locations = await listLocations({ query: busStop.smsCode });

    expect(locations).toMatchObject([{ id: busStop.id, type: 'stop' }]);
  });

  test.each(['station', 'stn'])('finds a bus stop published with "Stn" by "%s"', async (word) => {
    const [firstLocation] = await listLocations({ query: `westminster ${word} parliament square` });

    expect(firstLocation.name).toBe('Westminster Station / Parliament Square');
  });

  test('describes namesakes differently', async () => {
    const locations = await listLocations({ query: 'high street' });

    const descriptions = locations
      .filter(({ name, type }) => name === 'High Street' && type === 'street')
      .map(({ description }) => description);
    expect(descriptions.length).toBeGreaterThan(3);
    expect(new Set(descriptions).size).toBe(descriptions.length);
  });

  test('narrows a street by its area', async () => {
    const [firstLocation] = await listLocations({ query: 'high street orpington' });

    expect(firstLocation).toMatchObject({
      name: 'High Street',
      description: expect.stringContaining('Orpington'),
    });
  });

  test.each(['', '?!', 'zzzzqqqq', 'constructor __proto__'])(
    'returns nothing for "%s"',
    async (query) => {
      expect(await listLocations({ query })).toEqual([]);
    },
  );

  test('rejects a query over the length limit', async () => {
    const response = await requestLocations({ query: 'a'.repeat(101) }).expect(400);

    expect(response.body.error.message).toMatch(/^query:/);
  });
});

describe('nearby', () => {
  const LEICESTER_SQUARE = { lat: 51.5113, lon: -0.1283 };

  test('lists the shortest walk first', async () => {
    const distances = (await listLocations(LEICESTER_SQUARE)).map(
      ({ distanceMeters }) => distanceMeters,
    );

    expect(distances).toEqual(distances.toSorted((first, second) => first - second));
  });

  test('includes the nearest station', async () => {
    const locations = await listLocations(LEICESTER_SQUARE);

    expect(locations.find(({ type }) => type === 'station').name).toBe('Leicester Square');
  });

  test('returns nothing outside London', async () => {
    expect(await listLocations({ lat: 53.48, lon: -2.24 })).toEqual([]);
  });

  test('rejects an empty lon', async () => {
    const response = await requestLocations({ lat: 51.5, lon: '' }).expect(400);

    expect(response.body.error.message).toMatch(/^lon:/);
  });
});

describe('getLocation', () => {
  test('resolves the id of a search result', async () => {
    const [{ id, name, lat, lon }] = await listLocations({ query: 'tate modern' });

    expect(getLocation(getTestNetwork(), id, 'to')).toMatchObject({ name, lat, lon });
  });

  test('names the field that holds an unknown id', () => {
    expect(() => getLocation(getTestNetwork(), 'unknown', 'to')).toThrow(
      /^to must be a location id/,
    );
  });

  test('rejects coordinates outside London', () => {
    expect(() => getLocation(getTestNetwork(), '53.48,-2.24', 'from')).toThrow(
      /^from must be in London/,
    );
  });
});
