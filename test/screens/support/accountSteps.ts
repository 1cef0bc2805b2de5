import { expect } from './fixtures';

/** Screens below the top one stay in the document, so each step takes the visible match. */
export function createSteps(app, page) {
  const findText = (text) => page.getByText(text).filter({ visible: true }).first();
  return {
    pressControl: (name, role = 'button') =>
      page.getByRole(role, { name, exact: true }).last().click(),
    fillField: (label, value) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value),
    async captureWithText(screenName, text) {
      await expect(findText(text)).toBeVisible();
      await app.captureScreen(screenName);
    },
    async openAccountAs({ email, password }) {
      await app.openApp('account');
      await page.evaluate((credentials) => globalThis.alight.services.auth.signIn(credentials), {
        email,
        password,
      });
    },
  };
}
