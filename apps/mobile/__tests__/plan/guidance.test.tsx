import { formatLondonIso, getEpochMs, MS_PER_MINUTE } from '@alight/core';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState, ScrollView } from 'react-native';

import { FakePushService } from '../../../../dev/mobile/FakePushService';
import { pressControl } from '../../../../test/support/controls';
import { GREEN_PARK_JUBILEE_LIFT } from '../../../../test/support/planDriver';
import { useGuidanceStore } from '../../src/stores/guidanceStore';
import { advanceMinutes, openGreenParkJourney } from './renderPlan';

async function startGuidance(options = {}) {
  const app = await openGreenParkJourney(options);
  await pressControl('Start');
  return {
    app,
    push: app.services.push,
    rides: useGuidanceStore.getState().guidance.planned.journey.legs,
  };
}

function getStepHeading(name) {
  return screen.getByRole('heading', { name });
}

function advanceClockTo(isoTime, extraMinuteCount) {
  return advanceMinutes((getEpochMs(isoTime) - Date.now()) / MS_PER_MINUTE + extraMinuteCount);
}

test('shows the current step and the next', async () => {
  await startGuidance();

  expect(getStepHeading(/^Take the Victoria line towards/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Then: Get off at Green Park')).toBeOnTheScreen();
});

test('starts at the first step of a journey that was left open past its arrival', async () => {
  await openGreenParkJourney();
  await advanceMinutes(90);

  await pressControl('Start');

  expect(getStepHeading(/^Take the Victoria line/)).toBeOnTheScreen();
});

test('scrolls to the top of a new step', async () => {
  await startGuidance();
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();

  await pressControl("I'm on board");

  expect(scrollTo).toHaveBeenCalledWith({ y: 0, animated: false });
});

test('advances by the clock with no signal', async () => {
  const { app, rides } = await startGuidance();
  await app.setOnline(false);

  await advanceClockTo(rides[0].stops[3].at, 0.1);

  expect(getStepHeading('Get off at Green Park')).toBeOnTheScreen();
  expect(screen.getByText(/^2 stops to go/)).toBeOnTheScreen();
});

test('stays on a step that the user went back to', async () => {
  const { rides } = await startGuidance();
  await advanceClockTo(rides[0].departAt, 1);

  await pressControl('Previous');
  await advanceMinutes(20);

  expect(getStepHeading(/^Take the Victoria line/)).toBeOnTheScreen();
});

test('resumes on the same step after an offline restart', async () => {
  const { app } = await startGuidance();
  await pressControl("I'm on board");
  await pressControl('Next');
  await app.setOnline(false);

  await app.restartApp();
  await app.openTab('Plan');
  await pressControl(/^On your way to Wembley Park/);

  expect(getStepHeading('Change at Green Park')).toBeOnTheScreen();
});

test('schedules an alert shortly before the end of each ride', async () => {
  const { push, rides } = await startGuidance();

  await waitFor(() => expect(push.listScheduledAlerts()).toHaveLength(2));

  expect(push.listScheduledAlerts()[0]).toMatchObject({
    title: 'Get off soon',
    body: expect.stringMatching(/^Green Park is your stop/),
    fireAtMs: getEpochMs(rides[0].arriveAt) - 2 * MS_PER_MINUTE,
  });
});

test('delays the alerts when the user boards late', async () => {
  const { push, rides } = await startGuidance();
  await advanceClockTo(rides[0].departAt, 5);
  await pressControl('Previous');

  await pressControl("I'm on board");

  await waitFor(() => expect(push.listScheduledAlerts()).toHaveLength(2));
  const minutesAfterPlannedArrival =
    (push.listScheduledAlerts()[0].fireAtMs - getEpochMs(rides[0].arriveAt)) / MS_PER_MINUTE;
  expect(minutesAfterPlannedArrival).toBeCloseTo(3, 0);
});

test('cancels the alerts when the journey is ended', async () => {
  const { push } = await startGuidance();
  await waitFor(() => expect(push.listScheduledAlerts()).toHaveLength(2));

  await pressControl('End journey');

  await waitFor(() => expect(push.listScheduledAlerts()).toEqual([]));
});

test('opens from a tapped alert', async () => {
  const { app, push } = await startGuidance();
  await waitFor(() => expect(push.listScheduledAlerts()).toHaveLength(2));
  await app.restartApp();

  await act(async () => push.tapAlert(push.listScheduledAlerts()[0]));

  expect(await screen.findByText('To Wembley Park')).toBeOnTheScreen();
});

test('explains refused notifications and still guides', async () => {
  await startGuidance({ services: { push: new FakePushService('denied') } });

  expect(await screen.findByLabelText(/^Notifications are off/)).toBeOnTheScreen();
  expect(getStepHeading(/^Take the Victoria line/)).toBeOnTheScreen();
});

test('schedules the alerts on return from allowing notifications', async () => {
  const { push } = await startGuidance({ services: { push: new FakePushService('denied') } });
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  await pressControl(/^Notifications are off.*Open settings$/);
  const [, notifyAppState] = addEventListener.mock.lastCall;

  push.permission = 'granted';
  await act(async () => notifyAppState('active'));

  await waitFor(() => expect(push.listScheduledAlerts()).toHaveLength(2));
});

test('opens the lift fallback offline from the step that needs the lift', async () => {
  const { app } = await startGuidance();
  await app.setOnline(false);
  await pressControl("I'm on board");
  await pressControl('Next');

  await pressControl('If a lift is out at Green Park');
  await pressControl('Lift 2', 'radio');

  expect(screen.getByText('Take this step-free route from the platform.')).toBeOnTheScreen();
});

test('leads from the failure of a lift ahead to its fallback', async () => {
  const { app } = await startGuidance();
  await pressControl("I'm on board");

  app.setScenario({ brokenLiftIds: [GREEN_PARK_JUBILEE_LIFT] });
  await advanceMinutes(1);

  await pressControl(/^Lift out at Green Park\..*See what to do$/);

  expect(screen.getByRole('heading', { name: 'A lift is out' })).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: 'Without Lift 2' })).toBeOnTheScreen();
});

