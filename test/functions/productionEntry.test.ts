import { MS_PER_MINUTE } from '@alight/core';

import { createAccountClient } from '../support/accountClient';
import { setUpAccountServer } from '../support/accountServer';
import { startFeedServer } from '../support/feedServer';
import { setUpGatewayServer } from '../support/gatewayServer';
import { sendJson } from '../support/jsonRequests';
import { setUpProductionInstances } from '../support/productionInstance';
import { createTestUser } from '../support/testUsers';

const OXFORD_CIRCUS = '940GZZLUOXC';
const ARRIVALS_PATH = `/stops/${OXFORD_CIRCUS}/arrivals`;

const server = setUpAccountServer();
const startInstance = setUpProductionInstances(server);
let instance;

async function getTransitJson(path) {
  return (await fetch(`${instance.baseUrl}/serveTransit${path}`)).json();
}

describe('with no feed or gateway', () => {
  beforeAll(async () => {
    instance = await startInstance();
  });

  test('plans a journey', async () => {
    const request = { from: 'HUBBRX', to: OXFORD_CIRCUS, time: '2027-06-08T09:41:00+01:00' };

    const { journeys } = await instance.callFunction('serveTransit/journeys', request);

    expect(journeys[0].legs).toContainEqual(expect.objectContaining({ lineId: 'victoria' }));
  });

  test('marks every arrival as scheduled', async () => {
    const { arrivals } = await getTransitJson(ARRIVALS_PATH);

    expect(new Set(arrivals.map(({ isLive }) => isLive))).toEqual(new Set([false]));
  });

  test('gives no line a status', async () => {
    const { lines } = await getTransitJson('/status');

    expect(new Set(lines.map(({ severity }) => severity))).toEqual(new Set([null]));
  });

  test('refuses a top-up', async () => {
    const user = await createTestUser();

    await expect(
      instance.topUpCard(user, await instance.addCard(user), 1000),
    ).rejects.toMatchObject({
      cause: { status: 503, code: 'paymentsUnavailable' },
    });
  });

  test('assumes no country for a request without an address', async () => {
    const client = createAccountClient({ baseUrl: instance.baseUrl });

    expect(await client.sendRequest('getRegion', {})).toMatchObject({ status: 451 });
  });

  test.each(['setFeedScenario', 'showCheckout', 'completeCheckout'])('has no %s', async (name) => {
    expect((await sendJson(`${instance.baseUrl}/${name}`, {})).status).toBe(404);
  });
});

describe('with a local feed and gateway', () => {
  let feedServer;
  const gatewayServer = setUpGatewayServer(server);

  beforeAll(async () => {
    feedServer = await startFeedServer();
    feedServer.setResponse('/Status?detail=true', [
      {
        id: 'victoria',
        lineStatuses: [{ statusSeverity: 10, statusSeverityDescription: 'Good Service' }],
      },
      {
        id: 'central',
        lineStatuses: [{ statusSeverity: 6, statusSeverityDescription: 'Severe Delays' }],
      },
    ]);
    instance = await startInstance({
      settings: { LIVE_FEED_URL: feedServer.baseUrl, PAYMENT_GATEWAY_URL: gatewayServer.baseUrl },
    });
  });

  afterAll(() => feedServer.stopServer());

  test("reports the feed's line status", async () => {
    const { lines } = await getTransitJson('/status');

    expect(lines.filter(({ severity }) => severity !== null)).toMatchObject([
      { id: 'central', severity: 6 },
      { id: 'victoria', severity: 10 },
    ]);
  });

  test("marks the feed's arrival as live", async () => {
    feedServer.setResponse('/Arrivals', [
      {
        naptanId: OXFORD_CIRCUS,
        lineId: 'victoria',
        vehicleId: '1',
        platformName: 'Southbound - Platform 5',
        destinationNaptanId: '940GZZLUBXN',
        destinationName: 'Brixton Underground Station',
        expectedArrival: new Date(Date.now() + 10 * MS_PER_MINUTE).toISOString(),
      },
    ]);

    const { arrivals } = await getTransitJson(ARRIVALS_PATH);

    expect(arrivals.filter(({ isLive }) => isLive)).toMatchObject([{ destination: 'Brixton' }]);
  });

  test('completes a top-up', async () => {
    const user = await createTestUser();
    const card = await instance.addCard(user);
    const { providerRef } = await instance.topUpCard(user, card, 1000, 'pending');
    await server.gateway.setCheckoutState(providerRef, 'succeeded');

    await server.deliverWebhook({ providerRef, state: 'succeeded' }, instance);

    expect(await server.getPaymentOutcome(user, card)).toEqual({
      balancePence: 1000,
      states: [['succeeded', 'succeeded']],
    });
  });
});
