import { fireEvent, screen, within } from '@testing-library/react-native';

import { formatCapsulePath } from '../../apps/mobile/src/components/pan-zoom/svgPaths';
import { LAYOUT_STATIONS } from '../../apps/mobile/src/components/schematic-map/layout';
import { getFunctionsUrl } from '../../dev/addresses';
import { listLabelledStationIds, MAP_QUERY_OPTIONS } from '../support/mapGestures';
import { advanceClock, installPollingClock } from '../support/pollingClock';
import { renderAppOnEmulators } from '../support/renderApp';

function listMarkedStationIds() {
  const markerPaths = screen
    .getAllByTestId('map-markers', MAP_QUERY_OPTIONS)
    .map(({ props }) => props.d)
    .join('');
  return LAYOUT_STATIONS.filter(({ shapes: [shape] }) =>
    markerPaths.includes(formatCapsulePath(shape.start, shape.end)),
  ).map(({ id }) => id);
}

async function fetchStepFreeStationIds() {
  const { stations } = await (await fetch(`${getFunctionsUrl()}/serveTransit/stations`)).json();
  return stations
    .filter(({ stepFreeLevel }) => ['full', 'partial'].includes(stepFreeLevel))
    .map(({ id }) => id);
}

test('Step-free mode', async () => {
  const stepFreeIds = await fetchStepFreeStationIds();
  await renderAppOnEmulators();
  const allMarkedIds = listMarkedStationIds();
  expect(allMarkedIds).toHaveLength(460);
  expect(screen.getByText('Covent Garden', MAP_QUERY_OPTIONS)).toBeTruthy();

  fireEvent.press(screen.getByRole('switch', { name: 'Step-free' }));

  expect(await screen.findByRole('switch', { name: 'Step-free', checked: true })).toBeTruthy();
  expect(listMarkedStationIds()).toEqual(allMarkedIds.filter((id) => stepFreeIds.includes(id)));
  expect(stepFreeIds).toEqual(expect.arrayContaining(listLabelledStationIds()));
  expect(screen.getByText('Green Park', MAP_QUERY_OPTIONS)).toBeTruthy();
  expect(screen.queryByText('Covent Garden', MAP_QUERY_OPTIONS)).toBeNull();
});

test('Live arrivals', async () => {
  const stopId = '940GZZLUGPK';
  installPollingClock();
  const app = await renderAppOnEmulators({
    scenario: {
      arrivals: [{ stopId, lineId: 'victoria', destination: 'Brixton', secondsAway: 45 }],
    },
  });
  await app.openScreen('Station', { stationId: stopId });

  const row = await screen.findByLabelText('Victoria line to Brixton, due');
  expect(within(row).getByText('Due')).toBeTruthy();

  await app.setScenario({
    arrivals: [{ stopId, lineId: 'victoria', destination: 'Seven Sisters', secondsAway: 170 }],
  });
  const countRequests = () =>
    app.requestPaths.filter((path) => path.endsWith(`${stopId}/arrivals`)).length;
  const requestCount = countRequests();
  await advanceClock(30_000);

  expect(countRequests()).toBe(requestCount + 1);
  expect(await screen.findByLabelText('Victoria line to Seven Sisters, 2 minutes')).toBeTruthy();
});

test('Status section', async () => {
  const reason = 'Signal failure at Pimlico.';
  const app = await renderAppOnEmulators({
    scenario: { lineStatuses: [{ lineId: 'victoria', severity: 6, reason }] },
  });

  await app.openTab('Status');

  const [topRow] = await screen.findAllByRole('button', { name: / line, (Good|Severe)/ });
  expect(within(topRow).getByText('Victoria')).toBeOnTheScreen();
  expect(within(topRow).getByText('Severe')).toBeOnTheScreen();
  expect(within(topRow).getByText(reason)).toBeOnTheScreen();
});
