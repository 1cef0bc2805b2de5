import type { CachedFeed } from '../live-feed';
import type { Network } from './loadNetwork';

export interface TransitDependencies {
  network: Network;
  feed: CachedFeed;
  getNow: () => Date;
}
