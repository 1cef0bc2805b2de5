const express = require('express');

/** Serves each function under its name. As the Functions runtime does, it sets body and rawBody. */
exports.createFunctionsApp = (functions) => {
  const app = express().use(
    express.json({ limit: '32mb', verify: (request, _, bytes) => (request.rawBody = bytes) }),
  );
  for (const [name, handleRequest] of Object.entries(functions)) app.use(`/${name}`, handleRequest);
  return app;
};