test('states a reported lift outage as a fact, at its station only', async () => {
  const { app } = await startGuidance();

  app.setScenario({ brokenLiftIds: [GREEN_PARK_JUBILEE_LIFT] });
  await advanceMinutes(1);

  expect(await screen.findByText('A lift is out at Green Park')).toBeOnTheScreen();
  expect(screen.queryByText('If a lift is out at Green Park')).toBeNull();
  expect(screen.getByText('If a lift is out at Wembley Park')).toBeOnTheScreen();
});

test('keeps a lift fallback available after the clock has passed its step', async () => {
  const { rides } = await startGuidance();

  await advanceClockTo(rides[1].arriveAt, 15);

  expect(screen.getByRole('button', { name: 'If a lift is out at Green Park' })).toBeOnTheScreen();
});

test('warns a late traveller of a closure that starts after the planned ride', async () => {
  const { app, rides } = await startGuidance();
  await pressControl("I'm on board");
  await pressControl('Previous');
  const startsAt = formatLondonIso(getEpochMs(rides[1].arriveAt) + 10 * MS_PER_MINUTE);

  app.setScenario({ lineStatuses: [{ lineId: 'jubilee', severity: 2, startsAt }] });
  await advanceMinutes(30);

  expect(await screen.findByText('Jubilee line: Closed.')).toBeOnTheScreen();
});

test('reports the failure of a lift ahead on the Plan tab', async () => {
  const { app } = await startGuidance();

  app.setScenario({ brokenLiftIds: [GREEN_PARK_JUBILEE_LIFT] });
  await app.restartApp();
  await advanceMinutes(1);

  expect(
    await screen.findByLabelText('On your way to Wembley Park, Lift out at Green Park.'),
  ).toBeOnTheScreen();
});

test('says that a replacement journey starts at the origin', async () => {
  const { app } = await startGuidance();
  await pressControl('Map and all steps');

  app.setScenario({ brokenLiftIds: [GREEN_PARK_JUBILEE_LIFT] });
  await advanceMinutes(1);

  expect(await screen.findByText('If you are still at Brixton')).toBeOnTheScreen();
});
