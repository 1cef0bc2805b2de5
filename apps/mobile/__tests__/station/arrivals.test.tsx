import { MS_PER_HOUR, TransportError } from '@alight/core';
import { fireEvent, screen, within } from '@testing-library/react-native';

import { advanceClock, installPollingClock } from '../../../../test/support/pollingClock';
import { renderScreen } from '../../../../test/support/renderApp';
import { createRequestFault } from '../../../../test/support/requestFaults';
import { getArrivalTimeText } from '../../src/components/arrivals/arrivalText';
import { setTextScale } from '../../src/stores/appearanceStore';

const GREEN_PARK = '940GZZLUGPK';
const ACTON_TOWN_STOP = '490000002A';
const TUESDAY_MORNING = '2027-01-12T09:41:00Z';
const BRIXTON_TRAIN = {
  stopId: GREEN_PARK,
  lineId: 'victoria',
  destination: 'Brixton',
  platform: 'Platform 4 · Southbound',
  secondsAway: 350,
};

beforeEach(() => {
  installPollingClock();
  jest.setSystemTime(new Date(TUESDAY_MORNING));
});

function openGreenPark(options = {}) {
  return renderScreen(
    'Station',
    { stationId: GREEN_PARK },
    {
      now: TUESDAY_MORNING,
      scenario: { arrivals: [BRIXTON_TRAIN] },
      ...options,
    },
  );
}

function createArrivalsTimeout(isActive) {
  const error = new TransportError('timeout', 'timeoutMs exceeded');
  return createRequestFault({ isActive, pathPattern: /arrivals$/, error });
}

describe('Station', () => {
  test('lists an arrival under its platform', async () => {
    await openGreenPark();

    expect(await screen.findByRole('heading', { name: BRIXTON_TRAIN.platform })).toBeOnTheScreen();
    expect(screen.getByLabelText('Victoria line to Brixton, 5 minutes')).toBeOnTheScreen();
  });

  test('describes a severe status as delays', async () => {
    await openGreenPark({ scenario: { lineStatuses: [{ lineId: 'victoria', severity: 6 }] } });

    expect(await screen.findByText('Victoria line: Severe delays.')).toBeOnTheScreen();
  });

  test('counts down offline and shows the time of the data', async () => {
    const app = await openGreenPark();
    await screen.findByLabelText('Victoria line to Brixton, 5 minutes');

    await app.setOnline(false);
    await advanceClock(180_000);

    expect(screen.getByLabelText('Victoria line to Brixton, 2 minutes')).toBeOnTheScreen();
    expect(screen.getByLabelText("You're offline. Last updated 09:41")).toBeOnTheScreen();
    expect(screen.queryByText('Live')).toBeNull();
  });

  test('keeps the list when a refetch fails', async () => {
    const fault = createArrivalsTimeout(false);
    await openGreenPark({ wrapApi: fault.wrapApi });
    await screen.findByText('Brixton');

    fault.isActive = true;
    await advanceClock(30_000);

    expect(await screen.findByText('Last updated 09:41')).toBeOnTheScreen();
    expect(screen.getByText('Brixton')).toBeOnTheScreen();
  });

  test('recovers at the next poll after a request times out', async () => {
    const fault = createArrivalsTimeout(true);
    await openGreenPark({ wrapApi: fault.wrapApi });
    await screen.findByText("Couldn't load departures");

    fault.isActive = false;
    await advanceClock(30_000);

    expect(await screen.findByText('Brixton')).toBeOnTheScreen();
  });

  test('does not poll while another screen covers it', async () => {
    const app = await openGreenPark();
    await screen.findByText('Brixton');
    await app.openScreen('ArrivalAlerts');
    app.requestPaths.length = 0;

    await advanceClock(60_000);

    expect(app.requestPaths.filter((path) => path.includes(GREEN_PARK))).toEqual([]);
  });

  test('shows the next departure when there is no service', async () => {
    await openGreenPark({ now: '2027-01-12T03:00:00Z', scenario: {} });

    expect(
      await screen.findByLabelText(/^No service right now. The next departure is at about 05:\d\d/),
    ).toBeOnTheScreen();
  });

  test('shows a headway, and no countdown, for an approximate timetable', async () => {
    await openGreenPark();

    expect(
      await screen.findByLabelText(/^Jubilee line to Stratford, every \d+ minutes, scheduled$/),
    ).toBeOnTheScreen();
  });

  test('shows no countdown for an approximate time that has no headway', () => {
    const arrival = { expectedAt: TUESDAY_MORNING, secondsAway: 120, isApproximate: true };

    expect(getArrivalTimeText(arrival).spokenText).toBe('at about 09:41');
  });

  test('distinguishes bus stops that have one name and no direction', async () => {
    await renderScreen('Station', { stationId: 'HUBHX5' }, { now: TUESDAY_MORNING });

    expect(await screen.findByText('Stop 7 · Heathrow Terminal 5')).toBeOnTheScreen();
  });

  test('stacks the time below an untruncated name at 200% text', async () => {
    const destination = 'Heathrow Terminals 2 & 3';
    setTextScale(2);
    await openGreenPark({
      scenario: { arrivals: [{ ...BRIXTON_TRAIN, lineId: 'piccadilly', destination }] },
    });

    const name = await screen.findByText(destination);
    let column = name.parent;
    while (column.type !== 'View') column = column.parent;

    expect(name.props.numberOfLines).toBeUndefined();
    expect(within(column).getByText('5 min')).toBeOnTheScreen();
  });
});

