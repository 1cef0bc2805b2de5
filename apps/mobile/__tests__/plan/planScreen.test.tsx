import { DEFAULT_TRAVEL_OPTIONS, HttpError } from '@alight/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';

import { pressControl } from '../../../../test/support/controls';
import {
  chooseStation,
  fillPlan,
  GREEN_PARK_JUBILEE_LIFT,
  listJourneyLabels,
  openJourney,
  STEP_FREE,
} from '../../../../test/support/planDriver';
import { renderApp } from '../../../../test/support/renderApp';
import { navigationRef } from '../../src/navigation/navigationRef';
import { setStepFreeMode, useStepFreeModeStore } from '../../src/stores/stepFreeModeStore';
import { setDefaultOptions } from '../../src/stores/travelDefaultsStore';
import { advanceMinutes, renderPlan } from './renderPlan';

async function getLastRequest(app) {
  await listJourneyLabels();
  return app.services.api.postJson.mock.lastCall[1];
}

async function pickInstant(mode, isoTime) {
  const picker = screen
    .UNSAFE_getAllByType(DateTimePicker)
    .find(({ props }) => props.mode === mode);
  expect(picker.props.timeZoneName).toBe('Europe/London');
  await act(async () => picker.props.onValueChange({}, new Date(isoTime)));
}

async function getFirstDepartureTime() {
  const [label] = await listJourneyLabels();
  return /leave about (\d\d:\d\d)/.exec(label)[1];
}

