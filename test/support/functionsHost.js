// The child process of productionInstance.ts.
const { getFirestore } = require('firebase-admin/firestore');

const { createFunctionsApp } = require('./createFunctionsApp');
const { injectFault } = require('./injectFault');

const { bundlePath, databaseId, killPoint } = JSON.parse(process.argv[2]);
const functions = require(bundlePath);

getFirestore().settings({ databaseId });
if (killPoint) injectFault(getFirestore(), killPoint, () => process.kill(process.pid, 'SIGKILL'));

const server = createFunctionsApp(functions).listen(0, '127.0.0.1', () =>
  process.send(server.address().port),
);
process.on('disconnect', () => process.exit());
