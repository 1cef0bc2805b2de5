import express from 'express';

import { startLoopbackServer } from './loopbackServer';

export const GATEWAY_API_KEY = 'test-gateway-key';

/** Registers hooks that serve the fake gateway of `server` by the protocol of docs/payments.md. */
export function setUpGatewayServer(server) {
  const app = express();
  app.use(express.json(), (request, response, next) =>
    request.get('Authorization') === `Bearer ${GATEWAY_API_KEY}`
      ? next()
      : response.sendStatus(401),
  );
  app.put('/checkouts/:reference', async ({ params, body }, response) => {
    response.json(await server.gateway.createCheckout(params.reference, body));
  });
  app.get('/checkouts/:reference', async ({ params }, response) => {
    const checkout = await server.gateway.findCheckout(params.reference);
    response.status(checkout ? 200 : 404).json(checkout);
  });
  app.put('/checkouts/:reference/refund', async ({ params }, response) => {
    await server.gateway.refundCheckout(params.reference);
    response.json({});
  });

  const gatewayServer = {};
  beforeAll(async () => {
    Object.assign(gatewayServer, await startLoopbackServer(app));
  });
  afterAll(() => gatewayServer.stopServer());
  return gatewayServer;
}
