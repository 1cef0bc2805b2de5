export const NOW = '2027-01-12T09:00:00Z';
export const OXFORD_CIRCUS = '940GZZLUOXC';
export const EDGWARE_ROAD = '940GZZLUERC';

export const ACTON_CENTRAL = '910GACTNCTL';
export const BUS_STATUS_PATH = '/Line/Mode/bus/Status';
export const RAIL_STATUS_PATH = '/Status?detail=true';
export const NOTICES_PATH = '/StopPoint/Mode';
export const LIFTS_PATH = '/Disruptions/Lifts';

export function buildLineRow(id, ...lineStatuses) {
  return { id, lineStatuses };
}

export function buildPrediction(overrides = {}) {
  return {
    naptanId: OXFORD_CIRCUS,
    lineId: 'victoria',
    vehicleId: '201',
    platformName: 'Southbound - Platform 5',
    destinationNaptanId: '940GZZLUBXN',
    destinationName: 'Brixton Underground Station',
    expectedArrival: '2027-01-12T09:04:00Z',
    ...overrides,
  };
}

export function buildBoardRow(overrides = {}) {
  return {
    naptanId: ACTON_CENTRAL,
    platformName: 'Platform 2',
    destinationNaptanId: '910GSTFD',
    scheduledTimeOfDeparture: '2027-01-12T09:05:00Z',
    estimatedTimeOfDeparture: '2027-01-12T09:07:00Z',
    departureStatus: 'Delayed',
    ...overrides,
  };
}

export function buildNoticeRow(overrides = {}) {
  return {
    atcoCode: '940GZZLUSTD',
    type: 'Information',
    description: 'Use the side entrance.',
    ...overrides,
  };
}

export function buildLiftRow(overrides = {}) {
  return {
    stationUniqueId: 'HUBBRX',
    disruptedLiftUniqueIds: ['HUBBRX-Lift-1'],
    message: 'The street lift is faulty.',
    ...overrides,
  };
}
