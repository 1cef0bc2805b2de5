import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { Share } from 'react-native';

import { listAnnouncements } from '../../../../test/support/announcements';
import { FakeLocationService } from '../../../../test/fakes/FakeLocationService';
import { pressControl } from '../../../../test/support/controls';
import {
  chooseStation,
  fillPlan,
  GREEN_PARK_JUBILEE_LIFT,
  listJourneyLabels,
  openJourney,
} from '../../../../test/support/planDriver';
import {
  MAX_SAVED_JOURNEY_COUNT,
  useSavedJourneysStore,
} from '../../src/stores/savedJourneysStore';
import { advanceMinutes, openGreenParkJourney, renderPlan } from './renderPlan';

describe('steps', () => {
  test('gives the direction and platform of each ride', async () => {
    await openGreenParkJourney();

    expect(screen.getByLabelText(/^Victoria line towards .+, .*Platform \d/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Jubilee line towards .+, .*Platform \d/)).toBeOnTheScreen();
  });

  test('lists the stops of a ride on request', async () => {
    await openGreenParkJourney();
    expect(screen.queryByText('Pimlico')).toBeNull();

    await pressControl(/^5 stops/);

    expect(screen.getByText('Pimlico')).toBeOnTheScreen();
  });

  test('names the lifts to take', async () => {
    await openGreenParkJourney();

    expect(
      screen.getByLabelText(/^Change: 2 lifts, about \d+ min\. Take Lift [56], then Lift 2/),
    ).toBeOnTheScreen();
  });

  test('gives the boarding method, gap and step at both ends of a ride', async () => {
    await openGreenParkJourney();

    expect(screen.getAllByLabelText(/^Getting on: level.*gap.*step/i)).toHaveLength(2);
    expect(
      screen.getByLabelText(/^Getting off at Green Park: level.*gap.*step/i),
    ).toBeOnTheScreen();
  });

  test('says where to board for level access at the alighting platform', async () => {
    await renderPlan();
    await fillPlan("King's Cross St Pancras", 'Wembley Park', { access: ['stepFreeVehicle'] });

    await openJourney(/minutes, Metropolitan line, leave/);

    expect(
      screen.getByLabelText(/^Getting off at Wembley Park: .*Where to board: .*car 4/),
    ).toBeOnTheScreen();
  });

  test('omits boarding detail without an access option', async () => {
    await renderPlan();
    await fillPlan('Brixton', 'Oxford Circus');

    await openJourney(/Victoria line/);

    expect(screen.getByText(/^To the platform: about \d+ min$/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Getting on/)).toBeNull();
  });

  test('says when the departure time has passed', async () => {
    await openGreenParkJourney();

    await advanceMinutes(15);

    expect(screen.getByLabelText(/^This journey was due to start at 09:4\d/)).toBeOnTheScreen();
  });

  test('gives walking directions', async () => {
    await renderPlan();
    await fillPlan('Westminster', 'Green Park', { modes: ['walking'] });

    await openJourney(/Walk/);

    expect(screen.getAllByText(/^(Turn|Bear) (left|right)/).length).toBeGreaterThan(0);
  });
});

