import { formatLineName } from '../lines';
import type { Arrival } from '../live';

/** "Bus 73 to Oxford Circus". */
export function formatArrivalName({
  lineId,
  destination,
}: Pick<Arrival, 'lineId' | 'destination'>): string {
  return `${formatLineName(lineId)} to ${destination}`;
}
