import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { pressControl } from '../../../../test/support/controls';
import { refetchQuery } from '../../../../test/support/refetchQuery';
import { renderScreen } from '../../../../test/support/renderApp';

const GREEN_PARK = '940GZZLUGPK';
const JUBILEE_LIFT_FAULT = { brokenLiftIds: ['940GZZLUGPK-Lift-2'] };

async function openAccess(stationId, options = {}) {
  const app = await renderScreen('Station', { stationId }, options);
  await pressControl('Access', 'tab');
  return app;
}

test('names a broken lift and the line that it cuts off', async () => {
  await openAccess(GREEN_PARK, { scenario: JUBILEE_LIFT_FAULT });

  expect(
    await screen.findByLabelText(
      'Lift 2 is out of service. No step-free access to the Jubilee line.',
    ),
  ).toBeOnTheScreen();
  expect(screen.getAllByText('No step-free access now')).toHaveLength(2);
});

test('keeps every platform step-free while a twin lift works', async () => {
  await openAccess(GREEN_PARK, { scenario: { brokenLiftIds: ['940GZZLUGPK-Lift-5'] } });

  expect(await screen.findAllByText('Step-free from the street')).toHaveLength(6);
});

test('withdraws every platform under a notice of no step-free access', async () => {
  const notices = [{ stationId: GREEN_PARK, text: 'No staff today.', effect: 'noStepFreeAccess' }];
  await openAccess(GREEN_PARK, { scenario: { notices } });

  expect(await screen.findAllByText('No step-free access now')).toHaveLength(6);
});

test('says "No fault reported" with a time', async () => {
  await openAccess(GREEN_PARK, { now: '2027-01-12T09:41:00Z' });

  expect(await screen.findByLabelText('Lift 1, No fault reported')).toBeOnTheScreen();
  expect(screen.getByText('Updated 09:41')).toBeOnTheScreen();
});

test.each([
  [{}, 'Zone 1 · Step-free'],
  [JUBILEE_LIFT_FAULT, 'Zone 1'],
])('under the scenario %j, the subtitle reads "%s"', async (scenario, expectedSubtitle) => {
  await openAccess(GREEN_PARK, { scenario });
  await screen.findByLabelText('Lift 1, No fault reported');

  expect(screen.getByText(expectedSubtitle)).toBeOnTheScreen();
});

test('reports no lift as working when an outage names none', async () => {
  const liftOutages = [{ stationId: GREEN_PARK, stationName: 'Green Park', liftIds: [], text: '' }];
  const wrapApi = (api) => ({
    ...api,
    getJson: async (...parameters) => ({ ...(await api.getJson(...parameters)), liftOutages }),
  });
  await openAccess(GREEN_PARK, { wrapApi });
  await screen.findByText(/^Updated \d/);

  expect(screen.queryByText('No fault reported')).toBeNull();
});

test('reports no lift as working when the feed is old', async () => {
  await openAccess(GREEN_PARK, { scenario: { dataAgeSeconds: 600 } });

  expect(await screen.findByText('Lift status not available')).toBeOnTheScreen();
  expect(screen.queryByText('No fault reported')).toBeNull();
});

test("warns of a fault that is newer than the station's detail", async () => {
  const app = await openAccess(GREEN_PARK);
  await screen.findByLabelText('Lift 2, No fault reported');

  app.setScenario(JUBILEE_LIFT_FAULT);
  await refetchQuery(app, 'status');

  expect(await screen.findByText('A lift is out of service.')).toBeOnTheScreen();
  expect(screen.queryByText('No fault reported')).toBeNull();
});

test('reads "Not measured" for a missing gap and step', async () => {
  await openAccess('910GSURBITN', { isOnline: false });

  expect(screen.getByLabelText('Gap and step, Not measured')).toBeOnTheScreen();
});

test('opens the nearest step-free station from one that is not step-free', async () => {
  await openAccess('940GZZLUOXC');

  fireEvent.press(await screen.findByRole('button', { name: /^Bond Street/ }));

  expect(await screen.findByRole('heading', { name: 'Bond Street' })).toBeOnTheScreen();
});

