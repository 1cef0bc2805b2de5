import { screen, within } from '@testing-library/react-native';

import { advanceClock, installPollingClock } from '../support/pollingClock';
import { renderAppOnEmulators } from '../support/renderApp';

const stopId = '940GZZLUGPK';

test('Live arrivals', async () => {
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