describe('the form', () => {
  test('swaps the origin and the destination', async () => {
    const app = await renderPlan();
    await fillPlan('Brixton', 'Stratford');

    await pressControl('Swap from and to');

    expect(await getLastRequest(app)).toMatchObject({ from: 'HUBSRA', to: 'HUBBRX' });
  });

  test("sends and shows a chosen time as London's, whatever the phone's zone", async () => {
    const app = await renderPlan();
    await fillPlan('Brixton', 'Stratford');
    await pressControl('Leave now');

    await pickInstant('date', '2026-06-10T07:00:00-04:00');
    await pickInstant('time', '2000-01-01T04:00:00-05:00');
    await pressControl('Done');

    expect(screen.getByText('Leave 09:00 · Tomorrow')).toBeOnTheScreen();
    expect(await getLastRequest(app)).toMatchObject({
      time: '2026-06-10T09:00:00+01:00',
      timeIs: 'depart',
    });
    expect(await getFirstDepartureTime()).toMatch(/^09:0/);
  });

  test('plans to arrive by a chosen time', async () => {
    await renderPlan();
    await fillPlan('Brixton', 'Stratford');
    await pressControl('Leave now');

    await pressControl('Arrive by', 'radio');
    await pickInstant('time', '2000-01-01T12:00:00Z');
    await pressControl('Done');

    expect((await listJourneyLabels())[0]).toMatch(/arrive about (11:5\d|12:00)/);
  });

  test('fills the form from a plan link at a cold start', async () => {
    getLinkingURL.mockReturnValue(
      'alight://plan?from=HUBBRX&to=51.50761,-0.09935&toName=Tate+Modern',
    );

    await renderApp();

    await listJourneyLabels();
    expect(screen.getByRole('button', { name: 'From Brixton' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'To Tate Modern' })).toBeOnTheScreen();
  });

  test('explains a link to an unknown location', async () => {
    const app = await renderPlan();

    await app.openScreen('PlanLink', { from: 'HUBBRX', to: 'no-such-id' });

    expect(await screen.findByText(/We don't recognise one of these places/)).toBeOnTheScreen();
  });

  test('rejects a link with a repeated parameter', async () => {
    const app = await renderPlan();

    await app.openScreen('PlanLink', { to: ['HUBBRX', 'HUBSRA'] });

    expect(await screen.findByText(/That journey link isn't valid/)).toBeOnTheScreen();
  });
});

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

  test('says that the origin and the destination are the same', async () => {
    await renderPlan();

    await fillPlan('Brixton', 'Brixton');

    expect(await screen.findByText("You're already there")).toBeOnTheScreen();
  });

  test('offers the modes that would give a journey', async () => {
    await renderPlan();
    await fillPlan('Brixton', 'Stratford', { modes: ['tram'] });

    await pressControl('Include more modes');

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

  test('says that times may differ on a bank holiday', async () => {
    await renderPlan();

    await fillPlan('Brixton', 'Stratford', {
      when: { time: '2027-08-30T10:00:00Z', timeIs: 'depart' },
    });

    expect(await screen.findByLabelText(/^Bank holiday.*times may differ/)).toBeOnTheScreen();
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
  test('plans the same form again after a server error', async () => {
    const app = await renderPlan();
    const error = new HttpError(503, 'unavailable', 'injected failure');
    app.services.api.postJson.mockRejectedValueOnce(error).mockRejectedValueOnce(error);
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

describe('travel options', () => {
  async function enterLimits(gapText, stepText) {
    await pressControl(/^Largest gap and step/);
    fireEvent.changeText(screen.getByLabelText('Largest gap (mm)'), gapText);
    fireEvent.changeText(screen.getByLabelText('Largest step (mm)'), stepText);
    await pressControl('Save limits');
  }

  test('sends the personal limits, the ramp choice and the walking pace', async () => {
    const app = await renderPlan();
    await fillPlan('Westminster', 'Stratford');
    await pressControl('Options');

    await enterLimits(' 120 mm', '60');
    await pressControl('No staff ramp', 'switch');
    await pressControl('Slow', 'radio');
    await pressControl('Show journeys');

    expect(await getLastRequest(app)).toMatchObject({
      maxGapMm: 120,
      maxStepMm: 60,
      avoidStaffRamp: true,
      walkingPace: 'slow',
      isCustom: true,
    });
  });

  test('names the fault in each invalid limit', async () => {
    await renderPlan();
    await pressControl('Options');

    await enterLimits('8.5', '900');

    expect(screen.getByText('Enter a whole number of millimetres.')).toBeOnTheScreen();
    expect(screen.getByText('Enter 500 mm or less.')).toBeOnTheScreen();
  });

  test('uses options saved as defaults after a restart, without "Customised"', async () => {
    const app = await renderPlan();
    await pressControl('Options');
    await pressControl('Avoid stairs', 'switch');
    await pressControl(/^Save as my defaults/);

    await app.restartApp();
    await app.openTab('Plan');
    await chooseStation('Where from?', 'Brixton');
    await chooseStation('Where to?', 'Stratford');

    expect(await getLastRequest(app)).toMatchObject({ access: ['noStairs'], isCustom: false });
    expect(screen.queryByText('Customised')).toBeNull();
  });

  test('applies a change made on the defaults screen', async () => {
    const app = await renderPlan();
    await fillPlan('Brixton', 'Stratford');
    await app.openScreen('DefaultTravelOptions');

    await pressControl('Step-free to vehicle', 'switch');
    await pressControl('Back');

    expect(await getLastRequest(app)).toMatchObject({ access: ['stepFreeVehicle'] });
  });

  test("resets to the user's own defaults", async () => {
    setDefaultOptions({ ...DEFAULT_TRAVEL_OPTIONS, access: ['noStairs'] });
    await renderPlan();
    await pressControl('Options');
    await pressControl('Avoid stairs', 'switch');

    await pressControl('Reset');

    expect(screen.getByRole('switch', { name: 'Avoid stairs' })).toBeChecked();
  });

  test('plans step-free from "Plan to here" while the map is in step-free mode', async () => {
    setStepFreeMode(true);
    const app = await renderPlan();
    await chooseStation('Where from?', 'Brixton');
    await app.openScreen('Station', { stationId: 'HUBWSM' });

    await pressControl('Plan to here');

    for (const label of await listJourneyLabels()) expect(label).toContain('Step-free');
    expect(screen.getByText('Step-free mode is on.')).toBeOnTheScreen();
  });

  test("turns the map's step-free mode off with the switch that it forces", async () => {
    setStepFreeMode(true);
    await renderPlan();
    await pressControl('Options');

    await pressControl('Step-free to platform', 'switch');

    expect(useStepFreeModeStore.getState().isStepFreeMode).toBe(false);
  });
});
