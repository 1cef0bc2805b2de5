import { MS_PER_MINUTE } from '@alight/core';
import { waitFor } from '@testing-library/react-native';

import {
  fillPlan,
  listJourneyLabels,
  openJourney,
  STEP_FREE,
} from '../../../../test/support/planDriver';
import { advanceClock, installPollingClock } from '../../../../test/support/pollingClock';
import { renderApp } from '../../../../test/support/renderApp';

const WEEKDAY_MORNING = '2026-06-09T09:41:00+01:00';

/** Opens the Plan tab on a weekday morning. `services.api` holds mocks that call the server. */
export function renderPlan(options = {}) {
  installPollingClock();
  jest.setSystemTime(new Date(WEEKDAY_MORNING));
  return renderApp({
    launchUrl: 'alight://journeys',
    wrapApi: (api) => ({ getJson: jest.fn(api.getJson), postJson: jest.fn(api.postJson) }),
    ...options,
  });
}

/** Opens the step-free journey from Brixton to Wembley Park that changes at Green Park. */
export async function openGreenParkJourney(options = {}) {
  const app = await renderPlan(options);
  await fillPlan('Brixton', 'Wembley Park', { ...STEP_FREE, modes: ['tube'] });
  await openJourney(/Victoria line, then Jubilee line/);
  // A poll that falls due during a request is skipped.
  await waitFor(() =>
    expect(app.services.queryClient.isFetching({ queryKey: ['status'] })).toBe(0),
  );
  return app;
}

/** Runs only the intervals of the last minute, so that a long wait sends few requests. */
export function advanceMinutes(minuteCount) {
  jest.setSystemTime(Math.round(Date.now() + (minuteCount - 1) * MS_PER_MINUTE));
  return advanceClock(MS_PER_MINUTE);
}

export async function getFirstDepartureTime() {
  const [label] = await listJourneyLabels();
  return /leave about (\d\d:\d\d)/.exec(label)[1];
}
