import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { listAnnouncements } from '../../../../test/support/announcements';
import { FakeLocationService } from '../../../../test/fakes/FakeLocationService';
import { pressControl } from '../../../../test/support/controls';
import {
  chooseStation,
  fillPlan,
  GREEN_PARK_JUBILEE_LIFT,
  openJourney,
} from '../../../../test/support/planDriver';
import { useSavedJourneysStore } from '../../src/stores/savedJourneysStore';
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

    expect(
      screen.getAllByLabelText(/^Getting on( and off)?: level access.*gap.*step/i),
    ).toHaveLength(2);
    expect(
      screen.getAllByLabelText(/^Getting (on and off|off at .+): level access.*gap.*step/i),
    ).toHaveLength(2);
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
  async function openBlockedJourney() {
    const app = await openGreenParkJourney();
    app.setScenario({ brokenLiftIds: [GREEN_PARK_JUBILEE_LIFT] });
    await advanceMinutes(1);
  }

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

  test('shows a bus diversion that starts while the journey is open', async () => {
    const app = await renderPlan();
    await fillPlan('Brixton', 'Stockwell', { modes: ['bus'] });
    await openJourney(/Bus /);
    await waitFor(() => expect(app.services.queryClient.isFetching()).toBe(0));
    const { legs } = useSavedJourneysStore.getState().lastOpenedJourney.journey;
    const { lineId } = legs.find(({ mode }) => mode === 'bus');

    app.setScenario({ lineStatuses: [{ lineId, severity: 0, reason: 'Diverted for roadworks.' }] });
    await advanceMinutes(1);

    expect(await screen.findByText('Diverted for roadworks.')).toBeOnTheScreen();
  });

  test.each([
    [9, 'Minor delays due to a faulty train.', 'Minor delays due to a faulty train.'],
    [9, 'Minor delays.', 'Minor delays.'],
    [6, 'Jubilee Line: Severe delays due to flooding.', 'Severe delays due to flooding.'],
  ])(
    'repeats neither line nor status for severity %i and "%s"',
    async (severity, reason, expectedText) => {
      await openGreenParkJourney({
        scenario: { lineStatuses: [{ lineId: 'jubilee', severity, reason }] },
      });

      expect(screen.getByLabelText(expectedText)).toBeOnTheScreen();
    },
  );

  test("does not repeat the station's name in its notice", async () => {
    await openGreenParkJourney({
      scenario: { notices: [{ stationId: 'HUBBRX', text: 'Brixton Station: No ticket office.' }] },
    });

    expect(screen.getByLabelText('Brixton: No ticket office.')).toBeOnTheScreen();
  });

  test('announces the failure of a lift that the open journey uses', async () => {
    await openBlockedJourney();

    const expectedWarning = 'Lift out at Green Park. This journey uses it.';
    expect(await screen.findByLabelText(expectedWarning)).toBeOnTheScreen();
    expect(listAnnouncements()).toContainEqual(expectedWarning);
  });

  test('replaces a journey whose lift failed with the adjusted one', async () => {
    await openBlockedJourney();

    await openJourney(/Adjusted for access/);

    expect(screen.getByText('Adjusted for access')).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: /^Green Park/ })).toBeNull();
  });

  test('does not label a slower replacement as the fastest', async () => {
    await openBlockedJourney();

    const replacement = await screen.findByRole('button', { name: /Adjusted for access/ });

    expect(replacement).not.toHaveAccessibleName(/Fastest/);
  });

  test('makes the replacement the main action of a blocked journey', async () => {
    await openBlockedJourney();

    await pressControl('Switch route');

    expect(screen.getByText('This journey uses other stations.')).toBeOnTheScreen();
  });

  test('still starts a blocked journey on request', async () => {
    await openBlockedJourney();

    await pressControl('Start anyway');

    expect(screen.getByRole('heading', { name: /^Take the Victoria line/ })).toBeOnTheScreen();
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
