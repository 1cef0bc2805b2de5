import { DEFAULT_TRAVEL_OPTIONS } from '@alight/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { pressControl } from '../../../../test/support/controls';
import { chooseStation, fillPlan, listJourneyLabels } from '../../../../test/support/planDriver';
import { setStepFreeMode, useStepFreeModeStore } from '../../src/stores/stepFreeModeStore';
import { setDefaultOptions } from '../../src/stores/travelDefaultsStore';
import { getFirstDepartureTime, renderPlan } from './renderPlan';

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
    await renderPlan({
      launchUrl: 'alight://plan?from=HUBBRX&to=51.50761,-0.09935&toName=Tate+Modern',
    });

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

describe('travel options', () => {
  async function enterLimits(gapText, stepText) {
    await pressControl(/^Largest gap and step/);
    fireEvent.changeText(screen.getByLabelText('Largest gap (mm)'), gapText);
    fireEvent.changeText(screen.getByLabelText('Largest step (mm)'), stepText);
    await pressControl('Save limits');
  }

  test('says that the limits ignore ramps with "No staff ramp"', async () => {
    await renderPlan();
    await pressControl('Options');
    await pressControl(/^No staff ramp/, 'switch');

    await pressControl(/^Largest gap and step/);

    expect(screen.getByText(/even if there is a ramp/)).toBeOnTheScreen();
  });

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
