import {
  accessNeedsSchema,
  canBoard,
  classifyBusyness,
  getPathProfile,
  listBoardingMethods,
} from '../../src';

function buildPlatform(facts) {
  const allFacts = { gapMm: null, stepMm: null, ...facts };
  return { ...allFacts, boarding: listBoardingMethods(allFacts) };
}

function buildNeeds(needs) {
  return accessNeedsSchema.parse(needs);
}

describe('getPathProfile', () => {
  test.each([
    [[], 'unrestricted'],
    [['noStairs'], 'noStairs'],
    [['noEscalators'], 'noEscalators'],
    [['noStairs', 'noEscalators'], 'stepFree'],
    [['stepFreePlatform'], 'stepFree'],
    [['stepFreeVehicle', 'noStairs'], 'stepFree'],
  ])('maps %j to %s', (access, expectedProfile) => {
    expect(getPathProfile(access)).toBe(expectedProfile);
  });
});

describe('canBoard with stepFreeVehicle', () => {
  const needs = buildNeeds({ access: ['stepFreeVehicle'] });

  test.each([
    ['accepts an 85 mm gap with a 50 mm step', { gapMm: 85, stepMm: 50 }, true],
    ['rejects an 86 mm gap', { gapMm: 86, stepMm: 50 }, false],
    ['rejects a 51 mm step', { gapMm: 85, stepMm: 51 }, false],
    ['accepts a level access point', { hasLevelAccessPoint: true }, true],
    ['accepts a ramp over a large step', { gapMm: 120, stepMm: 150, hasManualRamp: true }, true],
    ['rejects a platform with no measurements', {}, false],
    ['rejects a small gap with no step measurement', { gapMm: 20 }, false],
    ['rejects staff help without a ramp', { hasStaffHelp: true }, false],
  ])('%s', (_title, facts, expected) => {
    expect(canBoard(buildPlatform(facts), needs)).toBe(expected);
  });

  test('rejects a ramp when avoidStaffRamp is set', () => {
    expect(
      canBoard(buildPlatform({ hasManualRamp: true }), { ...needs, avoidStaffRamp: true }),
    ).toBe(false);
  });
});

describe('canBoard with personal limits', () => {
  const needs = buildNeeds({ maxGapMm: 100, maxStepMm: 40 });

  test.each([
    ['accepts measurements equal to the limits', { gapMm: 100, stepMm: 40 }, true],
    ['rejects a wider gap', { gapMm: 101, stepMm: 0 }, false],
    ['rejects level boarding with a higher step', { gapMm: 85, stepMm: 50 }, false],
    ['accepts a ramp with no measurements', { hasManualRamp: true }, true],
    ['accepts a level access point with no measurements', { hasLevelAccessPoint: true }, true],
    ['rejects a platform with no data', {}, false],
  ])('%s', (_title, facts, expected) => {
    expect(canBoard(buildPlatform(facts), needs)).toBe(expected);
  });
});

test('canBoard accepts a platform with no data when only the path is restricted', () => {
  expect(canBoard(buildPlatform({}), buildNeeds({ access: ['stepFreePlatform'] }))).toBe(true);
});

test.each([
  [39, 'quiet'],
  [40, 'busy'],
  [70, 'busy'],
  [71, 'veryBusy'],
])('classifyBusyness maps %i percent to %s', (percent, expectedBusyness) => {
  expect(classifyBusyness(percent)).toBe(expectedBusyness);
});
