import { parseArgs } from 'node:util';

import { packNetwork } from '../pipeline/packNetwork';
import { runCommand } from './runCommand';
import { selectDatasets } from './selectDatasets';

runCommand(async () => {
  const { values } = parseArgs({
    options: { only: { type: 'string' }, 'built-in': { type: 'boolean' } },
  });
  const { networkName, packedDirectory } = await packNetwork({
    useBuiltIn: values['built-in'],
    datasets: selectDatasets(values.only),
    reportProgress: console.log,
  });
  console.log(`Packed the ${networkName} network into ${packedDirectory}`);
});