describe('Bus stop', () => {
  function openBusStop(stopId = ACTON_TOWN_STOP) {
    const arrivals = [
      { lineId: '73', destination: 'Oxford Circus', secondsAway: 230 },
      { lineId: 'e3', destination: 'Greenford', secondsAway: 290 },
      { lineId: 'e3', destination: 'Greenford', secondsAway: 710 },
      { lineId: 'n11', destination: 'Whitehall', secondsAway: 54_000 },
    ].map((arrival) => ({ ...arrival, stopId: ACTON_TOWN_STOP }));
    return renderScreen(
      'BusStop',
      { stopId },
      {
        now: TUESDAY_MORNING,
        scenario: { arrivals },
      },
    );
  }

  test('shows its letter and direction', async () => {
    await openBusStop();

    expect(await screen.findByText('Towards Northfields')).toBeOnTheScreen();
    expect(screen.getByLabelText('Stop R')).toBeOnTheScreen();
  });

  test('speaks the route, the destination and the minutes as one label', async () => {
    await openBusStop();

    expect(await screen.findByLabelText('Bus 73 to Oxford Circus, 3 minutes')).toHaveProp(
      'accessible',
      true,
    );
  });

  test("gives a route's later buses in its row", async () => {
    await openBusStop();

    expect(await screen.findByText('Then 11 min')).toBeOnTheScreen();
  });

  test('lists each bus of the selected route and no other', async () => {
    await openBusStop();
    await screen.findByText('Oxford Circus');

    fireEvent.press(await screen.findByRole('radio', { name: 'Bus E3' }));

    expect(screen.getAllByText('Greenford')).toHaveLength(2);
    expect(screen.queryByText('Oxford Circus')).toBeNull();
  });

  test('does not report no service once its predictions have expired offline', async () => {
    const app = await openBusStop();
    await screen.findByText('Oxford Circus');

    await app.setOnline(false);
    jest.setSystemTime(Date.now() + 3 * MS_PER_HOUR);
    await advanceClock(5_000);

    expect(screen.getByText('Whitehall')).toBeOnTheScreen();
    expect(screen.queryByText('No service right now.')).toBeNull();
  });

  test('says that an unknown stop cannot be found', async () => {
    await openBusStop('NOWHERE');

    expect(await screen.findByText("We can't find that bus stop")).toBeOnTheScreen();
  });
});
