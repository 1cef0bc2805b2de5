import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakePushService } from '../../../../dev/mobile/FakePushService';
import { advanceClock, installPollingClock } from '../../../../test/support/pollingClock';
import { refetchQuery } from '../../../../test/support/refetchQuery';
import { renderApp, renderScreen } from '../../../../test/support/renderApp';

const stopId = '490000002A';
const BUS = { stopId, lineId: 'e3', destination: 'Greenford', secondsAway: 600 };
const SET_BUTTON = { name: 'Set alert for Bus E3 to Greenford' };
const CANCEL_BUTTON = { name: 'Cancel alert for Bus E3 to Greenford' };
const EXPECTED_BODY = 'Expected at Acton Town Station at 09:50.';

let push;

beforeEach(() => {
  installPollingClock();
  push = new FakePushService();
});

/** The server's clock is years from the phone's, so every test covers the clock offset. */
async function openStop(arrivals = [BUS]) {
  const app = await renderScreen(
    'BusStop',
    { stopId },
    {
      now: '2021-01-12T09:40:00Z',
      scenario: { arrivals },
      services: { push },
    },
  );
  await screen.findByText('Acton Town Station');
  await screen.findByRole('button', SET_BUTTON);
  return app;
}

async function setAlert(arrivals = [BUS]) {
  const app = await openStop(arrivals);
  fireEvent.press(screen.getByRole('button', SET_BUTTON));
  await screen.findByRole('button', CANCEL_BUTTON);
  return app;
}

function listDelaysMin() {
  return push
    .listScheduledAlerts()
    .map(({ fireAtMs }) => Math.round((fireAtMs - Date.now()) / 60_000));
}

test('does not ask for permission before the first use', async () => {
  await openStop();

  expect(push.calls).toEqual([]);
});

test('schedules the alert three minutes before the arrival', async () => {
  await setAlert();

  expect(listDelaysMin()).toEqual([7]);
});

test('states the expected time', async () => {
  await setAlert();

  expect(push.listScheduledAlerts()).toMatchObject([
    { title: 'Bus E3 to Greenford', body: EXPECTED_BODY },
  ]);
});

test("selects the route's next bus when the first is too close", async () => {
  await setAlert([{ ...BUS, secondsAway: 90 }, BUS]);

  expect(
    await screen.findByText("We'll alert you 3 min before the E3 arrives at 09:50."),
  ).toBeOnTheScreen();
});

test('schedules nothing when every bus is too close', async () => {
  await openStop([{ ...BUS, secondsAway: 90 }]);

  fireEvent.press(screen.getByRole('button', SET_BUTTON));

  expect(await screen.findByText("That's too soon for an alert 3 min before.")).toBeOnTheScreen();
  expect(push.calls).toEqual([]);
});

test('explains a refused permission', async () => {
  push.permission = 'denied';
  await openStop();

  fireEvent.press(screen.getByRole('button', SET_BUTTON));

  expect(await screen.findByText('Notifications are off')).toBeOnTheScreen();
  expect(push.listScheduledAlerts()).toEqual([]);
});

test('leaves the bell off when scheduling fails', async () => {
  jest.spyOn(push, 'schedule').mockRejectedValue(new Error('notification limit exceeded'));
  await openStop();

  fireEvent.press(screen.getByRole('button', SET_BUTTON));

  expect(await screen.findByText("Couldn't change the alert. Please try again.")).toBeOnTheScreen();
  expect(screen.queryByRole('button', CANCEL_BUTTON)).toBeNull();
});

test('follows a delay while another screen is open', async () => {
  const app = await setAlert();
  await app.openScreen('ArrivalAlerts');

  app.setScenario({ arrivals: [{ ...BUS, secondsAway: 840 }] });
  await advanceClock(30_000);

  await waitFor(() => expect(listDelaysMin()).toEqual([11]));
});

describe.each([
  ['next', { ...BUS, secondsAway: 960 }],
  ['previous', { ...BUS, secondsAway: 480 }],
])('when its bus leaves the feed', (busName, otherBus) => {
  async function replaceArrivals(arrivals) {
    const app = await setAlert();
    for (const polledArrivals of [[BUS, otherBus], arrivals]) {
      app.setScenario({ arrivals: polledArrivals });
      await refetchQuery(app, 'arrivals');
    }
  }

  test(`does not move to the ${busName} bus`, async () => {
    await replaceArrivals([otherBus]);

    expect(push.listScheduledAlerts()).toMatchObject([{ body: EXPECTED_BODY }]);
  });

  test(`does not report the cancellation of the ${busName} bus`, async () => {
    await replaceArrivals([{ ...otherBus, isCancelled: true }]);

    expect(push.listScheduledAlerts()).toMatchObject([{ body: EXPECTED_BODY }]);
  });
});

test('reports a cancellation at once', async () => {
  const app = await setAlert();

  app.setScenario({ arrivals: [{ ...BUS, isCancelled: true }] });
  await advanceClock(30_000);

  await waitFor(() =>
    expect(push.listScheduledAlerts()).toMatchObject([
      { body: 'The 09:50 from Acton Town Station is cancelled.' },
    ]),
  );
});

test('does not schedule an alert again once it has fired', async () => {
  await setAlert([{ ...BUS, secondsAway: 240 }]);
  push.calls.length = 0;

  await advanceClock(90_000);

  expect(await screen.findByRole('button', SET_BUTTON)).toBeOnTheScreen();
  expect(push.calls).toEqual([]);
});

test('cancels from the bell', async () => {
  await setAlert();

  fireEvent.press(screen.getByRole('button', CANCEL_BUTTON));

  await screen.findByRole('button', SET_BUTTON);
  expect(push.listScheduledAlerts()).toEqual([]);
});

test('cancels from the alerts screen after a restart', async () => {
  const app = await setAlert();
  await app.restartApp();
  await app.openScreen('ArrivalAlerts');

  fireEvent.press(screen.getByRole('button', CANCEL_BUTTON));

  await screen.findByText('No alerts set');
  expect(push.listScheduledAlerts()).toEqual([]);
});

test('moves a pending alert to a newly chosen number of minutes', async () => {
  const app = await setAlert();
  await app.openScreen('ArrivalAlerts');

  fireEvent.press(screen.getByRole('radio', { name: '5 minutes before' }));

  await screen.findByText(/Station · 5 min before/);
  expect(listDelaysMin()).toEqual([5]);
});

test('opens its stop when tapped', async () => {
  const app = await setAlert();
  await app.openScreen('ArrivalAlerts');

  await act(async () => push.tapAlert(push.listScheduledAlerts()[0]));

  expect(await screen.findByRole('heading', { name: 'Acton Town Station' })).toBeOnTheScreen();
});

test('opens its station when the tap starts the app', async () => {
  push.tapAlert({ path: 'station/940GZZLUGPK' });

  await renderApp({ services: { push } });

  expect(await screen.findByRole('heading', { name: 'Green Park' })).toBeOnTheScreen();
});
