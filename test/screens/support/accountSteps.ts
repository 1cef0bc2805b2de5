/** Screens below the top one stay in the document, so each step takes the visible match. */
export function createSteps(app, page) {
  return {
    pressControl: app.pressControl,
    captureWithText: app.captureWithText,
    fillField: (label, value) =>
      page.getByLabel(label, { exact: true }).filter({ visible: true }).fill(value),
    async openAccountAs({ email, password }) {
      await app.openApp('account');
      await page.evaluate((credentials) => globalThis.alight.services.auth.signIn(credentials), {
        email,
        password,
      });
    },
  };
}
