import { randomUUID } from 'node:crypto';

import { HttpError } from '@alight/core';
import { act, screen } from '@testing-library/react-native';

import { getAuthUrl, PROJECT_ID } from '../../../../dev/addresses';
import { renderAccountTab, renderSignedIn } from '../../../../test/support/accountDriver';
import { fillFields, pressControl } from '../../../../test/support/controls';
import { failFirstRequest } from '../../../../test/support/requestFaults';
import { createTestUser } from '../../../../test/support/testUsers';

afterEach(() => jest.spyOn(globalThis, 'fetch').mockRestore());

async function renderAuthScreen(routeName, params = undefined) {
  const app = await renderAccountTab();
  await app.openScreen(routeName, params);
  return app;
}

async function submitSignIn(email, password) {
  await fillFields({ 'E-mail': email, Password: password });
  await pressControl('Sign in');
}

/** Loses each call of the Auth API's `methodName`: its 'request', or its 'response' after it applies. */
function failAuthCalls(methodName, lostMessage) {
  const sendRequest = globalThis.fetch;
  return jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, options) => {
    if (!url.includes(`accounts:${methodName}`)) return sendRequest(url, options);
    if (lostMessage === 'response') await sendRequest(url, options);
    // The body fails, not the call: a rejected fetch leaves the SDK's timeout running after the test.
    return { json: () => Promise.reject(new TypeError('Network request failed')) };
  });
}

describe('signing in', () => {
  test('accepts an e-mail with capitals and surrounding spaces', async () => {
    const user = await createTestUser();
    await renderAuthScreen('SignIn');

    await submitSignIn(` ${user.email.toUpperCase()} `, user.password);

    expect(await screen.findByText('No cards yet')).toBeVisible();
  });

  test.each([
    ['a wrong password', (user) => [user.email, 'wrong-password']],
    ['an unknown account', (user) => [`unknown-${user.email}`, user.password]],
  ])('shows an inline error for %s', async (_description, getCredentials) => {
    const user = await createTestUser();
    await renderAuthScreen('SignIn');

    await submitSignIn(...getCredentials(user));

    expect(await screen.findByText("That e-mail and password don't match.")).toBeVisible();
  });

  test('reports an unreachable authentication server as offline', async () => {
    await renderAuthScreen('SignIn');
    failAuthCalls('signInWithPassword', 'request');

    await submitSignIn('name@example.com', 'any-password');

    expect(await screen.findByText(/^You're offline/)).toBeVisible();
  });

  test('keeps no password in the mutation cache after sign-out', async () => {
    const user = await createTestUser();
    const { services } = await renderAuthScreen('SignIn');
    await submitSignIn(user.email, user.password);
    await screen.findByText('No cards yet');

    await act(() => services.auth.signOut());

    expect(services.queryClient.getMutationCache().getAll()).toHaveLength(0);
  });

  test('retries with a new token when the server rejects the cached one', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const wrapApi = failFirstRequest(
      '/getAccount',
      new HttpError(401, 'unauthenticated', 'token expired'),
    );

    await renderSignedIn(await createTestUser(), { wrapApi });

    await screen.findByText('No cards yet');
    expect(fetchSpy).toHaveBeenCalledWith(expect.stringContaining('/v1/token'), expect.anything());
  });
});

describe('creating an account', () => {
  test('shows an error for each invalid field', async () => {
    await renderAuthScreen('CreateAccount');

    await fillFields({ 'E-mail': 'name', Password: '1234567' });
    await pressControl('Create account');

    expect(await screen.findByText('Enter your name.')).toBeVisible();
    expect(screen.getByText(/^Enter an e-mail address/)).toBeVisible();
    expect(screen.getByText('Use at least 8 characters.')).toBeVisible();
  });

  test.each([
    ['signUp', 'response'],
    ['update', 'request'],
  ])('resumes after the %s %s was lost', async (methodName, lostMessage) => {
    const app = await renderAuthScreen('CreateAccount');
    const fetchSpy = failAuthCalls(methodName, lostMessage);
    await fillFields({
      Name: 'Test User',
      'E-mail': `${randomUUID()}@example.com`,
      Password: randomUUID(),
    });
    await pressControl('Create account');
    await screen.findByText(/^You're offline/);
    fetchSpy.mockRestore();

    await pressControl('Create account');

    await screen.findByText('No cards yet');
    expect(app.services.auth.getSession().name).toBe('Test User');
  });

  test('refuses an e-mail that has an account', async () => {
    const user = await createTestUser();
    await renderAuthScreen('CreateAccount');

    await fillFields({ Name: user.name, 'E-mail': user.email, Password: 'another-password' });
    await pressControl('Create account');

    expect(await screen.findByText(/already an account with that e-mail/)).toBeVisible();
  });
});

describe('passwords', () => {
  test('a reset request sends a link', async () => {
    const { email } = await createTestUser();
    await renderAuthScreen('ResetPassword', { email });

    await pressControl('Send link');

    await screen.findByText('Check your e-mail');
    const { oobCodes } = await act(async () =>
      (await fetch(`${getAuthUrl()}/emulator/v1/projects/${PROJECT_ID}/oobCodes`)).json(),
    );
    expect(oobCodes).toContainEqual(
      expect.objectContaining({ email, requestType: 'PASSWORD_RESET' }),
    );
  });

  test('a reset request does not reveal that an e-mail has no account', async () => {
    await renderAuthScreen('ResetPassword', { email: 'unknown@example.com' });

    await pressControl('Send link');

    expect(await screen.findByText('Check your e-mail')).toBeVisible();
  });

  test('a lost reset request succeeds on retry', async () => {
    await renderAuthScreen('ResetPassword', { email: 'name@example.com' });
    const fetchSpy = failAuthCalls('sendOobCode', 'request');
    await pressControl('Send link');
    await screen.findByText(/^You're offline/);
    fetchSpy.mockRestore();

    await pressControl('Send link');

    expect(await screen.findByText('Check your e-mail')).toBeVisible();
  });

  async function renderChangePassword(user, currentPassword) {
    const app = await renderSignedIn(user);
    await screen.findByText('No cards yet');
    await app.openScreen('ChangePassword');
    await fillFields({ 'Current password': currentPassword, 'New password': 'new-password' });
    return app;
  }

  async function expectNewPassword(app, { email }) {
    await screen.findByText('Your password has been changed.');
    await expect(
      app.services.auth.signIn({ email, password: 'new-password' }),
    ).resolves.toBeUndefined();
  }

  test('a changed password signs in', async () => {
    const user = await createTestUser();
    const app = await renderChangePassword(user, user.password);

    await pressControl('Save password');

    await expectNewPassword(app, user);
  });

  test.each(['request', 'response'])(
    'a change whose %s was lost succeeds on retry',
    async (lostMessage) => {
      const user = await createTestUser();
      const app = await renderChangePassword(user, user.password);
      const fetchSpy = failAuthCalls('update', lostMessage);
      await pressControl('Save password');
      await screen.findByText(/You're offline/);
      fetchSpy.mockRestore();

      await pressControl('Save password');

      await expectNewPassword(app, user);
    },
  );

  test('a change needs the current password', async () => {
    await renderChangePassword(await createTestUser(), 'wrong-password');

    await pressControl('Save password');

    expect(await screen.findByText("That isn't your current password.")).toBeVisible();
  });
});
