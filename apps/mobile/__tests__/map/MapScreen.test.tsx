import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { FakeLocationService } from '../../../../test/fakes/FakeLocationService';
import { pressControl } from '../../../../test/support/controls';
import { findMapElement, tapStation } from '../../../../test/support/mapGestures';
import { renderApp } from '../../../../test/support/renderApp';
import { createRequestFault } from '../../../../test/support/requestFaults';
import { getTestNetwork } from '../../../../test/support/transitServer';
import { navigationRef } from '../../src/navigation/navigationRef';
import { setTextScale } from '../../src/stores/appearanceStore';
import { addFavourite } from '../../src/stores/favouritesStore';
import { usePlannerFormStore } from '../../src/stores/plannerFormStore';
import { setStepFreeMode } from '../../src/stores/stepFreeModeStore';

const GREEN_PARK_ID = '940GZZLUGPK';
const COVENT_GARDEN_ID = '940GZZLUCGN';
const LOCATE_LABEL = "Show what's near me";
// A line without a prediction would add its scheduled departures.
const GREEN_PARK_ARRIVALS = [
  { stopId: GREEN_PARK_ID, lineId: 'victoria', destination: 'Brixton', secondsAway: 235 },
  { stopId: GREEN_PARK_ID, lineId: 'jubilee', destination: 'Stanmore', secondsAway: 300 },
  { stopId: GREEN_PARK_ID, lineId: 'piccadilly', destination: 'Uxbridge', secondsAway: 400 },
];
const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

function renderAppWithLocation(locationOptions, scenario = {}) {
  return renderApp({ scenario, services: { location: new FakeLocationService(locationOptions) } });
}

async function expectRoute(route) {
  await waitFor(() => expect(navigationRef.getCurrentRoute()).toMatchObject(route));
}

test('the search bar opens Search', async () => {
  await renderApp();

  await pressControl('Search for a station, bus stop or place');

  await expectRoute({ name: 'Search', params: { purpose: 'map' } });
});

describe('step-free mode', () => {
  test('is remembered after a restart', async () => {
    const app = await renderApp();
    fireEvent.press(screen.getByRole('switch', { name: 'Step-free' }));

    await app.restartApp();

    expect(screen.getByRole('switch', { name: 'Step-free' })).toBeChecked();
  });

  test('warns of a lift fault on its station', async () => {
    const brokenLiftIds = getTestNetwork()
      .stations.findStation(GREEN_PARK_ID)
      .lifts.map(({ id }) => id);
    setStepFreeMode(true);

    await renderApp({ scenario: { brokenLiftIds } });

    await waitFor(() =>
      expect(findMapElement(`map-badge-${GREEN_PARK_ID}-liftFault`)).toBeDefined(),
    );
  });

  test('at 200% text, a chip opens the legend', async () => {
    setStepFreeMode(true);
    setTextScale(2);
    await renderApp();

    await pressControl('Show the map key');

    expect(screen.getByText('Some platforms')).toBeOnTheScreen();
  });

  test('says when lift status is unavailable', async () => {
    setStepFreeMode(true);

    await renderApp({ scenario: { failingResources: ['liftOutages'] } });

    expect(await screen.findByText('Lift status not available')).toBeOnTheScreen();
  });
});

