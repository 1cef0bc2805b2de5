import { fireEvent, screen } from '@testing-library/react-native';

import { LAYOUT_STATIONS } from '../../apps/mobile/src/components/schematic-map/layout';
import { formatCapsulePath } from '../../apps/mobile/src/components/pan-zoom/svgPaths';
import { getFunctionsUrl } from '../../dev/addresses';
import { listLabelledStationIds, MAP_QUERY_OPTIONS } from '../support/mapGestures';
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
