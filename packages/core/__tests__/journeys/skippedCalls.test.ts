import { isCallSkipped } from '../../src';

const WESTBOUND_DISTRICT = { lineName: 'District', platform: 'Westbound Platform 1' };

test.each([
  ['TEMPLE STATION: Until May, westbound trains will not call at Temple. Use Embankment.', true],
  ['Trains are not stopping here because of crowding.', true],
  ['Eastbound and westbound trains do not stop at this station.', true],
  ['Circle, District and Jubilee line trains will not be stopping at Temple.', true],
  ['Westbound District line trains will not call at Blackfriars or Temple.', true],
  ['Eastbound trains will not call at Temple. Take a westbound train and change.', false],
  ['Circle line trains will not stop at Temple. Use the District line.', false],
  ['Westbound trains will not call at Embankment.', false],
  ['Trains will not call at Inner Temple.', false],
  ['Trains will not stop between Temple and Monument.', false],
  ['Trains will not call at Embankment, so walk from Temple.', false],
  ['Some trains will not call at Temple.', false],
])('%j skips a westbound District line train at Temple: %s', (text, isSkipped) => {
  expect(isCallSkipped({ stationName: 'Temple', text }, WESTBOUND_DISTRICT)).toBe(isSkipped);
});

test.each([
  ['Great Northern', 'Great Northern', true],
  ['Great Northern', 'Northern', false],
  ['Hammersmith and City line', 'Hammersmith & City', true],
])('a notice about %s trains skips the line %s: %s', (trains, lineName, isSkipped) => {
  const notice = { stationName: 'Moorgate', text: `${trains} trains will not call at Moorgate.` };

  expect(isCallSkipped(notice, { lineName, platform: null })).toBe(isSkipped);
});
