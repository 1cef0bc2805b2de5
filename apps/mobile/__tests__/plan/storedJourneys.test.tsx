import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../../test/support/controls';
import {
  fillPlan,
  GREEN_PARK_JUBILEE_LIFT,
  listJourneyLabels,
  openJourney,
} from '../../../../test/support/planDriver';
import {
  MAX_SAVED_JOURNEY_COUNT,
  useSavedJourneysStore,
} from '../../src/stores/savedJourneysStore';
import { advanceMinutes, openGreenParkJourney } from './renderPlan';

async function restartOffline(app) {
  await app.setOnline(false);
  await app.restartApp();
  await app.openTab('Plan');
}

async function saveGreenParkJourney() {
  const app = await openGreenParkJourney();
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('Clear journey');
  return app;
}

test('opens a saved journey offline after another one was opened', async () => {
  const app = await saveGreenParkJourney();
  await fillPlan('Stratford', 'Canary Wharf');
  await openJourney();
  await restartOffline(app);

  await pressControl(/^Brixton to Wembley Park/);

  expect(screen.getByRole('heading', { name: /^Green Park/ })).toBeOnTheScreen();
  expect(screen.getByLabelText(/^You're offline\. Last updated 09:4\d$/)).toBeOnTheScreen();
});

test('opens the lift fallback of the last opened journey offline', async () => {
  await restartOffline(await openGreenParkJourney());
  await pressControl(/^Brixton to Wembley Park/);

  await pressControl('If a lift is out at Wembley Park');

  expect(screen.getByText('Take this step-free route from the platform.')).toBeOnTheScreen();
  expect(screen.getAllByLabelText(/ towards /).length).toBeGreaterThan(0);
});

test('sends the traveller to the twin of a lift that has one', async () => {
  await openGreenParkJourney();
  await pressControl('If a lift is out at Green Park');

  await pressControl(/^Lift [56]$/, 'radio');

  expect(screen.getByText('There is another way through this station.')).toBeOnTheScreen();
});

test('warns when a fallback needs a lift that has since failed', async () => {
  const app = await openGreenParkJourney();
  await pressControl('If a lift is out at Green Park');

  app.setScenario({ brokenLiftIds: ['940GZZLUGPK-Lift-5', '940GZZLUGPK-Lift-6'] });
  await advanceMinutes(1);

  expect(await screen.findByText('This route is now disrupted too.')).toBeOnTheScreen();
});

test.each([
  ['Lift out on route', { brokenLiftIds: [GREEN_PARK_JUBILEE_LIFT] }],
  ['Severe delays', { lineStatuses: [{ lineId: 'victoria', severity: 6 }] }],
])('shows "%s" on a journey saved the day before', async (expectedLabel, scenario) => {
  const app = await saveGreenParkJourney();

  app.setScenario(scenario);
  await advanceMinutes(24 * 60);

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
});

test('plans a past journey again with its own access options', async () => {
  const app = await saveGreenParkJourney();
  await app.restartApp();
  await app.openTab('Plan');
  await advanceMinutes(5 * 60);
  await pressControl(/^Brixton to Wembley Park/);

  await pressControl(/Get current times$/);

  expect((await listJourneyLabels())[0]).toMatch(/leave about 14:\d\d.*Step-free/);
});

test('refuses a journey beyond the limit and says why', async () => {
  await openGreenParkJourney();
  useSavedJourneysStore.setState(({ lastOpenedJourney }) => ({
    savedJourneys: Array.from({ length: MAX_SAVED_JOURNEY_COUNT }, (_, index) => ({
      ...lastOpenedJourney,
      to: { id: `place-${index}`, name: `Place ${index}` },
    })),
  }));

  await pressControl('Save');

  expect(screen.getByText('You can save 20 journeys. Remove one to save this.')).toBeOnTheScreen();
});

test('removes a saved journey', async () => {
  await saveGreenParkJourney();
  await pressControl(/^Brixton to Wembley Park/);

  await pressControl('Saved');
  await pressControl('Back');

  expect(screen.getByText('Nothing saved yet')).toBeOnTheScreen();
});

test('keeps the other saved journeys when one entry is corrupt', async () => {
  const app = await saveGreenParkJourney();
  const { state, version } = JSON.parse(await AsyncStorage.getItem('alight.savedJourneys'));
  const corruptState = {
    savedJourneys: [{ journey: 7 }, ...state.savedJourneys],
    lastOpenedJourney: 'x',
  };
  await AsyncStorage.setItem(
    'alight.savedJourneys',
    JSON.stringify({ state: corruptState, version }),
  );

  await restartOffline(app);

  expect(screen.getAllByText('Brixton to Wembley Park')).toHaveLength(1);
});
