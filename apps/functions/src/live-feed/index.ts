export { CachedFeed } from './CachedFeed';
export type { Disruptions } from './disruptions';
export type * from './LiveFeed';
export { HttpLiveFeed } from './http/HttpLiveFeed';
export { formatPlatformName } from './platformNames';
