import { getTestNetwork } from '../../../test/support/transitServer';

export function getStation(stationName) {
  return getTestNetwork()
    .stations.listStations()
    .find(({ name }) => name === stationName);
}
