import { screen, within } from '@testing-library/react-native';

import { renderAppOnEmulators } from '../support/renderApp';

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
