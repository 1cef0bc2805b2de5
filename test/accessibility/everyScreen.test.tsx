import '../support/mockListLayout';

import { act, screen } from '@testing-library/react-native';

import { navigationRef } from '../../apps/mobile/src/navigation/navigationRef';
import { buildTypicalDayScenario } from '../../dev/functions/typicalDayScenario';
import { accounts, createUserWithCards } from '../support/accountDriver';
import { installPollingClock } from '../support/pollingClock';
import { renderApp } from '../support/renderApp';
import { auditScreen } from './auditScreen';
import { listSignedInVisits, PUBLIC_VISITS_BY_AREA, WEEKDAY_MORNING } from './visits';

/** It renders nothing, and opens the Plan tab at once. */
const REDIRECT_ROUTE_NAME = 'PlanLink';

function listTabNames() {
  return navigationRef.getRootState().routes[0].state.routeNames;
}

function openRoute({ route, params }) {
  return act(async () => {
    const isTab = listTabNames().includes(route);
    navigationRef.navigate('Tabs', isTab ? { screen: route } : undefined, { pop: true });
    if (!isTab) navigationRef.navigate(route, params);
  });
}

async function auditVisits(visits) {
  const violations = [];
  for (const visit of visits) {
    await (visit.action ? visit.action() : openRoute(visit));
    await screen.findAllByText(visit.text);
    expect(navigationRef.getCurrentRoute().name).toBe(visit.route);
    violations.push(...auditScreen().map((violation) => `${visit.route}: ${violation}`));
  }
  return violations;
}

test('every route and tab has a visit', async () => {
  await renderApp();
  const routeNames = navigationRef
    .getRootState()
    .routeNames.flatMap((name) => (name === 'Tabs' ? listTabNames() : name));
  const visits = [...Object.values(PUBLIC_VISITS_BY_AREA).flat(), ...listSignedInVisits({})];

  const unvisitedNames = routeNames.filter((name) => !visits.some(({ route }) => route === name));

  expect(unvisitedNames).toEqual([REDIRECT_ROUTE_NAME]);
});

test.each(Object.entries(PUBLIC_VISITS_BY_AREA))(
  'the %s screens have no accessibility violation',
  async (_areaName, visits) => {
    installPollingClock();
    jest.setSystemTime(new Date(WEEKDAY_MORNING));
    await renderApp({ scenario: buildTypicalDayScenario(new Date()) });

    expect(await auditVisits(visits)).toEqual([]);
  },
);

test('the signed-in account screens have no accessibility violation', async () => {
  const { user, cards } = await createUserWithCards(['Commute', 'Weekend']);
  const payment = await accounts.topUpCard(user, cards[1], 1000);
  const app = await renderApp();
  await act(() => app.services.auth.signIn(user));

  const visits = listSignedInVisits({ cardId: cards[1].id, paymentId: payment.id });

  expect(await auditVisits(visits)).toEqual([]);
});
