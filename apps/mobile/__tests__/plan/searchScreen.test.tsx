import { createStationLocation, HttpError } from '@alight/core';
import { screen, waitFor } from '@testing-library/react-native';

import { FakeLocationService } from '../../../../test/fakes/FakeLocationService';
import { pressControl } from '../../../../test/support/controls';
import {
  chooseStation,
  getStation,
  listJourneyLabels,
  typeSearch,
} from '../../../../test/support/planDriver';
import { renderApp } from '../../../../test/support/renderApp';
import { navigationRef } from '../../src/navigation/navigationRef';
import { setShortcutLocation } from '../../src/stores/savedLocationsStore';
import { setStepFreeMode } from '../../src/stores/stepFreeModeStore';
import { renderPlan } from './renderPlan';

function listResultLabels() {
  return screen.getAllByTestId('location-row').map(({ props }) => props.accessibilityLabel);
}

async function pressFirstResult(labelPattern) {
  await waitFor(() =>
    expect(listResultLabels()).toContainEqual(expect.stringMatching(labelPattern)),
  );
  await pressControl(listResultLabels().find((label) => labelPattern.test(label)));
}

describe('search', () => {
  test('plans to a place', async () => {
    await renderPlan();
    await chooseStation('Where from?', 'Brixton');
    await pressControl('Where to?');

    await typeSearch(' tate modern ');
    await pressFirstResult(/^Tate Modern, place/);

    expect((await listJourneyLabels())[0]).toMatch(/then Walk \d+ minutes?, leave/);
  });

  test('finds stations offline', async () => {
    await renderPlan({ isOnline: false });
    await pressControl('Where to?');

    await typeSearch('KINGS X');

    expect(listResultLabels()[0]).toMatch(/^King's Cross St Pancras, station/);
    expect(screen.getByText('Showing stations only.')).toBeOnTheScreen();
  });

  test('keeps the stations when the server fails', async () => {
    const getJson = () => Promise.reject(new HttpError(503, 'unavailable', 'injected failure'));
    await renderPlan({ wrapApi: (api) => ({ ...api, getJson }) });
    await pressControl('Where to?');

    await typeSearch('brixton');

    expect(await screen.findByText(/^We couldn't search bus stops and places/)).toBeOnTheScreen();
    expect(listResultLabels()[0]).toMatch(/^Brixton, station/);
  });

  test('says when nothing matches', async () => {
    await renderPlan();
    await pressControl('Where to?');

    await typeSearch('qqqqzzzz');

    expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
  });

  test('warns a step-free traveller about a station with steps', async () => {
    setStepFreeMode(true);
    await renderPlan({ isOnline: false });
    await pressControl('Where to?');

    await typeSearch('oxford circus');

    expect(listResultLabels()[0]).toMatch(/Not step-free$/);
  });

  test.each([
    ['brixton', /^Brixton, station/, 'Station'],
    ['aldwych', /, bus stop,/, 'BusStop'],
    ['tate modern', /, place,/, 'Plan'],
  ])(
    'from the map, "%s" with a result like %s opens %s',
    async (query, labelPattern, expectedRouteName) => {
      const app = await renderApp();
      await app.openScreen('Search', { purpose: 'map' });

      await typeSearch(query);
      await pressFirstResult(labelPattern);

      expect(navigationRef.getCurrentRoute().name).toBe(expectedRouteName);
    },
  );
});

describe('recent searches', () => {
  test('lists each location once, newest first, after a restart', async () => {
    const app = await renderPlan({ isOnline: false });
    await chooseStation('Where to?', 'Brixton');
    await chooseStation('To Brixton', 'Vauxhall');
    await chooseStation('To Vauxhall', 'Brixton');

    await app.restartApp();
    await app.openScreen('Search', { purpose: 'to' });

    expect(listResultLabels()).toEqual([
      expect.stringMatching(/^Brixton/),
      expect.stringMatching(/^Vauxhall/),
    ]);
  });

  test('clears them', async () => {
    await renderPlan({ isOnline: false });
    await chooseStation('Where to?', 'Brixton');
    await pressControl('To Brixton');

    await pressControl('Clear recent searches');

    expect(screen.queryByTestId('location-row')).toBeNull();
  });
});

describe('current location', () => {
  async function chooseCurrentLocation(locationOptions) {
    const location = new FakeLocationService(locationOptions);
    await renderPlan({ services: { location } });
    await pressControl('Where from?');
    expect(location.promptCount).toBe(0);
    await pressControl('Current location');
  }

  test('asks for permission on first use, then starts from there', async () => {
    await chooseCurrentLocation();

    await chooseStation('Where to?', 'Brixton');

    expect(screen.getByRole('button', { name: 'From Current location' })).toBeOnTheScreen();
    expect((await listJourneyLabels())[0]).toMatch(/^\d+ minutes, Walk/);
  });

  test('is hidden once permission is denied', async () => {
    await chooseCurrentLocation({ answer: 'denied' });

    expect(await screen.findByText(/^Location is off for Alight/)).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Current location')).not.toBeOnTheScreen());
  });

  test('says when the phone is outside London', async () => {
    await chooseCurrentLocation({ coordinates: { lat: 53.48, lon: -2.24 } });

    expect(await screen.findByText(/^You're outside London/)).toBeOnTheScreen();
  });
});

describe('Home and Work', () => {
  test('shows the journey time now, and plans with one tap', async () => {
    await renderPlan({
      services: { location: new FakeLocationService({ permission: 'granted' }) },
    });
    await chooseStation('Set Home', 'Walthamstow Central');

    await pressControl(/^Home, Walthamstow Central, \d+ minutes$/);

    expect((await listJourneyLabels())[0]).toMatch(/Victoria line/);
  });

  test('measures from the other one when the location is unknown', async () => {
    setShortcutLocation('home', createStationLocation(getStation('Brixton')));
    setShortcutLocation('work', createStationLocation(getStation('Canary Wharf')));

    await renderPlan();

    expect(
      await screen.findByLabelText(/^Work, Canary Wharf, \d+ minutes, from Home$/),
    ).toBeOnTheScreen();
  });

  test('removes Home', async () => {
    setShortcutLocation('home', createStationLocation(getStation('Brixton')));
    await renderPlan();
    await pressControl('Where to?');

    await pressControl('Change Home');
    await pressControl(/^Remove Home/);
    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Set Home' })).toBeOnTheScreen();
  });
});
