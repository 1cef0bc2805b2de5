import { screen } from '@testing-library/react-native';

import { pressControl } from '../../../../test/support/controls';
import { refetchQuery } from '../../../../test/support/refetchQuery';
import { renderApp, renderScreen } from '../../../../test/support/renderApp';
import { createRequestFault } from '../../../../test/support/requestFaults';
import { countBrokenLifts } from '../../src/screens/status/statusSections';

const PART_CLOSURE = {
  lineId: 'victoria',
  severity: 5,
  reason: 'Victoria Line: Track work.',
  section: ['HUBVXH', 'HUBBRX'],
};

function openStatusTab(options = {}) {
  return renderApp({ launchUrl: 'alight://lines', ...options });
}

async function openLine(lineId, scenario = {}) {
  await renderScreen('LineStatus', { lineId }, { scenario });
}

describe('Status tab', () => {
  test('a line speaks its name, status and reason as one label', async () => {
    await openStatusTab({ scenario: { lineStatuses: [PART_CLOSURE] } });

    expect(
      await screen.findByLabelText('Victoria line, Part closed. Track work.'),
    ).toBeOnTheScreen();
  });

  test.each([
    ['dlr', 'DOCKLANDS LIGHT RAILWAY: A faulty train.'],
    ['tram', 'London Tramlink: A faulty train.'],
  ])("the reason for %s omits the feed's name for the line", async (lineId, reason) => {
    await openStatusTab({ scenario: { lineStatuses: [{ lineId, severity: 9, reason }] } });

    expect(await screen.findByText('A faulty train.')).toBeOnTheScreen();
  });

  test('the heading does not repeat the banner when no line has a status', async () => {
    await openStatusTab({ scenario: { failingResources: ['lineStatuses'] } });

    expect(await screen.findByText('No live status right now.')).toBeOnTheScreen();
    expect(screen.getByText('All lines')).toBeOnTheScreen();
  });

  test('a line that the feed omits is unavailable, not Good', async () => {
    await openStatusTab({ scenario: { omittedLineIds: ['mildmay'] } });

    expect(await screen.findByLabelText('Mildmay line, Status unavailable')).toBeOnTheScreen();
  });

  test.each([
    ['Stations, 1 affected', /^Oval, Closed/, /^Kilburn/],
    ['Lifts, 1 out of service', /^Kilburn, Lift out/, /^Oval/],
  ])('"%s" lists only its own stations', async (tabName, expectedLabel, otherLabel) => {
    await openStatusTab({
      scenario: { closedStationIds: ['940GZZLUOVL'], brokenLiftIds: ['940GZZLUKBN-Lift-1'] },
    });

    await pressControl(tabName, 'tab');

    expect(await screen.findByLabelText(expectedLabel)).toBeOnTheScreen();
    expect(screen.queryByLabelText(otherLabel)).toBeNull();
  });

  test.each([
    [[], 'No fault reported'],
    [['liftOutages'], 'Lift status not available'],
  ])(
    'with the failing resources %j, an empty lift list reads "%s"',
    async (failingResources, title) => {
      await openStatusTab({ scenario: { failingResources } });

      await pressControl('Lifts', 'tab');

      expect(await screen.findByText(title)).toBeOnTheScreen();
    },
  );

  test('a cold start offline shows the last status with its time', async () => {
    const app = await openStatusTab({ scenario: { lineStatuses: [PART_CLOSURE] } });
    await screen.findByText('Track work.');

    await app.setOnline(false);
    await app.restartApp();

    expect(await screen.findByText('Track work.')).toBeOnTheScreen();
    expect(screen.getByLabelText(/^You're offline\. Last updated \d\d:\d\d/)).toBeOnTheScreen();
  });

  test('an empty lift list reads as unavailable offline', async () => {
    const app = await openStatusTab();
    await pressControl('Lifts', 'tab');

    await app.setOnline(false);

    expect(await screen.findByText('Lift status not available')).toBeOnTheScreen();
  });

  test('no line is running well offline', async () => {
    const app = await openStatusTab();
    await screen.findByText('Running well');

    await app.setOnline(false);

    expect(await screen.findByText('Good at the last update')).toBeOnTheScreen();
  });

  test('an outage that names no lift is counted', () => {
    expect(countBrokenLifts({ liftOutages: [{ liftIds: [] }, { liftIds: ['a', 'b'] }] })).toBe(3);
  });

  test('a first start offline recovers on reconnection', async () => {
    const app = await openStatusTab({ isOnline: false });
    await screen.findByText("You're offline");

    await app.setOnline(true);

    expect(await screen.findByLabelText('Bakerloo line, Good')).toBeOnTheScreen();
  });

  test('Try again recovers from a server error', async () => {
    const fault = createRequestFault({ isActive: true });
    await openStatusTab({ wrapApi: fault.wrapApi });
    await screen.findByText("Couldn't load status");
    fault.isActive = false;

    await pressControl('Try again');

    expect(await screen.findByLabelText('Bakerloo line, Good')).toBeOnTheScreen();
  });

  test('a failed refetch keeps the list and shows its time', async () => {
    const fault = createRequestFault({ isActive: false });
    const app = await openStatusTab({ wrapApi: fault.wrapApi });
    await screen.findByLabelText('Bakerloo line, Good');
    fault.isActive = true;

    await refetchQuery(app, 'status');

    expect(await screen.findByLabelText(/^Last updated \d\d:\d\d/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Bakerloo line, Good')).toBeOnTheScreen();
  });
});

describe('line detail', () => {
  test('opens from the list and shows every current status', async () => {
    const delay = { lineId: 'victoria', severity: 9, reason: 'A faulty train.' };
    await openStatusTab({ scenario: { lineStatuses: [delay, PART_CLOSURE] } });

    await pressControl(/^Victoria line/);

    expect(await screen.findByLabelText('Minor delays. A faulty train.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Part closed. Track work.')).toBeOnTheScreen();
  });

  test('marks the stations of a closed section, and no others', async () => {
    await openLine('victoria', { lineStatuses: [PART_CLOSURE] });

    const rows = await screen.findAllByLabelText(/, No service/);

    expect(new Set(rows.map((row) => row.props.accessibilityLabel))).toEqual(
      new Set(['Stockwell, No service', 'Brixton, No service']),
    );
  });

  test('does not call a station with a broken lift step-free', async () => {
    await openLine('jubilee', { brokenLiftIds: ['940GZZLUKBN-Lift-1'] });

    expect(await screen.findByLabelText('Kilburn, Lift out')).toBeOnTheScreen();
  });

  test('says that lift status is unavailable above its step-free symbols', async () => {
    await openLine('jubilee', { failingResources: ['liftOutages'] });

    expect(await screen.findByText('Lift status is unavailable.')).toBeOnTheScreen();
  });

  test('has one warning when line and lift status are both unavailable', async () => {
    await openLine('jubilee', { failingResources: ['lineStatuses', 'liftOutages'] });

    expect(await screen.findByText(/delays, closures or lift faults/)).toBeOnTheScreen();
    expect(screen.queryByText('Lift status is unavailable.')).toBeNull();
  });

  test("marks step-free access by the line's own platforms", async () => {
    await openLine('northern');

    expect(await screen.findByLabelText('Waterloo')).toBeOnTheScreen();
    expect(screen.getByLabelText('Morden, Step-free')).toBeOnTheScreen();
  });

  test("lists a National Rail operator's stations", async () => {
    await openLine('c2c');

    expect(await screen.findByRole('button', { name: 'Barking' })).toBeOnTheScreen();
  });

  test('gives the dates of planned work', async () => {
    const period = { startsAt: '2099-01-10T04:30:00Z', endsAt: '2099-01-12T01:29:00Z' };
    await openLine('victoria', { lineStatuses: [{ ...PART_CLOSURE, ...period }] });

    expect(await screen.findByText('Sat 10 Jan 04:30 to Mon 12 Jan 01:29')).toBeOnTheScreen();
  });

  test('a link to an unknown line leads to the list', async () => {
    await openLine('monorail');

    await pressControl('See all lines');

    expect(await screen.findByLabelText('Bakerloo line, Good')).toBeOnTheScreen();
  });
});
