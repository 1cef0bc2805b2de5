import { DEFAULT_TRAVEL_OPTIONS, HttpError } from '@alight/core';
import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from '../../../../test/support/controls';
import {
  fillPlan,
  GREEN_PARK_JUBILEE_LIFT,
  listJourneyLabels,
  openJourney,
  STEP_FREE,
} from '../../../../test/support/planDriver';
import { navigationRef } from '../../src/navigation/navigationRef';
import { advanceMinutes, getFirstDepartureTime, renderPlan } from './renderPlan';

describe('results', () => {
  test('shows times from headways as approximate, with the fare', async () => {
    await renderPlan();

    await fillPlan('Brixton', 'Oxford Circus');

    expect((await listJourneyLabels())[0]).toMatch(
      /^\d+ minutes, Victoria line, leave about 09:4\d, arrive about \d\d:\d\d, Every \d\smin, Direct, £\d\.\d\d/,
    );
  });

  test.each([
    ['Later', 1],
    ['Earlier', -1],
  ])('%s moves the first departure', async (controlName, expectedOrder) => {
    await renderPlan();
    await fillPlan('Brixton', 'Oxford Circus');
    const initialTime = await getFirstDepartureTime();

    await pressControl(controlName);

    expect((await getFirstDepartureTime()).localeCompare(initialTime)).toBe(expectedOrder);
  });

  test('opens Cycle route from a cycle result', async () => {
    await renderPlan();
    await fillPlan('Brixton', 'Vauxhall', { modes: ['cycle'] });

    await openJourney(/Cycle/);

    expect(await screen.findByRole('button', { name: 'Give feedback' })).toBeOnTheScreen();
    expect(navigationRef.getCurrentRoute().params).toMatchObject({ from: 'HUBBRX', to: 'HUBVXH' });
  });
});

describe('no result', () => {
  /** Replaces the first response, for a reason that depends on gaps in the timetable or the survey. */
  async function renderEmptyResult(explanation, options = {}) {
    const { postJson } = (await renderPlan()).services.api;
    const sendRequest = postJson.getMockImplementation();
    postJson.mockImplementationOnce(async (...request) => ({
      ...(await sendRequest(...request)),
      ...explanation,
      journeys: [],
    }));
    await fillPlan('Brixton', 'Stratford', options);
  }

  test('says that the origin and the destination are the same', async () => {
    await renderPlan();

    await fillPlan('Brixton', 'Brixton');

    expect(await screen.findByText("You're already there")).toBeOnTheScreen();
  });

  test('offers the modes that would give a journey', async () => {
    await renderPlan();
    await fillPlan('Brixton', 'Stratford', { modes: ['tram'] });

    await pressControl('Use all transport');

    expect((await listJourneyLabels())[0]).toMatch(/Victoria line/);
  });

  test('names a closure as the cause', async () => {
    await renderPlan({ scenario: { closedStationIds: ['910GRDNGSTN'] } });

    await fillPlan('Reading', 'Brixton');

    expect(await screen.findByText('Closures block this journey')).toBeOnTheScreen();
  });

  test('names a lift fault as the cause', async () => {
    await renderPlan({ scenario: { brokenLiftIds: ['910GMDNHEAD-Lift-1', '910GMDNHEAD-Lift-2'] } });

    await fillPlan('Maidenhead', 'Brixton', STEP_FREE);

    expect(await screen.findByText('A lift is out of service')).toBeOnTheScreen();
  });

  test('offers a larger gap or step when the limits exclude every platform', async () => {
    await renderPlan();
    await fillPlan('Epping', 'Brixton', {
      access: ['stepFreeVehicle'],
      maxGapMm: 10,
      maxStepMm: 10,
      avoidStaffRamp: true,
    });

    await pressControl('Allow a larger gap or step');

    expect((await listJourneyLabels())[0]).toMatch(/Central line/);
  });

  test('offers another date on Christmas Day', async () => {
    await renderPlan();
    await fillPlan('Brixton', 'Wembley Park', {
      when: { time: '2027-12-25T10:00:00Z', timeIs: 'depart' },
    });
    expect(await screen.findByText('No service on Christmas Day')).toBeOnTheScreen();

    await pressControl('Leave at 09:00 on Sun 26 Dec');

    expect(await getFirstDepartureTime()).toMatch(/^09:/);
  });

  test('offers to plan without the access options that exclude every route', async () => {
    await renderEmptyResult(
      { reason: 'access', suggestion: { options: DEFAULT_TRAVEL_OPTIONS } },
      STEP_FREE,
    );
    await screen.findByText('No journey with your access options');

    await pressControl('Plan without access options');

    await listJourneyLabels();
    expect(screen.queryByText('Customised')).toBeNull();
  });

  test('offers a time at which services run', async () => {
    const when = { time: '2026-06-10T09:00:00+01:00', timeIs: 'depart' };
    await renderEmptyResult({ reason: 'noService', suggestion: { when } });
    await screen.findByText('Nothing runs at this time');

    await pressControl('Leave at 09:00 on Wed 10 Jun');

    expect(await getFirstDepartureTime()).toMatch(/^09:0/);
  });

  test('offers another destination when no change gives a journey', async () => {
    await renderEmptyResult({ reason: 'noRoute' });
    await screen.findByText('No journey found');

    await pressControl('Change destination');

    expect(screen.getByRole('heading', { name: 'Where to?' })).toBeOnTheScreen();
  });
});

