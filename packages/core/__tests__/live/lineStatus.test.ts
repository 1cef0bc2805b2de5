import {
  buildLine,
  describeLineStatus,
  getPlannerEffect,
  getSeverityLabel,
  getSeverityRule,
  isWithinAffectedSection,
} from '../../src';

const NOW = '2027-01-12T09:00:00Z';

function buildStatus(severity, { startsAt = null, endsAt = null, affectedSections = [] } = {}) {
  return {
    severity,
    statusText: String(severity),
    validityPeriods: [{ startsAt, endsAt }],
    affectedSections,
    affectedStationIds: [],
  };
}

test.each([
  [[1, 2, 4, 16], 'Closed'],
  [[3, 5, 11], 'Part closed'],
  [[6], 'Severe'],
  [[9], 'Minor delays'],
  [[0, 7, 8, 12, 13, 14, 15, 17, 19, 99], 'Feed text'],
  [[20], 'Service closed'],
  [[10, 18], 'Good'],
  [[null], 'Status unavailable'],
])('the severities %j read "%s"', (severities, expectedLabel) => {
  const labels = severities.map((severity) => getSeverityLabel(severity, 'tube', 'Feed text'));

  expect(new Set(labels)).toEqual(new Set([expectedLabel]));
});

test.each([
  ['tube', 3],
  ['bus', 9],
])('severity 0 on a %s line ranks with severity %i', (mode, severity) => {
  expect(getSeverityRule(0, mode).rank).toBe(getSeverityRule(severity, mode).rank);
});

test.each([
  [2, [], 'excludeLine'],
  [2, [['A', 'B']], 'excludeSections'],
  [5, [], 'offerAlternative'],
  [5, [['A', 'B']], 'excludeSections'],
  [6, [['A', 'B']], 'offerAlternative'],
  [9, [], 'flag'],
  [20, [], 'none'],
])(
  'severity %i with the sections %j has the planner effect %s',
  (severity, affectedSections, effect) => {
    expect(getPlannerEffect(buildStatus(severity, { affectedSections }), 'tube')).toBe(effect);
  },
);

test('a section applies in its own direction only', () => {
  const status = buildStatus(5, { affectedSections: [['A', 'B', 'C']] });

  expect([
    isWithinAffectedSection(status, 'A', 'C'),
    isWithinAffectedSection(status, 'C', 'A'),
  ]).toEqual([true, false]);
});

test('a line shows its worst status and lists all of them', () => {
  const line = buildLine('district', [buildStatus(9), buildStatus(11), buildStatus(6)], NOW);

  expect(line).toMatchObject({
    severity: 11,
    statuses: [{ severity: 11 }, { severity: 6 }, { severity: 9 }],
  });
});

test('a future status is planned, and the line is Good until then', () => {
  const line = buildLine('district', [buildStatus(4, { startsAt: '2027-01-16T04:30:00Z' })], NOW);

  expect(line).toMatchObject({
    statusText: 'Good',
    statuses: [],
    plannedStatuses: [{ severity: 4 }],
  });
});

test('an expired status is dropped', () => {
  expect(buildLine('district', [buildStatus(4, { endsAt: NOW })], NOW)).toMatchObject({
    statuses: [],
    plannedStatuses: [],
  });
});

test.each([
  [6, 'Severe', 'Severe delays'],
  [5, 'Part closed', 'Part closed'],
])('in a sentence, severity %i labelled "%s" reads "%s"', (severity, statusText, expectedText) => {
  expect(describeLineStatus({ severity, statusText })).toBe(expectedText);
});
