import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import {
  chooseDepartureTime,
  chooseStation,
  GREEN_PARK_JUBILEE_LIFT,
  openJourney,
} from '../support/planDriver';
import { renderAppOnEmulators } from '../support/renderApp';

test('Adjusted for access', async () => {
  const app = await renderAppOnEmulators({
    scenario: { brokenLiftIds: [GREEN_PARK_JUBILEE_LIFT] },
  });
  await app.openTab('Plan');
  await pressControl('Options');
  await pressControl('Step-free to platform', 'switch');
  await pressControl('Done');
  await chooseDepartureTime();

  await chooseStation('Where from?', 'Brixton');
  await chooseStation('Where to?', 'Wembley Park');
  expect(await screen.findByText('Lift out at Green Park (Lift 2).')).toBeOnTheScreen();
  await openJourney();

  expect(screen.getByText('Adjusted for access')).toBeOnTheScreen();
  expect(screen.getByRole('heading', { name: /^Wembley Park/ })).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: /^Green Park/ })).toBeNull();
});
