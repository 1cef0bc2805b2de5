import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import { chooseDepartureTime, chooseStation, listJourneyLabels } from '../support/planDriver';
import { renderAppOnEmulators } from '../support/renderApp';

test('Multimodal results', async () => {
  const app = await renderAppOnEmulators({ scenario: {} });
  await app.openTab('Plan');
  await pressControl('Options');
  await pressControl('Cycle', 'checkbox');
  expect(screen.queryAllByRole('checkbox', { checked: false })).toEqual([]);
  await pressControl('Done');
  await chooseDepartureTime();

  await chooseStation('Where from?', 'Brixton');
  await chooseStation('Where to?', 'Heathrow Terminal 5');

  const labels = await listJourneyLabels();
  expect(labels.length).toBeLessThanOrEqual(5);
  for (const label of labels) expect(label).toMatch(/^\d+ minutes, .*(line|Bus|Cycle|Express)/);
});