describe('the station preview', () => {
  test.each([
    [844, 3],
    [667, 2],
  ])('in a window %d pt high, lists %d departures', async (height, expectedCount) => {
    Dimensions.set({ window: { width: 375, height, scale: 2, fontScale: 1 } });
    await renderApp({ scenario: { arrivals: GREEN_PARK_ARRIVALS } });

    await tapStation(GREEN_PARK_ID);

    expect(await screen.findAllByLabelText(/ line to /)).toHaveLength(expectedCount);
  });

  test('shows the next departures', async () => {
    await renderApp({ scenario: { arrivals: GREEN_PARK_ARRIVALS } });

    await tapStation(GREEN_PARK_ID);

    expect(await screen.findByLabelText('Victoria line to Brixton, 3 minutes')).toBeOnTheScreen();
  });

  test('loads the departures again after a failure', async () => {
    const fault = createRequestFault({ isActive: true, pathPattern: /arrivals$/ });
    await renderApp({ scenario: { arrivals: GREEN_PARK_ARRIVALS }, wrapApi: fault.wrapApi });
    await tapStation(GREEN_PARK_ID);
    await screen.findByText("Couldn't load departures");
    fault.isActive = false;

    await pressControl(/Try again$/);

    expect(await screen.findByText('Brixton')).toBeOnTheScreen();
  });

  test('plans a journey to the station', async () => {
    await renderApp();
    await tapStation(GREEN_PARK_ID);

    await pressControl('Plan to here');

    await expectRoute({ name: 'Plan' });
    expect(usePlannerFormStore.getState().to).toMatchObject({ id: GREEN_PARK_ID });
  });

  test('expands to the Station screen', async () => {
    await renderApp();
    await tapStation(GREEN_PARK_ID);

    await pressControl('Station details');

    await expectRoute({ name: 'Station', params: { stationId: GREEN_PARK_ID } });
  });

  test('says that a closed station is closed', async () => {
    await renderApp({ scenario: { closedStationIds: [COVENT_GARDEN_ID] } });

    await tapStation(COVENT_GARDEN_ID);

    expect(await screen.findByText('Station closed.')).toBeOnTheScreen();
  });

  test('gives the closure as the only reason for no departures', async () => {
    const app = await renderApp({ scenario: { closedStationIds: [COVENT_GARDEN_ID] } });
    await tapStation(COVENT_GARDEN_ID);
    await screen.findByText('Station closed.');

    await app.setOnline(false);

    expect(screen.queryByText(/^No departure/)).toBeNull();
  });
});

