import { parseArgs } from 'node:util';

import { summarizeNetwork } from '../pipeline/summarizeNetwork';
import { runCommand } from './runCommand';
import { selectDatasets } from './selectDatasets';

runCommand(async () => {
  const { values } = parseArgs({ options: { only: { type: 'string' } } });
  await summarizeNetwork({ datasets: selectDatasets(values.only), reportProgress: console.log });
  console.log('Wrote the built-in tables');
});
