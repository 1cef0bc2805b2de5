import AsyncStorage from '@react-native-async-storage/async-storage';
import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { createAccountClient } from './accountClient';
import { pressControl } from './controls';
import { renderAppOnEmulators } from './renderApp';
import { createTestUser } from './testUsers';

export const accounts = createAccountClient();

export function renderAccountTab(options = {}) {
  return renderAppOnEmulators({ launchUrl: 'alight://account', ...options });
}

/** Starts the app on the Account tab, signed in as `user`. */
export async function renderSignedIn(user, options = {}) {
  const app = await renderAccountTab(options);
  await act(() => app.services.auth.signIn(user));
  return app;
}

export async function createUserWithCard(cardOptions = {}) {
  const user = await createTestUser();
  return { user, card: await accounts.addCard(user, cardOptions) };
}

export async function createUserWithCards(labels) {
  const user = await createTestUser();
  const cards = [];
  for (const label of labels) cards.push(await accounts.addCard(user, { label }));
  return { user, cards };
}

/** Starts the app on one of the screens that take a `cardId`. */
export async function renderCardScreen(routeName, { user, card }, options = {}) {
  const app = await renderSignedIn(user, options);
  await screen.findByText(card.label);
  await app.openScreen(routeName, { cardId: card.id });
  return app;
}

export function listCardLabels() {
  return screen
    .getAllByLabelText(/, ending \d{4},/)
    .map((card) => card.props.accessibilityLabel.split(',')[0]);
}

export function dragCard(card, translationY) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId(`drag-${card.id}`), [
      { state: State.BEGAN, translationY: 0 },
      { state: State.ACTIVE, translationY: 0 },
      { translationY },
      { state: State.END, translationY },
    ]),
  );
}

export function getPayButton() {
  return screen.getByRole('button', { name: /^Pay/ });
}

export async function confirmPayment(payLabel) {
  await pressControl(payLabel);
  await pressControl('Continue to payment');
}

/** Completes the checkout that the app opened last, as its page would. */
export async function completeOpenCheckout(app, state) {
  const { openCheckout } = app.services.checkout;
  await waitFor(() => expect(openCheckout).toHaveBeenCalled());
  const providerRef = new URL(openCheckout.mock.lastCall[0]).searchParams.get('providerRef');
  await act(() => accounts.completeCheckout(providerRef, state));
}

/** Completes the checkout and returns to the foreground, so the test does not wait for a poll. */
export async function returnFromCheckout(app, state) {
  focusManager.setFocused(false);
  await completeOpenCheckout(app, state).finally(() => focusManager.setFocused(true));
}

/** Reads the server's copy of the account while the app keeps rendering. */
export function getServerAccount(user) {
  return act(() => accounts.getAccount(user));
}

export async function readAllStorage() {
  return JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
}
