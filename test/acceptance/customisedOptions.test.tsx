import { screen } from '@testing-library/react-native';

import { pressControl } from '../support/controls';
import { renderAppOnEmulators } from '../support/renderApp';

test('Customised options', async () => {
  const app = await renderAppOnEmulators();
  await app.openTab('Plan');
  expect(screen.queryByText('Customised')).toBeNull();

  await pressControl('Options');
  await pressControl('Avoid escalators', 'switch');
  await pressControl('Done');
  expect(screen.getByRole('button', { name: 'Customised' })).toBeOnTheScreen();

  await pressControl('Reset');
  expect(screen.queryByText('Customised')).toBeNull();
  await pressControl('Options');
  expect(screen.getByRole('switch', { name: 'Avoid escalators' })).not.toBeChecked();
});
