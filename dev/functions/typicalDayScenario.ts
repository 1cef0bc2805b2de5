import {
  addDays,
  formatLondonIso,
  getLondonDate,
  getServiceDateEndMs,
  getWeekStartDate,
} from '@alight/core';

import type { FeedScenario } from '../../test/fakes/feedScenario';

const NEXT_FRIDAY_OFFSET_DAYS = 11;
const NEXT_SUNDAY_OFFSET_DAYS = 13;

/** What the fake feed reports until `setFeedScenario` is called. */
export function buildTypicalDayScenario(now: Date): FeedScenario {
  const getServiceEnd = (dayOffset: number) =>
    formatLondonIso(getServiceDateEndMs(addDays(getWeekStartDate(getLondonDate(now)), dayOffset)));

  return {
    lineStatuses: [
      {
        lineId: 'district',
        severity: 5,
        reason: 'No trains between Turnham Green and Richmond while the track is repaired.',
        section: ['940GZZLUTNG', 'HUBRMD'],
      },
      {
        lineId: 'central',
        severity: 6,
        reason: 'Severe delays between Liverpool Street and Leytonstone after a signal failure.',
        section: ['HUBLST', '940GZZLULYS'],
      },
      { lineId: 'bakerloo', severity: 9, reason: 'Minor delays due to train cancellations.' },
      {
        lineId: 'metropolitan',
        severity: 5,
        reason: 'No trains between Chalfont & Latimer and Chesham during engineering work.',
        section: ['HUBCFO', '940GZZLUCSM'],
        startsAt: getServiceEnd(NEXT_FRIDAY_OFFSET_DAYS),
        endsAt: getServiceEnd(NEXT_SUNDAY_OFFSET_DAYS),
      },
      { lineId: '73', severity: 15, reason: 'Diverted around roadworks on Essex Road.' },
    ],
    brokenLiftIds: [
      '940GZZLUKBN-Lift-1',
      'HUBIMP-Lift-2',
      '940GZZDLKGV-Lift-1',
      'HUBWIJ-Lift-1',
      '940GZZLUGPK-Lift-5',
    ],
    notices: [
      {
        stationId: '940GZZLUHWY',
        effect: 'closed',
        text: 'Closed while a power failure is fixed. Use Caledonian Road or Arsenal.',
      },
      {
        stationId: '940GZZLURVY',
        text: 'No step-free access: no staff are available to put out the boarding ramp.',
      },
      { stationId: '940GZZLUOVL', text: 'There is no down escalator during maintenance.' },
    ],
    busyness: [
      { stationId: '940GZZLUGPK', percentOfBaseline: 52 },
      { stationId: '940GZZLUOXC', percentOfBaseline: 74 },
    ],
  };
}
