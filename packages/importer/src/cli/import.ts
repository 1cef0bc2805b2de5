import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { importNetwork } from '../pipeline/importNetwork';
import { DataError } from '../tables';
import { runCommand } from './runCommand';
import { selectDatasets } from './selectDatasets';

runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { only: { type: 'string' } },
    allowPositionals: true,
  });
  if (positionals.length !== 1) {
    throw new DataError('Usage: npm run data:import -- <sourceDirectory> [--only <dataset,...>]');
  }
  await importNetwork(resolve(positionals[0]!), {
    datasets: selectDatasets(values.only),
    reportProgress: console.log,
  });
  console.log('Wrote the full tables');
});
