import { expect, test } from './support/fixtures';

test('render error', async ({ app, page }) => {
  await app.openApp();
  await app.openScreen('Station');
  await expect(page.getByText('Restart Alight')).toBeVisible();
  await app.captureScreen('crash');
});
