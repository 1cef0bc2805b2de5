import { screen } from '@testing-library/react-native';

import { ADDRESSES } from '../support/accountClient';
import { pressControl } from '../support/controls';
import { chooseDepartureTime, chooseStation, listJourneyLabels } from '../support/planDriver';
import { renderAppOnEmulators } from '../support/renderApp';

test('Region block', async () => {
  const app = await renderAppOnEmulators({
    scenario: {},
    headers: { 'X-Forwarded-For': ADDRESSES.unitedStates },
  });

  await app.openTab('Account');

  expect(
    await screen.findByText('Account features are only available in the UK and Europe'),
  ).toBeVisible();
  await pressControl('Plan a journey');
  await chooseDepartureTime();
  await chooseStation('Where from?', 'Brixton');
  await chooseStation('Where to?', 'Green Park');
  expect(await listJourneyLabels()).toContainEqual(expect.stringContaining('Victoria line'));
});