describe('live disruptions', () => {
  test('shows a notice filed against the Stratford hub on a DLR leg', async () => {
    await renderPlan({
      scenario: {
        notices: [{ stationId: 'HUBSRA', text: 'The northern entrance is closed for works.' }],
      },
    });
    await fillPlan('Stratford', 'Canary Wharf', { modes: ['dlr'] });

    await openJourney(/DLR/);

    expect(screen.getByText('The northern entrance is closed for works.')).toBeOnTheScreen();
  });

  test('shows a delay that starts while the journey is open', async () => {
    const app = await openGreenParkJourney();

    app.setScenario({
      lineStatuses: [{ lineId: 'jubilee', severity: 9, reason: 'An earlier faulty train.' }],
    });
    await advanceMinutes(1);

    expect(
      await screen.findByLabelText('Minor delays: An earlier faulty train.'),
    ).toBeOnTheScreen();
  });

  test('announces the failure of a lift that the open journey uses', async () => {
    const app = await openGreenParkJourney();

    app.setScenario({ brokenLiftIds: [GREEN_PARK_JUBILEE_LIFT] });
    await advanceMinutes(1);

    const expectedWarning = 'Lift out at Green Park. This journey uses it.';
    expect(await screen.findByLabelText(expectedWarning)).toBeOnTheScreen();
    expect(listAnnouncements()).toContainEqual(expectedWarning);
  });

  test('replaces a journey whose lift failed with the adjusted one', async () => {
    const app = await openGreenParkJourney();
    app.setScenario({ brokenLiftIds: [GREEN_PARK_JUBILEE_LIFT] });
    await advanceMinutes(1);

    await openJourney(/Adjusted for access/);

    expect(screen.getByText('Adjusted for access')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: /^Green Park/ })).toBeNull();
  });

  test('replaces Start with "Start anyway" on a blocked journey', async () => {
    const app = await openGreenParkJourney();

    app.setScenario({ brokenLiftIds: [GREEN_PARK_JUBILEE_LIFT] });
    await advanceMinutes(1);

    expect(await screen.findByRole('button', { name: 'Start anyway' })).toBeOnTheScreen();
  });

  test('gives the time of old status while a request is unanswered', async () => {
    const app = await openGreenParkJourney();
    app.services.api.getJson.mockReturnValue(new Promise(() => {}));

    await advanceMinutes(10);

    expect(screen.getByText('Last updated 09:41')).toBeOnTheScreen();
  });

  test("gives the feed's time, not the request's, when the feed has stopped", async () => {
    const app = await openGreenParkJourney();

    app.setScenario({ dataAgeSeconds: 3600 });
    await advanceMinutes(1);

    expect(await screen.findByText(/^Last updated 08:4\d$/)).toBeOnTheScreen();
  });

  test('ignores the failure of a lift that the journey does not use', async () => {
    const app = await openGreenParkJourney();

    app.setScenario({
      brokenLiftIds: ['940GZZLUGPK-Lift-1'],
      lineStatuses: [{ lineId: 'jubilee', severity: 9 }],
    });
    await advanceMinutes(1);
    await screen.findByLabelText(/^Minor delays/);

    expect(screen.queryByText('This journey uses it.')).toBeNull();
  });

  test('names a line that closes while the journey is open', async () => {
    const app = await openGreenParkJourney();

    app.setScenario({ lineStatuses: [{ lineId: 'jubilee', severity: 2 }] });
    await advanceMinutes(1);

    expect(await screen.findByText('Jubilee line: Closed.')).toBeOnTheScreen();
  });

  test('says when the feed omits one of its lines', async () => {
    await openGreenParkJourney({ scenario: { omittedLineIds: ['jubilee'] } });

    expect(await screen.findByText('Status unavailable.')).toBeOnTheScreen();
  });

  test('says at its top when lift status is unavailable', async () => {
    await openGreenParkJourney({ scenario: { failingResources: ['liftOutages'] } });

    expect(screen.getByText('Lift status is unavailable.')).toBeOnTheScreen();
  });
});

describe('stored journeys', () => {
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
    ['Severe', { lineStatuses: [{ lineId: 'victoria', severity: 6 }] }],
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

    expect(
      screen.getByText('You can save 20 journeys. Remove one to save this.'),
    ).toBeOnTheScreen();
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
});

describe('sharing', () => {
  async function getSharedText() {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
    await pressControl('Share journey');
    return share.mock.lastCall[0].message;
  }

  test('shares the steps and a plan link as text', async () => {
    await openGreenParkJourney();

    const lines = (await getSharedText()).split('\n');

    expect(lines[0]).toBe('Brixton to Wembley Park');
    expect(lines[3]).toMatch(
      /^1\. Take the Victoria line towards .+, from Brixton to Green Park \(5 stops/,
    );
    expect(lines.at(-1)).toBe('Open in Alight: alight://plan?from=HUBBRX&to=940GZZLUWYP');
  });

  test("omits the sender's coordinates", async () => {
    await renderPlan({
      services: { location: new FakeLocationService({ permission: 'granted' }) },
    });
    await chooseStation('Where to?', 'Brixton');
    await openJourney();

    expect(await getSharedText()).not.toMatch(/51\.5|Current location/);
  });
});