describe('status', () => {
  test('the chip with the count of disrupted lines opens Status', async () => {
    await renderApp({
      scenario: {
        lineStatuses: [
          { lineId: 'central', severity: 6 },
          { lineId: 'piccadilly', severity: 9 },
        ],
      },
    });

    await pressControl('2 lines disrupted');

    await expectRoute({ name: 'Status' });
  });

  test('at 200% text, the chip is shortened but spoken in full', async () => {
    setTextScale(2);

    await renderApp({ scenario: { lineStatuses: [{ lineId: 'central', severity: 6 }] } });

    expect(await screen.findByRole('button', { name: '1 line disrupted' })).toHaveTextContent(
      /1 line$/,
    );
  });

  test('the chip does not read as good when the feed fails', async () => {
    await renderApp({ scenario: { failingResources: ['lineStatuses'] } });

    expect(await screen.findByRole('button', { name: 'Status unavailable' })).toBeOnTheScreen();
  });

  test('a closed station has a badge', async () => {
    await renderApp({ scenario: { closedStationIds: [COVENT_GARDEN_ID] } });

    await waitFor(() =>
      expect(findMapElement(`map-badge-${COVENT_GARDEN_ID}-closed`)).toBeDefined(),
    );
  });

  test('a section that the feed closes is drawn as closed', async () => {
    await renderApp({
      scenario: {
        lineStatuses: [{ lineId: 'district', severity: 5, section: ['940GZZLUTNG', 'HUBRMD'] }],
      },
    });

    await waitFor(() => expect(findMapElement('map-closed-district')).toBeDefined());
  });

  test('offline, the last status stays under a banner with its time', async () => {
    const app = await renderApp({
      scenario: { lineStatuses: [{ lineId: 'central', severity: 6 }] },
    });
    await screen.findByText('1 line disrupted');

    await app.setOnline(false);

    expect(screen.getByLabelText(/^You're offline. Last updated \d\d:\d\d/)).toBeOnTheScreen();
    expect(findMapElement('map-badge-central-severe')).toBeDefined();
  });

  test('a first start offline recovers on reconnection', async () => {
    const app = await renderApp({
      isOnline: false,
      scenario: { lineStatuses: [{ lineId: 'central', severity: 6 }] },
    });
    await screen.findByText("You're offline.");

    await app.setOnline(true);

    expect(await screen.findByText('1 line disrupted')).toBeOnTheScreen();
    expect(screen.queryByText("You're offline.")).toBeNull();
  });
});

describe('location', () => {
  test('is not requested before first use', async () => {
    const app = await renderApp();

    await screen.findByRole('button', { name: LOCATE_LABEL });

    expect(app.services.location.promptCount).toBe(0);
  });

  test('the locate button lists nearby stops with their departures', async () => {
    await renderAppWithLocation(
      { coordinates: { lat: 51.5069, lon: -0.1425 } },
      { arrivals: GREEN_PARK_ARRIVALS },
    );

    await pressControl(LOCATE_LABEL);

    expect(
      await screen.findByLabelText(/^Green Park\. \d+ min walk.*to Brixton, 3 minutes/),
    ).toBeOnTheScreen();
  });

  test('in step-free mode, a nearby station with steps says so', async () => {
    setStepFreeMode(true);
    await renderApp();

    await pressControl(LOCATE_LABEL);

    expect(await screen.findByLabelText(/^Leicester Square. Not step-free/)).toBeOnTheScreen();
  });

  test('a refusal is explained and hides the locate button', async () => {
    await renderAppWithLocation({ answer: 'denied' });

    await pressControl(LOCATE_LABEL);

    expect(await screen.findByText(/^Location is off for Alight/)).toBeOnTheScreen();
    await waitFor(() =>
      expect(screen.queryByRole('button', { name: LOCATE_LABEL })).not.toBeOnTheScreen(),
    );
  });

  test.each([
    ['outside London', { lat: 53.48, lon: -2.24 }, /^You're outside London/],
    ['without a fix', null, /^We couldn't find your location/],
  ])('%s, the app says so', async (_description, coordinates, expectedMessage) => {
    await renderAppWithLocation({ coordinates });

    await pressControl(LOCATE_LABEL);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('favourites', () => {
  function addGreenPark() {
    addFavourite({ id: GREEN_PARK_ID, type: 'station', name: 'Green Park', description: 'Zone 1' });
  }

  test('the sheet explains them on first use', async () => {
    await renderApp();

    await pressControl(/^Departures/);

    expect(await screen.findByText('No favourites yet')).toBeOnTheScreen();
  });

  test('a row of departures opens its station', async () => {
    addGreenPark();
    await renderApp({ scenario: { arrivals: GREEN_PARK_ARRIVALS } });
    await pressControl(/^Departures/);

    await pressControl(/^Green Park. Zone 1. Victoria line to Brixton, 3 minutes/);

    await expectRoute({ name: 'Station', params: { stationId: GREEN_PARK_ID } });
  });

  test('the collapsed sheet polls only the stop that it shows', async () => {
    addGreenPark();
    addFavourite({
      id: COVENT_GARDEN_ID,
      type: 'station',
      name: 'Covent Garden',
      description: 'Zone 1',
    });

    const app = await renderApp({ scenario: { arrivals: GREEN_PARK_ARRIVALS } });

    await screen.findByLabelText(/^Departures.*to Brixton/);
    expect(app.requestPaths.filter((path) => path.endsWith('/arrivals'))).toEqual([
      `/serveTransit/stops/${GREEN_PARK_ID}/arrivals`,
    ]);
  });

  test('they stay listed offline', async () => {
    addGreenPark();
    await renderApp({ isOnline: false });

    await pressControl(/^Departures/);

    expect(await screen.findByLabelText(/^Green Park.*while you're offline/)).toBeOnTheScreen();
  });
});

describe('the station list', () => {
  async function filterStations(query) {
    await pressControl('Stations A to Z');
    fireEvent.changeText(await screen.findByLabelText('Filter stations by name'), query);
  }

  test('opens a station without the map', async () => {
    await renderApp();
    await filterStations('covent');

    await pressControl('Covent Garden, Piccadilly line, not step-free');

    await expectRoute({ name: 'Station', params: { stationId: COVENT_GARDEN_ID } });
  });

  test('omits the stations that step-free mode hides', async () => {
    setStepFreeMode(true);
    await renderApp();

    await filterStations('covent garden');

    expect(await screen.findByText('No step-free stations match')).toBeOnTheScreen();
  });
});