test('shows a live busyness reading beside the typical day', async () => {
  await renderScreen(
    'Station',
    { stationId: GREEN_PARK },
    {
      scenario: { busyness: [{ stationId: GREEN_PARK, percentOfBaseline: 80 }] },
    },
  );
  await pressControl('Facilities', 'tab');

  expect(
    await screen.findByLabelText(
      /^Typical crowds today. Live at \d\d:\d\d: very busy. Busiest around/,
    ),
  ).toBeOnTheScreen();
});

test("draws a quiet day's bars inside the quiet band", async () => {
  await renderScreen('Station', { stationId: '910GACTNCTL' }, { now: '2027-01-12T17:30:00Z' });
  await pressControl('Facilities', 'tab');
  await screen.findByText(/^Usually quiet now/);

  const heights = screen
    .getAllByTestId('busyness-bar')
    .map(({ props }) => StyleSheet.flatten(props.style).height);

  const quietBand = StyleSheet.flatten(screen.getByTestId('quiet-band').props.style);
  expect(Math.max(...heights)).toBeLessThan(quietBand.height);
});

describe('a closed station', () => {
  function openClosedStation(text) {
    const notices = [{ stationId: GREEN_PARK, text, effect: 'closed' }];
    return openAccess(GREEN_PARK, { scenario: { notices } });
  }

  test.each([
    ['Green Park Station: Closed after a power failure.', 'Closed after a power failure.'],
    ['Trains are not stopping.', 'Station closed. Trains are not stopping.'],
  ])('states its closure once for the notice "%s"', async (text, expectedLabel) => {
    await openClosedStation(text);

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
  });

  test('has no current busyness', async () => {
    await openClosedStation('Trains are not stopping.');

    await pressControl('Facilities', 'tab');

    expect(await screen.findByText(/^Busiest around/)).toBeOnTheScreen();
  });
});

test('says that an unknown station cannot be found', async () => {
  await renderScreen('Station', { stationId: 'NOWHERE' });

  expect(await screen.findByText("We can't find that station")).toBeOnTheScreen();
});

describe('after a cold start with no network', () => {
  test('shows facilities and platform access', async () => {
    await openAccess(GREEN_PARK, { isOnline: false });

    expect(screen.getByLabelText('Wi-Fi, Available')).toBeOnTheScreen();
    expect(screen.getAllByLabelText('Gap, 85 mm')).toHaveLength(6);
    expect(screen.getByText('Victoria to Jubilee')).toBeOnTheScreen();
  });

  test('still warns of the last known lift fault', async () => {
    const app = await openAccess(GREEN_PARK, { scenario: JUBILEE_LIFT_FAULT });
    await waitFor(() => expect(app.services.queryClient.getQueryData(['status'])).toBeDefined());
    await app.setOnline(false);
    await app.restartApp();

    await app.openScreen('Station', { stationId: GREEN_PARK });

    expect(await screen.findByText('A lift is out of service.')).toBeOnTheScreen();
  });

  test('loads lift status on reconnection', async () => {
    const app = await openAccess(GREEN_PARK, { isOnline: false });

    await app.setOnline(true);

    expect(await screen.findByLabelText('Lift 1, No fault reported')).toBeOnTheScreen();
  });
});

describe('the favourite button', () => {
  async function addGreenPark() {
    const app = await renderScreen('Station', { stationId: GREEN_PARK }, { isOnline: false });
    fireEvent.press(screen.getByRole('button', { name: 'Add to favourites' }));
    return app;
  }

  test('keeps a favourite across a restart', async () => {
    const app = await addGreenPark();

    await app.restartApp();
    await app.openScreen('Station', { stationId: GREEN_PARK });

    expect(screen.getByRole('button', { name: 'Remove from favourites' })).toBeOnTheScreen();
  });

  test('removes a favourite', async () => {
    await addGreenPark();

    fireEvent.press(screen.getByRole('button', { name: 'Remove from favourites' }));

    expect(screen.getByRole('button', { name: 'Add to favourites' })).toBeOnTheScreen();
  });
});