describe('notices', () => {
  test('says that times may differ on a bank holiday', async () => {
    await renderPlan();

    await fillPlan('Brixton', 'Stratford', {
      when: { time: '2027-08-30T10:00:00Z', timeIs: 'depart' },
    });

    expect(await screen.findByLabelText(/^Bank holiday.*times may differ/)).toBeOnTheScreen();
  });

  test('says when only some platforms of a station are avoided', async () => {
    await renderPlan({ scenario: { brokenLiftIds: ['910GRDNGSTN-Lift-1'] } });

    await fillPlan('Reading', 'Brixton', STEP_FREE);

    expect(await screen.findByText('We avoid the platforms that may need it.')).toBeOnTheScreen();
  });

  test('says when lift status is unavailable', async () => {
    await renderPlan({ scenario: { failingResources: ['liftOutages'] } });

    await fillPlan('Brixton', 'Stratford', STEP_FREE);

    expect(await screen.findByText('Lift status is unavailable.')).toBeOnTheScreen();
  });

  test("avoids today's lift outage in a journey next week", async () => {
    await renderPlan({ scenario: { brokenLiftIds: [GREEN_PARK_JUBILEE_LIFT] } });

    await fillPlan('Brixton', 'Wembley Park', {
      ...STEP_FREE,
      when: { time: '2026-06-16T10:00:00Z', timeIs: 'depart' },
    });

    expect((await listJourneyLabels())[0]).toContain('Adjusted for access');
  });
});

describe('failures', () => {
  /** Fails the request and its automatic retry. */
  function failNextPlan({ services }) {
    const error = new HttpError(503, 'unavailable', 'injected failure');
    services.api.postJson.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
  }

  test('plans the same form again after a server error', async () => {
    const app = await renderPlan();
    failNextPlan(app);
    await fillPlan('Brixton', 'Oxford Circus');

    await pressControl('Try again');

    expect((await listJourneyLabels())[0]).toMatch(/Victoria line/);
  });

  test('says "You\'re offline", then plans by itself on reconnection', async () => {
    const app = await renderPlan({ isOnline: false });
    await fillPlan('Brixton', 'Oxford Circus');
    expect(screen.getByText("You're offline")).toBeOnTheScreen();

    await app.setOnline(true);

    expect((await listJourneyLabels())[0]).toMatch(/Victoria line/);
  });

  test('gives the time of old results while a request is unanswered', async () => {
    const app = await renderPlan();
    await fillPlan('Brixton', 'Oxford Circus');
    await listJourneyLabels();
    app.services.api.postJson.mockReturnValue(new Promise(() => {}));

    await advanceMinutes(10);

    expect(screen.getByText('Last updated 09:41')).toBeOnTheScreen();
  });

  test('offers a retry beside results whose refresh failed', async () => {
    const app = await renderPlan();
    await fillPlan('Brixton', 'Oxford Circus');
    await listJourneyLabels();
    failNextPlan(app);
    await advanceMinutes(1);

    await pressControl(/^Last updated.*Try again$/);

    await waitFor(() => expect(screen.queryByText(/^Last updated/)).not.toBeOnTheScreen());
  });

  test('keeps the results, with their time, when the connection drops', async () => {
    const app = await renderPlan();
    await fillPlan('Brixton', 'Oxford Circus');
    const labels = await listJourneyLabels();

    await app.setOnline(false);
    await advanceMinutes(30);

    expect(screen.getByText(/^Last updated 09:4\d$/)).toBeOnTheScreen();
    expect(await listJourneyLabels()).toEqual(labels);
  });
});
