import { once } from 'node:events';

import express from 'express';

export const GATEWAY_API_KEY = 'test-gateway-key';

/** Serves the gateway protocol of docs/payments.md on loopback, backed by a FakePaymentGateway. */
export async function startGatewayServer(gateway) {
  const app = express();
  app.use(express.json(), (request, response, next) =>
    request.get('Authorization') === `Bearer ${GATEWAY_API_KEY}`
      ? next()
      : response.sendStatus(401),
  );
  app.put('/checkouts/:reference', async ({ params, body }, response) => {
    response.json(await gateway.createCheckout(params.reference, body));
  });
  app.get('/checkouts/:reference', async ({ params }, response) => {
    const checkout = await gateway.findCheckout(params.reference);
    response.status(checkout ? 200 : 404).json(checkout);
  });
  app.put('/checkouts/:reference/refund', async ({ params }, response) => {
    await gateway.refundCheckout(params.reference);
    response.json({});
  });

  const listener = app.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    baseUrl: `http://127.0.0.1:${listener.address().port}`,
    stopServer() {
      listener.close();
      listener.closeAllConnections();
    },
  };
}
